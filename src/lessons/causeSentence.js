import {
  headWord,
  meaningIn,
  nameOf,
  rowIn,
  runOf,
  wordsAtHead,
  wordText,
} from './naming.js';

/** The words of some concepts, less any that they share with those they cross. */
const quotedWords = (row, conceptIds, t, crossedIds = []) => {
  const heads = conceptIds.map(id => headWord(row, id));
  const words = conceptIds.flatMap(id => wordsAtHead(row, id));
  const isOwn = token =>
    heads.includes(token) ||
    (words.includes(token) &&
      !token.conceptIds.some(id => crossedIds.includes(id)));
  return t.quoted(runOf(row, isOwn));
};

/** With no rule to name, it quotes both rows, since a label may fit only one. */
const plainCrossingValues = (scene, {conceptId, spots}, t) => {
  const [{upperLang, lowerLang, conceptIds}] = spots;
  const langs =
    conceptIds[0] === conceptId
      ? [upperLang, lowerLang]
      : [lowerLang, upperLang];
  const [early, late] = langs.map(lang => rowIn(scene, lang));
  const others = spots.map(spot =>
    spot.conceptIds.find(id => id !== conceptId),
  );
  return {
    in: t.inLanguages([early.lang]),
    word: quotedWords(early, [conceptId], t, others),
    words: quotedWords(early, others, t, [conceptId]),
    inOther: t.inLanguages([late.lang]),
    otherWord: quotedWords(late, [conceptId], t, others),
    otherWords: quotedWords(late, others, t, [conceptId]),
  };
};

const crossingValues = (scene, cause, t) => {
  const {pattern, lang, conceptId} = cause;
  if (pattern === 'turned-round') {
    return {subject: t.quoted(nameOf(scene, scene.phrase.subjectId))};
  }
  return pattern
    ? {word: quotedWords(rowIn(scene, lang), [conceptId], t)}
    : plainCrossingValues(scene, cause, t);
};

// Turkish «-um» is "my" on a noun, but on a clause's verb it says "I".
const NAMED_BY_JOB = ['person-ending', 'link-ending', 'degree-ending'];

const mergeValues = (scene, {pattern, lang, conceptId, spots: [spot]}, t) => {
  const row = rowIn(scene, lang);
  const token = row.tokens[spot.tokenIndex];
  const meanings = ids => t.list(ids.map(id => t.quoted(meaningIn(token, id))));
  const jobOf = id =>
    NAMED_BY_JOB.includes(pattern) && token.standsInFor?.includes(id)
      ? nameOf(scene, id)
      : meaningIn(token, id);
  const isTurned = row.subjectId !== scene.phrase.subjectId;
  const guests = token.conceptIds.filter(id => id !== conceptId);
  return {
    word: t.quoted(wordText(token)),
    meaning: meanings([conceptId]),
    meanings: meanings(token.conceptIds),
    guests: t.list(guests.map(id => t.quoted(jobOf(id)))),
    // A turned-round row's subject is labelled as the object of the others.
    person:
      isTurned && guests[0] === row.subjectId
        ? t('word.subject')
        : t.quoted(nameOf(scene, guests[0])),
    count: guests.length,
    verb: t.quoted(wordText(headWord(row, conceptId))),
  };
};

const VALUES = {crossing: crossingValues, merge: mergeValues};

const keyOf = (scene, {kind, pattern, lang, conceptId}, t) => {
  // In the reader's own language, a helper's meaning would only repeat it.
  if (pattern === 'helper-person' && lang === t.lang) {
    return 'rule.helper-person.own';
  }
  if (pattern) {
    return pattern.endsWith('-ending') && pattern !== 'be-ending'
      ? 'rule.endings'
      : `rule.${pattern}`;
  }
  return kind === 'gap'
    ? `plain.gap.${rowIn(scene, lang).gaps[conceptId]}`
    : `plain.${kind}`;
};

/** A cause in one sentence, said of `inLanguages`: "in Spanish and Italian". */
export const causeSentence = (scene, cause, inLanguages, t) =>
  t.capitalised(
    t(keyOf(scene, cause, t), {
      in: inLanguages,
      concept: t.quoted(nameOf(scene, cause.conceptId)),
      ...VALUES[cause.kind]?.(scene, cause, t),
    }),
  );
