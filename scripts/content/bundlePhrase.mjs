import {findCauses} from '../../src/alignment/index.js';
import {LANGUAGE_CODES} from '../../src/config/languages.js';
import {GLOSS_LABELS} from '../../src/config/glossLabels.js';
import {withQuotes} from './checkExplanation.mjs';
import {namesConcept} from './meanings.mjs';

const orNothing = list => (list.length ? list : undefined);

const mapRows = (rows, change) =>
  Object.fromEntries(
    Object.entries(rows).map(([lang, row]) => [lang, change(row)]),
  );

/** The concepts whose job a word does alone, although it means another thing. */
const standsInFor = ({gloss, parts}, {heads}, concepts) =>
  concepts
    .filter(concept => {
      const part = parts.find(({conceptId}) => conceptId === concept.id);
      const meaning = parts.length > 1 ? part?.meaning : gloss;
      return (
        part &&
        meaning &&
        !/^let\b/.test(meaning) &&
        !(concept.id in (heads ?? {})) &&
        !namesConcept(meaning, concept)
      );
    })
    .map(concept => concept.id);

const grammarIn = ({gloss, parts}) => {
  const terms = [gloss, ...parts.map(part => part.meaning)]
    .join('-')
    .split('-');
  return GLOSS_LABELS.filter(label => terms.includes(label));
};

const bundleRow = ({words, rendering, glosses, patterns}, concepts) => ({
  ...rendering,
  tokens: rendering.tokens.map((token, at) => ({
    ...token,
    ...glosses[at],
    ...patterns.merges[at],
    grammar: orNothing(grammarIn(words[at])),
    standsInFor: orNothing(standsInFor(words[at], rendering, concepts)),
  })),
  order: orNothing(patterns.order),
  gapPatterns: orNothing(patterns.gaps) && Object.fromEntries(patterns.gaps),
  subjectId: patterns.subjectId,
});

const toBundled = ({rows, concepts, keywords: _keywords, ...phrase}) => ({
  ...phrase,
  concepts: concepts.map(({id, label, order}) => ({id, label, order})),
  subjectId: concepts.find(({role, owner}) => role === 's' && !owner)?.id,
  renderings: mapRows(rows, row => bundleRow(row, concepts)),
  notes: mapRows(rows, ({glosses, explanation}) => ({
    literal: glosses.map(word => word.gloss).join(' '),
    explanations: {en: withQuotes(explanation, 'en')},
  })),
});

/** A checked phrase as the app reads it, in English. */
export const bundlePhrase = source => {
  const phrase = toBundled(source);
  // Only claims that explain some crossing are ever said, and so checked.
  for (const [lang, {order = []}] of Object.entries(phrase.renderings)) {
    const causes = LANGUAGE_CODES.filter(other => other !== lang)
      .flatMap(other => findCauses(phrase, [lang, other]))
      .filter(cause => cause.lang === lang && cause.pattern !== 'turned-round');
    for (const claim of order) {
      claim.isEverBlamed =
        causes.some(
          ({pattern, conceptId}) =>
            pattern === claim.pattern && conceptId === claim.conceptId,
        ) || undefined;
    }
  }
  return phrase;
};
