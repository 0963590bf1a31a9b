import {ORDER_PATTERNS, RELATIVE_PATTERNS} from './patterns.js';
import {findSpots, headIndex} from './spots.js';

export const rowsOf = (phrase, langs) =>
  langs.map(lang => ({lang, ...phrase.renderings[lang]}));

// Ties go by language, so that turning the rows over changes no cause.
const byStrength = (a, b) =>
  ORDER_PATTERNS.indexOf(a.pattern) - ORDER_PATTERNS.indexOf(b.pattern) ||
  Number(a.lang > b.lang) - Number(a.lang < b.lang);

const shows = (row, {pattern, conceptId}) =>
  pattern === 'turned-round'
    ? row.subjectId === conceptId
    : row.order?.some(
        claim => claim.pattern === pattern && claim.conceptId === conceptId,
      );

/** A row's claims that explain why it has `early` before `late`, and `other` not. */
const claimsFor = (row, other, early, late) =>
  (row.order ?? [])
    .filter(
      claim =>
        claim.first.includes(early) &&
        claim.then.includes(late) &&
        (RELATIVE_PATTERNS.includes(claim.pattern) || !shows(other, claim)),
    )
    .map(claim => ({...claim, lang: row.lang}));

const strongestClaim = (upper, lower, [first, second]) =>
  [
    ...claimsFor(upper, lower, first, second),
    ...claimsFor(lower, upper, second, first),
  ].sort(byStrength)[0];

/** The concept of the word that this one is only an ending of, or itself. */
const hostIn = (row, conceptId) =>
  row.tokens[headIndex(row, conceptId)].hostId ?? conceptId;

const blameCrossing = (spot, rowIn, crossings) => {
  const [upper, lower] = [rowIn(spot.upperLang), rowIn(spot.lowerLang)];
  const own = strongestClaim(upper, lower, spot.conceptIds);
  if (own && own.pattern !== 'ending') {
    return own;
  }
  // An ending travels with its word, so whatever moved the word moved it too.
  const carried = [upper, lower]
    .flatMap(row => {
      const pair = spot.conceptIds.map(id => hostIn(row, id));
      const crosses = crossings.some(
        ({upperLang, conceptIds}) =>
          upperLang === spot.upperLang && String(conceptIds) === String(pair),
      );
      const claim = crosses && strongestClaim(upper, lower, pair);
      return claim?.lang === row.lang && claim.pattern !== 'ending'
        ? [claim]
        : [];
    })
    .sort(byStrength);
  return carried[0] ?? own;
};

/** With no pattern, a crossing goes to the concept that most others cross. */
const mostCrossed = (spot, unnamed) => {
  const count = id =>
    unnamed.filter(
      other =>
        other.upperLang === spot.upperLang && other.conceptIds.includes(id),
    ).length;
  const [first, second] = spot.conceptIds;
  return count(first) > count(second) ? first : second;
};

const crossingCauses = (crossings, rowIn) => {
  const claims = crossings.map(spot => blameCrossing(spot, rowIn, crossings));
  const unnamed = crossings.filter((_, index) => !claims[index]);
  return crossings.map((spot, index) => ({
    spot,
    pattern: claims[index]?.pattern ?? null,
    lang: claims[index]?.lang ?? spot.lowerLang,
    conceptId: claims[index]?.conceptId ?? mostCrossed(spot, unnamed),
  }));
};

/**
 * Groups the spots of a phrase in these languages by why they are there. Each
 * spot is in exactly one cause, whose `pattern` is null if no rule is named.
 */
export const findCauses = (phrase, langs) => {
  const rows = rowsOf(phrase, langs);
  const rowIn = lang => rows[langs.indexOf(lang)];
  const {crossings, merges, gaps} = findSpots(rows);
  const blamed = [
    ...crossingCauses(crossings, rowIn),
    ...merges.map(spot => {
      const {merge = null, hostId} = rowIn(spot.lang).tokens[spot.tokenIndex];
      return {spot, pattern: merge, lang: spot.lang, conceptId: hostId};
    }),
    ...gaps.map(spot => {
      const [conceptId] = spot.conceptIds;
      const pattern = rowIn(spot.lang).gapPatterns?.[conceptId] ?? null;
      return {spot, pattern, lang: spot.lang, conceptId};
    }),
  ];

  const causes = new Map();
  for (const {spot, pattern, lang, conceptId} of blamed) {
    const {kind, tokenIndex} = spot;
    // A plain description holds for one word, or for one direction of travel.
    const detail = pattern ? '' : spot.conceptIds.indexOf(conceptId);
    const key = [kind, pattern, lang, conceptId, tokenIndex, detail].join();
    if (!causes.has(key)) {
      causes.set(key, {kind, pattern, lang, conceptId, spots: []});
    }
    causes.get(key).spots.push(spot);
  }
  return [...causes.values()];
};
