// A board holds token indexes: `slots` as placed, with null for an empty one.

/** A chip's text: no punctuation, and no capital that gives away the start. */
export const chipText = token => token.lowered ?? token.text;

export const canRebuild = tokens => new Set(tokens.map(chipText)).size > 1;

/** For each slot, whether its text is the answer's. Equal words are alike. */
export const markSlots = (tokens, slots) =>
  slots.map(
    (placed, slot) => chipText(tokens[placed]) === chipText(tokens[slot]),
  );

const isAnswer = (tokens, order) => markSlots(tokens, order).every(Boolean);

/** A random order that reads differently from the answer. */
export const scramble = (tokens, random = Math.random) => {
  const order = tokens
    .map((_, index) => ({index, rank: random()}))
    .sort((a, b) => a.rank - b.rank)
    .map(({index}) => index);
  // Turning the answer by one place changes it, unless all words are the same.
  return isAnswer(tokens, order) ? [...order.slice(1), order[0]] : order;
};

export const placeChip = (slots, tokenIndex) => {
  const firstEmpty = slots.includes(tokenIndex) ? -1 : slots.indexOf(null);
  return slots.map((placed, slot) =>
    slot === firstEmpty ? tokenIndex : placed,
  );
};

export const returnChip = (slots, tokenIndex) =>
  slots.map(placed => (placed === tokenIndex ? null : placed));
