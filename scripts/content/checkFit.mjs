import {slotChoices, wordItems} from '../../src/alignment/gapSlots.js';
import {pictureWidth} from '../../src/alignment/index.js';
import {rowWidth} from '../../src/alignment/rowSpacing.js';
import {typeScale} from '../../src/alignment/typeScale.js';
import {
  MIN_TYPE,
  NARROWEST_SCREEN,
  PADDING,
} from '../../src/config/stageMetrics.js';
import {refuse} from './ContentError.mjs';

const ROOM = pictureWidth(NARROWEST_SCREEN) - PADDING.left - PADDING.right;

/** A row must fit wherever its circles land, with glosses off and on. */
export const checkFit = (row, gapIds) => {
  const arrangements = gapIds.reduce(
    (all, conceptId) =>
      all.flatMap(items => slotChoices(row.lang, items, conceptId)),
    [wordItems(row)],
  );
  for (const showGlosses of [false, true]) {
    const type = typeScale(MIN_TYPE, showGlosses);
    const widest = arrangements.reduce(
      (most, items) => Math.max(most, rowWidth(items, type)),
      0,
    );
    if (widest > ROOM) {
      refuse(
        `the row does not fit ${NARROWEST_SCREEN} pt at ${MIN_TYPE} pt: it is ${Math.ceil(widest - ROOM)} pt too wide; shorten ${showGlosses ? 'its longest glosses' : 'the phrase'}`,
      );
    }
  }
};
