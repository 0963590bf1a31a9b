import {findCauses} from '../alignment/causes.js';
import {RELATIVE_PATTERNS} from '../alignment/patterns.js';
import {causeSentence} from './causeSentence.js';
import {rowIn, wordText} from './naming.js';

// A lesson is one sentence of the panel: `{key, kind, text, colourId, causes,
// spots}`. Its kind is that of its spots, or `trap` for a false friend.

const KINDS = ['crossing', 'merge', 'gap'];

/** Rows with another subject, which a learner must know even if nothing crosses. */
export const turnedRows = ({phrase, rows}) =>
  rows.some(row => row.subjectId && row.subjectId === phrase.subjectId)
    ? rows
        .filter(row => row.subjectId && row.subjectId !== phrase.subjectId)
        .map(row => ({
          kind: 'crossing',
          pattern: 'turned-round',
          lang: row.lang,
          conceptId: row.subjectId,
          spots: [],
        }))
    : [];

/**
 * Rows that follow a named rule without crossing anything here. A sentence that
 * left them out would suggest that they do otherwise.
 */
const rowsAlike = ({rows}, causes) =>
  rows.flatMap(({lang, order = []}) =>
    order
      .filter(
        claim =>
          claim.isEverBlamed &&
          causes.some(cause => cause.pattern === claim.pattern),
      )
      .map(({pattern, conceptId}) => ({
        kind: 'crossing',
        pattern,
        lang,
        conceptId,
        spots: [],
      })),
  );

/** The thread that a lesson is about: for a merge, the one that was taken in. */
const colourIdOf = ({kind, conceptId, spots}) =>
  kind === 'merge'
    ? spots[0].conceptIds.find(id => id !== conceptId)
    : conceptId;

/** Causes that would read the same but for their language make one lesson. */
const groupCauses = (scene, causes, t) => {
  const groups = new Map();
  for (const cause of causes) {
    const wording = causeSentence(scene, cause, '', t);
    groups.set(wording, [...(groups.get(wording) ?? []), cause]);
  }
  for (const alike of rowsAlike(scene, causes)) {
    groups.get(causeSentence(scene, alike, '', t))?.push(alike);
  }
  return [...groups].map(([key, group]) => {
    const langs = scene.langs.filter(lang =>
      group.some(each => each.lang === lang),
    );
    return {
      key,
      kind: group[0].kind,
      text: causeSentence(scene, group[0], t.inLanguages(langs), t),
      colourId: colourIdOf(group[0]),
      causes: group,
      spots: group.flatMap(cause => cause.spots),
    };
  });
};

const trapLessons = (scene, t) =>
  (scene.phrase.traps ?? []).map(({lang, tokenIndex}) => {
    const token = scene.phrase.renderings[lang].tokens[tokenIndex];
    const isShown = Boolean(rowIn(scene, lang));
    const values = {in: t.inLanguages([lang]), word: t.quoted(wordText(token))};
    return {
      key: `trap-${lang}-${tokenIndex}`,
      kind: 'trap',
      text: t.capitalised(t(isShown ? 'trap.shown' : 'trap.hidden', values)),
      trap: {lang, tokenIndex, isShown},
      causes: [],
      spots: [],
    };
  });

const weightOf = ({causes: [{pattern}], spots}) => {
  if (pattern === 'turned-round') {
    return Infinity;
  }
  // A tendency teaches less than a rule, and a plain description least.
  const share = RELATIVE_PATTERNS.includes(pattern) ? 0.3 : 1;
  return spots.length * (pattern ? share : 0.01);
};

/**
 * All that there is to learn from a scene, the most telling first: false
 * friends, then the kinds in turn, each with its weightiest rule.
 */
export const findLessons = (scene, t) => {
  const causes = [
    ...findCauses(scene.phrase, scene.langs),
    ...turnedRows(scene),
  ];
  const lessons = groupCauses(scene, causes, t).sort(
    (a, b) => weightOf(b) - weightOf(a) || 0,
  );
  const turnOf = lesson =>
    lessons.filter(each => each.kind === lesson.kind).indexOf(lesson) *
      KINDS.length +
    KINDS.indexOf(lesson.kind);
  return [
    ...trapLessons(scene, t).sort((a, b) => b.trap.isShown - a.trap.isShown),
    ...[...lessons].sort((a, b) => turnOf(a) - turnOf(b)),
  ];
};
