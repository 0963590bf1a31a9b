import {
  headWord,
  labelOf,
  meaningIn,
  nameOf,
  rowIn,
  wordsOf,
  wordText,
} from './naming.js';

const crossingValues = (scene, {pattern, lang, conceptId, spots}, t) => {
  if (pattern === 'turned-round') {
    return {subject: t.quoted(nameOf(scene, scene.phrase.subjectId))};
  }
  if (pattern) {
    return {word: t.quoted(wordsOf(rowIn(scene, lang), conceptId))};
  }
  const [{upperLang, lowerLang, conceptIds}] = spots;
  const [early, late] =
    conceptIds[0] === conceptId
      ? [upperLang, lowerLang]
      : [lowerLang, upperLang];
  const others = spots.map(spot =>
    spot.conceptIds.find(id => id !== conceptId),
  );
  return {
    in: t.inLanguages([early]),
    inOther: t.inLanguages([late]),
    concept: t.quoted(labelOf(scene, conceptId)),
    others: t.list(others.map(id => t.quoted(labelOf(scene, id)))),
  };
};

const mergeValues = (scene, {lang, conceptId, spots: [spot]}, t) => {
  const row = rowIn(scene, lang);
  const token = row.tokens[spot.tokenIndex];
  const meanings = ids => t.list(ids.map(id => t.quoted(meaningIn(token, id))));
  const guests = token.conceptIds.filter(id => id !== conceptId);
  return {
    word: t.quoted(wordText(token)),
    meaning: meanings([conceptId]),
    meanings: meanings(token.conceptIds),
    guests: meanings(guests),
    person: t.quoted(nameOf(scene, guests[0])),
    count: guests.length,
    verb: t.quoted(wordText(headWord(row, conceptId))),
  };
};

const gapValues = (scene, {lang}, t) => {
  const {verbId} = rowIn(scene, lang);
  return {verb: verbId && t.quoted(nameOf(scene, verbId))};
};

const VALUES = {crossing: crossingValues, merge: mergeValues, gap: gapValues};

const keyOf = (scene, {kind, pattern, lang, conceptId}) => {
  if (pattern) {
    return pattern.endsWith('-ending') ? 'rule.endings' : `rule.${pattern}`;
  }
  return kind === 'gap'
    ? `plain.gap.${rowIn(scene, lang).gaps[conceptId]}`
    : `plain.${kind}`;
};

/** A cause in one sentence, said of `inLanguages`: "in Spanish and Italian". */
export const causeSentence = (scene, cause, inLanguages, t) =>
  t.capitalised(
    t(keyOf(scene, cause), {
      in: inLanguages,
      concept: t.quoted(nameOf(scene, cause.conceptId)),
      ...VALUES[cause.kind](scene, cause, t),
    }),
  );
