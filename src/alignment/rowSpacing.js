import {
  GLUED_SPACE_EM,
  MAX_WORD_SPACE_EM,
  MIN_WORD_SPACE_EM,
} from '../config/stageMetrics.js';

// A row is a list of items: `{token, tokenIndex}` for a word and `{conceptId}`
// for a gap's circle.

const SMALL_TEXT_SPACE_EM = 0.5;
const SPACE_STEP_EM = 0.1;

/** How far an item reaches from its centre, on its line and under it. */
export const reachOf = ({token}, type) => {
  if (!token) {
    return {left: type.circleRadius, right: type.circleRadius, below: 0};
  }
  const widestBelow = Math.max(
    token.romanizationWidth ?? 0,
    (type.showGlosses && token.glossWidth) || 0,
  );
  return {
    left: (token.width / 2 + (token.beforeWidth ?? 0)) * type.size,
    right: (token.width / 2 + (token.afterWidth ?? 0)) * type.size,
    below: (widestBelow / 2) * type.smallSize,
  };
};

const pack = (items, type, spaceEm) => {
  let centre = 0;
  let previous;
  const centres = items.map(item => {
    const reach = reachOf(item, type);
    const space = (item.token?.glued ? GLUED_SPACE_EM : spaceEm) * type.size;
    centre += previous
      ? Math.max(
          previous.right + space + reach.left,
          previous.below + SMALL_TEXT_SPACE_EM * type.smallSize + reach.below,
        )
      : Math.max(reach.left, reach.below);
    previous = reach;
    return centre;
  });
  return {centres, width: centre + Math.max(previous.right, previous.below)};
};

export const rowWidth = (items, type, spaceEm = MIN_WORD_SPACE_EM) =>
  pack(items, type, spaceEm).width;

/** The items' centres when the row is centred, as airy as the room allows. */
export const spreadRow = (items, type, room) => {
  let spaceEm = MAX_WORD_SPACE_EM;
  let packed = pack(items, type, spaceEm);
  while (packed.width > room && spaceEm > MIN_WORD_SPACE_EM) {
    spaceEm = Math.max(MIN_WORD_SPACE_EM, spaceEm - SPACE_STEP_EM);
    packed = pack(items, type, spaceEm);
  }
  return packed.centres.map(centre => centre + (room - packed.width) / 2);
};
