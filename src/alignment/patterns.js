// The named causes. Each has a finder in the compiler and a sentence in
// strings/<lang>/lessons.json.

/** Where several explain one crossing, the earliest here takes it. */
export const ORDER_PATTERNS = [
  'turned-round',
  'pronoun-before-verb',
  'stranded',
  'question-word-first',
  'postposition',
  'adjective-after',
  'kind-after',
  'amount-after',
  'owner-after',
  'link-last',
  'relative-first',
  'clause-first',
  'request-last',
  'aside',
  'verb-last',
  'verb-after',
  'predicate-last',
  'copula-last',
  'subject-after',
  'clause-verb-last',
  'second-verb-last',
  'helper-after',
  'question-inversion',
  'verb-second',
  'not-before',
  'not-after',
  'not-late',
  'question-particle',
  'head-last',
  'adverb-after-verb',
  'time-early',
  'object-by-verb',
  'adverb-by-verb',
  'ending',
];

/** These say "earlier", which can hold against a row that shows them too. */
export const RELATIVE_PATTERNS = ['aside', 'time-early', 'ending'];
