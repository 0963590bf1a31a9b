import {rowsOf} from '../alignment/causes.js';
import {findSpots} from '../alignment/spots.js';
import {findLessons} from './findLessons.js';

/** A translated phrase in the visible languages, with its spots and lessons. */
export const buildScene = (phrase, langs, t) => {
  const rows = rowsOf(phrase, langs);
  const scene = {phrase, langs, rows, spots: findSpots(rows)};
  return {...scene, lessons: findLessons(scene, t)};
};
