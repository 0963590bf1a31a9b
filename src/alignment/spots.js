/** Every concept that some row carries, in order of first appearance. */
export const visibleConcepts = rows => [
  ...new Set(rows.flatMap(row => row.tokens.flatMap(each => each.conceptIds))),
];

/** The token that gives a concept its position in a row, or -1. */
export const headIndex = ({tokens, heads}, conceptId) => {
  const marked = heads?.[conceptId];
  return tokens[marked]?.conceptIds.includes(conceptId)
    ? marked
    : tokens.findIndex(token => token.conceptIds.includes(conceptId));
};

export const missingConcepts = (row, conceptIds) =>
  conceptIds.filter(conceptId => headIndex(row, conceptId) < 0);

export const crossingsBetween = (upper, lower, conceptIds) => {
  const shared = conceptIds
    .map(id => ({id, top: headIndex(upper, id), foot: headIndex(lower, id)}))
    .filter(({top, foot}) => top >= 0 && foot >= 0);
  return shared.flatMap(first =>
    shared
      .filter(second => first.top < second.top && first.foot > second.foot)
      .map(second => ({
        kind: 'crossing',
        upperLang: upper.lang,
        lowerLang: lower.lang,
        conceptIds: [first.id, second.id],
      })),
  );
};

const mergesIn = ({lang, tokens}) =>
  tokens
    .map((token, tokenIndex) => ({
      kind: 'merge',
      lang,
      tokenIndex,
      conceptIds: [...new Set(token.conceptIds)],
    }))
    .filter(merge => merge.conceptIds.length > 1);

const gapsIn = (row, conceptIds) =>
  missingConcepts(row, conceptIds).map(conceptId => ({
    kind: 'gap',
    lang: row.lang,
    conceptIds: [conceptId],
  }));

/**
 * Finds where stacked rows reorder, pack and omit. A crossing lists its two
 * concepts in the upper row's order.
 */
export const findSpots = rows => {
  const conceptIds = visibleConcepts(rows);
  return {
    crossings: rows
      .slice(1)
      .flatMap((lower, above) =>
        crossingsBetween(rows[above], lower, conceptIds),
      ),
    merges: rows.flatMap(mergesIn),
    gaps: rows.flatMap(row => gapsIn(row, conceptIds)),
  };
};
