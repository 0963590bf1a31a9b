import {
  CARD_MARGIN,
  CHIP_COLUMN,
  COMFORTABLE_TYPE,
  COMFORTABLE_WORD_SPACE_EM,
  MAX_CARD_WIDTH,
  MAX_PHONE_TYPE,
  MAX_TABLET_TYPE,
  MIN_TYPE,
  PADDING,
} from '../config/stageMetrics.js';
import {clamp, sum} from '../utils/numbers.js';
import {bandHeights} from './bands.js';
import {placeGaps} from './gapSlots.js';
import {placeRow, rowHeight} from './placeRow.js';
import {rowWidth} from './rowSpacing.js';
import {visibleConcepts} from './spots.js';
import {routeThreads} from './threads.js';
import {typeScale} from './typeScale.js';
import {underlinesOf} from './underlines.js';

const SIZE_STEP = 0.5;
const POINTS_OF_WIDTH_PER_TYPE_POINT = 18;
const SIDES = PADDING.left + PADDING.right;
const ENDS = PADDING.top + PADDING.bottom;

export const cardWidth = screenWidth =>
  Math.min(screenWidth - 2 * CARD_MARGIN, MAX_CARD_WIDTH);

/** The width that a screen leaves for words and threads. */
export const pictureWidth = screenWidth => cardWidth(screenWidth) - CHIP_COLUMN;

const widthNeeded = (itemRows, type, spaceEm) =>
  SIDES + Math.max(...itemRows.map(items => rowWidth(items, type, spaceEm)));

const heightWith = (rows, type, bands) =>
  ENDS + sum(rows.map(row => rowHeight(row, type))) + sum(bands);

const heightNeeded = (rows, type) =>
  heightWith(
    rows,
    type,
    rows.slice(1).map(() => type.minBand),
  );

const largestType = (rows, itemRows, frame) => {
  const {width, height, fontScale, showGlosses} = frame;
  const smallest = MIN_TYPE * fontScale;
  const mustScroll =
    heightNeeded(rows, typeScale(smallest, showGlosses)) > height;
  const fits = type =>
    type.size <= COMFORTABLE_TYPE * fontScale
      ? widthNeeded(itemRows, type) <= width &&
        (mustScroll || heightNeeded(rows, type) <= height)
      : widthNeeded(itemRows, type, COMFORTABLE_WORD_SPACE_EM) <= width &&
        heightNeeded(rows, type) <= height;
  let size =
    fontScale *
    clamp(
      Math.floor(width / POINTS_OF_WIDTH_PER_TYPE_POINT),
      MAX_PHONE_TYPE,
      MAX_TABLET_TYPE,
    );
  while (size > smallest && !fits(typeScale(size, showGlosses))) {
    size = Math.max(smallest, size - SIZE_STEP);
  }
  return typeScale(size, showGlosses);
};

/**
 * Places every word, circle, underline and thread of the rows in a frame. The
 * picture comes out larger than the frame only when it has to scroll or pan.
 */
export const layOutStage = (
  rows,
  {width, height, fontScale = 1, showGlosses = false},
) => {
  // Small system text never takes the words below their readable size.
  const scale = Math.max(1, fontScale);
  const frame = {width, height, fontScale: scale, showGlosses};
  const conceptIds = visibleConcepts(rows);
  const draftType = typeScale(COMFORTABLE_TYPE * scale, showGlosses);
  const itemRows = placeGaps(rows, conceptIds, draftType, width - SIDES);
  const type = largestType(rows, itemRows, frame);

  const bands = bandHeights(
    rows,
    conceptIds,
    type,
    height - heightNeeded(rows, type),
  );
  const used = heightWith(rows, type, bands);
  const picture = {
    width: Math.max(width, widthNeeded(itemRows, type)),
    height: Math.max(height, used),
  };

  let top = PADDING.top + Math.floor((picture.height - used) / 2);
  const placedRows = rows.map((row, index) => {
    const placed = placeRow(row, itemRows[index], {
      type,
      top,
      width: picture.width,
    });
    top = placed.foot + bands[index];
    return placed;
  });

  return {
    ...picture,
    type,
    conceptIds,
    rows: placedRows,
    underlines: placedRows.flatMap(row => underlinesOf(row, type)),
    ...routeThreads(placedRows, conceptIds, type),
  };
};
