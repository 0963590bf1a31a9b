import {rowIn} from './naming.js';

// A pick is what the user asked to see, as plain data that can wait for its
// scene: a `word`, a `gap`, or a lesson by its `lessonKey`, `kind` or `rule`.

export const pickWord = (lang, tokenIndex) => ({word: {lang, tokenIndex}});

export const pickGap = (lang, conceptId) => ({gap: {lang, conceptId}});

export const pickLesson = ({key, trap}) =>
  trap?.isShown ? pickWord(trap.lang, trap.tokenIndex) : {lessonKey: key};

export const pickFirstOf = kind => ({kind});

export const pickRule = (lang, pattern) => ({rule: {lang, pattern}});

const everywhere = conceptIds => ({
  conceptIds,
  marks: conceptIds.map(conceptId => ({conceptId})),
});

const marksOf = ({kind, lang, conceptId, spots}) =>
  kind === 'merge'
    ? spots[0].conceptIds.map(id => ({
        conceptId: id,
        lang,
        tokenIndex: spots[0].tokenIndex,
      }))
    : [{conceptId, lang}];

const isolateLesson = ({phrase}, lesson) => {
  const {trap, causes, spots} = lesson;
  if (trap) {
    const token = phrase.renderings[trap.lang].tokens[trap.tokenIndex];
    return {lesson, ...everywhere(token.conceptIds)};
  }
  const conceptIds = [
    ...causes.map(cause => cause.conceptId),
    ...spots.flatMap(spot => spot.conceptIds),
    ...(causes[0].pattern === 'turned-round' ? [phrase.subjectId] : []),
  ];
  return {
    lesson,
    conceptIds: [...new Set(conceptIds)],
    marks: causes.flatMap(marksOf),
  };
};

/** What a pick lights in a scene: its `conceptIds`, and the `marks` to draw. */
export const isolate = (scene, pick) => {
  const {word, gap, lessonKey, kind, rule} = pick;
  if (word) {
    const token = rowIn(scene, word.lang).tokens[word.tokenIndex];
    return {word, ...everywhere(token.conceptIds)};
  }
  if (gap) {
    return {gap, ...everywhere([gap.conceptId])};
  }
  const isRule = ({lang, pattern}) =>
    lang === rule?.lang && pattern === rule.pattern;
  const lesson = scene.lessons.find(
    each =>
      each.key === lessonKey || each.kind === kind || each.causes.some(isRule),
  );
  return isolateLesson(scene, lesson);
};

export const isConceptLit = (isolation, conceptId) =>
  !isolation || isolation.conceptIds.includes(conceptId);

/** Whether a word or circle is lit. A tapped word is, even with no concept. */
export const isItemLit = (isolation, lang, {token, tokenIndex, conceptId}) =>
  !isolation ||
  (token?.conceptIds ?? [conceptId]).some(id => isConceptLit(isolation, id)) ||
  (isolation.word?.lang === lang && isolation.word.tokenIndex === tokenIndex);

/** Every word, circle and lesson of a scene. */
export const everyPick = ({rows, spots, lessons}) => [
  ...rows.flatMap(({lang, tokens}) =>
    tokens.map((_, at) => pickWord(lang, at)),
  ),
  ...spots.gaps.map(({lang, conceptIds}) => pickGap(lang, conceptIds[0])),
  ...lessons.map(pickLesson),
];
