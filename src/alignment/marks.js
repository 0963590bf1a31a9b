import {discPath} from '../utils/discPath.js';
import {markPath} from './paths.js';
import {threadItem} from './placeRow.js';

// A mark is `{conceptId, lang?, tokenIndex?}`: the highlighter over a concept,
// in every row, in one row or in one word.

const HALO = 4;

const isMarked = (marks, {conceptId, lang, tokenIndex}) =>
  marks.some(
    mark =>
      mark.conceptId === conceptId &&
      (mark.lang ?? lang) === lang &&
      (mark.tokenIndex ?? tokenIndex) === tokenIndex,
  );

/** Path data for the highlighter over one concept's letters and circles. */
export const marksFor = (layout, marks, conceptId) => {
  const own = marks.filter(mark => mark.conceptId === conceptId);
  const pieces = layout.underlines.filter(piece => isMarked(own, piece));
  const halos = layout.rows.flatMap(({lang, items, middle}) =>
    items
      .filter(item => isMarked(own, {...item, lang}))
      .map(({x}) => discPath(x, middle, layout.type.circleRadius + HALO)),
  );
  return [...pieces.map(markPath), ...halos].join('');
};

/** The point in the picture of the first mark that is in a row of its own. */
export const marksCentre = (layout, [{lang, conceptId} = {}]) => {
  const row = layout.rows.find(each => each.lang === lang);
  return row && {x: threadItem(row, conceptId).x, y: row.middle};
};
