import {discPath, markPath} from './paths.js';
import {threadItem} from './placeRow.js';

const HALO = 4;

/** Path data for the highlighter over one concept of an isolation. */
export const marksFor = (layout, {markedLangs, spot}, conceptId) => {
  const isMarked = lang => !markedLangs || markedLangs.includes(lang);
  const pieces = layout.underlines.filter(
    piece =>
      piece.conceptId === conceptId &&
      isMarked(piece.lang) &&
      (spot?.kind !== 'merge' || spot.tokenIndex === piece.tokenIndex),
  );
  const halos = layout.rows
    .filter(row => isMarked(row.lang))
    .flatMap(row =>
      row.items
        .filter(item => item.conceptId === conceptId)
        .map(({x}) => discPath(x, row.middle, layout.type.circleRadius + HALO)),
    );
  return [...pieces.map(markPath), ...halos].join('');
};

const midway = values => (Math.min(...values) + Math.max(...values)) / 2;

/** The point in the picture that an isolated spot lies round. */
export const spotCentre = (layout, {markedLangs, conceptIds}) => {
  const rows = layout.rows.filter(row => markedLangs.includes(row.lang));
  const items = rows.flatMap(row => conceptIds.map(id => threadItem(row, id)));
  return {
    x: midway(items.map(item => item.x)),
    y: midway(rows.map(row => row.middle)),
  };
};
