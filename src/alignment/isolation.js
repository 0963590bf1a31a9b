// An isolation names the concepts to light and what asked for them. Its
// `markedLangs`, when present, limits the highlighter to those rows.

export const isolateWord = (row, tokenIndex) => ({
  key: `word-${row.lang}-${tokenIndex}`,
  conceptIds: row.tokens[tokenIndex].conceptIds,
  word: {lang: row.lang, tokenIndex},
});

export const isolateGap = (lang, conceptId) => ({
  key: `gap-${lang}-${conceptId}`,
  conceptIds: [conceptId],
});

export const isolateSpot = (spots, spotIndex) => {
  const spot = spots[spotIndex];
  return {
    key: `${spot.kind}-${spotIndex}`,
    conceptIds: spot.conceptIds,
    markedLangs: spot.lang ? [spot.lang] : [spot.upperLang, spot.lowerLang],
    spot,
    spots,
    spotIndex,
  };
};

/** Whether a word, circle or thread stays at full opacity. */
export const isLit = (isolation, {conceptIds, lang, tokenIndex}) => {
  if (!isolation) {
    return true;
  }
  const {word} = isolation;
  return (
    conceptIds.some(conceptId => isolation.conceptIds.includes(conceptId)) ||
    (word !== undefined && word.lang === lang && word.tokenIndex === tokenIndex)
  );
};
