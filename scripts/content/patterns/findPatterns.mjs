import {ORDER_PATTERNS} from '../../../src/alignment/patterns.js';
import {refuse} from '../ContentError.mjs';
import {gapPattern} from './gapPattern.mjs';
import {mergePattern} from './mergePattern.mjs';
import {ADVERB_ORDER} from './adverbOrder.mjs';
import {ARGUMENT_ORDER} from './argumentOrder.mjs';
import {CLAUSE_ORDER} from './clauseOrder.mjs';
import {NOUN_ORDER} from './nounOrder.mjs';
import {QUESTION_ORDER} from './questionOrder.mjs';
import {VERB_ORDER} from './verbOrder.mjs';
import {hostOf, parseSentence} from './parseSentence.mjs';

const ORDER_FINDERS = {
  ...ADVERB_ORDER,
  ...ARGUMENT_ORDER,
  ...CLAUSE_ORDER,
  ...NOUN_ORDER,
  ...QUESTION_ORDER,
  ...VERB_ORDER,
};

const idsOf = nodes => [...new Set(nodes.map(node => node.id))];

/** Keeps of a finding only the pairs that the row really has in that order. */
const toClaim = (pattern, {node, first, then}) => {
  const before = first.filter(a => a.word && then.some(b => a.at < b.at));
  const after = then.filter(b => before.some(a => a.at < b.at));
  return {
    pattern,
    conceptId: node.id,
    first: idsOf(before),
    then: idsOf(after),
  };
};

/**
 * The patterns that one row shows: claims about its `order`, and a pattern for
 * each of its `merges` and `gaps`. The row's `except` line withdraws wrong ones.
 */
export const findPatterns = (lang, row, concepts, exceptList) => {
  const sentence = parseSentence(lang, row, concepts);
  const excepted = new Set(exceptList?.split(' '));
  const withdrawn = new Set();
  const unlessExcepted = pattern =>
    excepted.has(pattern) && withdrawn.add(pattern) ? null : pattern;

  const {subject} = sentence;
  const isTurned = sentence.isTurned && unlessExcepted('turned-round');
  const patterns = {
    order: ORDER_PATTERNS.flatMap(pattern =>
      ORDER_FINDERS[pattern](sentence)
        .map(finding => toClaim(pattern, finding))
        .filter(claim => claim.first.length && unlessExcepted(pattern)),
    ),
    merges: row.words.map(word =>
      word.conceptIds.length > 1
        ? {
            merge: unlessExcepted(mergePattern(sentence, word)) ?? undefined,
            hostId: hostOf(sentence, word).id,
          }
        : {},
    ),
    gaps: sentence.nodes
      .filter(node => node.gap)
      .map(node => [node.id, unlessExcepted(gapPattern(sentence, node))])
      .filter(([, pattern]) => pattern),
    subjectId:
      isTurned || (subject && sentence.usualRole(subject) === 's')
        ? subject.id
        : undefined,
  };
  const idle = [...excepted].find(pattern => !withdrawn.has(pattern));
  if (idle) {
    refuse(`the row shows no "${idle}", so remove it from the except line`);
  }
  return patterns;
};
