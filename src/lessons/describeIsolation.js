import {describeWord, lessonsTouching} from './describeWord.js';
import {labelOf} from './naming.js';

/**
 * All that is said of an isolation: always its `lessons`, and any of `title`,
 * `romanization`, `isTrap`, `parts`, `remarks`, `explanation` and the lessons
 * `elsewhere` on its threads.
 */
export const describeIsolation = (scene, {word, gap, lesson}, t) => {
  if (word) {
    return describeWord(scene, word, t);
  }
  if (gap) {
    return {
      title: t.quoted(labelOf(scene, gap.conceptId)),
      ...lessonsTouching(scene, [gap.conceptId], gap.lang),
    };
  }
  const {trap} = lesson;
  return {
    lessons: [lesson],
    explanation: trap && scene.phrase.notes[trap.lang].explanation,
  };
};

/** A description as running text, for a screen reader or a sample. */
export const readAloud = ({
  title,
  romanization,
  parts,
  remarks,
  lessons,
  explanation,
  elsewhere = [],
}) =>
  [
    title,
    romanization,
    parts
      ?.map(({text, meaning}) => (text ? `${text} = ${meaning}` : meaning))
      .join(' + '),
    ...(remarks ?? []),
    ...lessons.map(lesson => lesson.text),
    explanation,
    ...elsewhere.map(lesson => lesson.text),
  ]
    .filter(Boolean)
    .join('\n');
