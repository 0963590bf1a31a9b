const FIRST = 5;

/**
 * Runs queries shaped {lang, query, ids, kind}. One with `ids` passes if any
 * is among the first five results, and one without if there are no results.
 */
export const scoreQueries = (queries, search) => {
  const outcomes = queries.map(each => {
    const found = search(each)
      .slice(0, FIRST)
      .map(result => result.phraseId);
    const passes = each.ids.length
      ? found.some(id => each.ids.includes(id))
      : !found.length;
    return {...each, found, passes};
  });
  return {
    meant: outcomes.filter(({ids}) => ids.length),
    nonsense: outcomes.filter(({ids}) => !ids.length),
  };
};
