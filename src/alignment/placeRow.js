import {TOUCH_TARGET} from '../config/look.js';
import {PADDING} from '../config/stageMetrics.js';
import {threadItemIndex} from './gapSlots.js';
import {reachOf, spreadRow} from './rowSpacing.js';

const UNDERLINE_ROOM = 2;
const FOOT_CLEARANCE = 4;

const smallLineCount = (token, type) =>
  Number(Boolean(token?.romanization)) +
  Number(Boolean(type.showGlosses && token?.glossWidth));

const heightWith = (smallLines, type) =>
  type.lineHeight +
  UNDERLINE_ROOM +
  smallLines * type.smallLineHeight +
  FOOT_CLEARANCE;

/** From the top of the words to where threads leave the tallest of them. */
export const rowHeight = (row, type) =>
  heightWith(
    Math.max(...row.tokens.map(token => smallLineCount(token, type))),
    type,
  );

/** Gives each of a row's words and circles its place and its touch target. */
export const placeRow = (row, items, {type, top, width}) => {
  const room = width - PADDING.left - PADDING.right;
  const spans = spreadRow(items, type, room).map((centre, index) => {
    const x = PADDING.left + centre;
    const {left, right, below} = reachOf(items[index], type);
    return {
      x,
      left: x - left,
      right: x + right,
      reach: Math.max(left, right, below),
    };
  });
  const height = rowHeight(row, type);
  const targetHeight = Math.max(TOUCH_TARGET, height);

  const targetOf = ({x, left, right}, index) => {
    const before = spans[index - 1];
    const after = spans[index + 1];
    const start = before
      ? (before.right + left) / 2
      : Math.max(0, Math.min(left - type.size / 2, x - TOUCH_TARGET / 2));
    const end = after
      ? (right + after.left) / 2
      : Math.min(width, Math.max(right + type.size / 2, x + TOUCH_TARGET / 2));
    return {left: start, width: end - start};
  };

  return {
    ...row,
    top,
    middle: top + type.lineHeight / 2,
    underline: top + type.lineHeight - 1,
    smallTop: top + type.lineHeight + UNDERLINE_ROOM,
    foot: top + height,
    target: {top: top - (targetHeight - height) / 2, height: targetHeight},
    items: spans.map((span, index) => ({
      ...items[index],
      ...span,
      target: targetOf(span, index),
      foot: top + heightWith(smallLineCount(items[index].token, type), type),
    })),
  };
};

/** The word or circle of a placed row that a concept's thread passes through. */
export const threadItem = (row, conceptId) =>
  row.items[threadItemIndex(row, row.items, conceptId)];
