import {sum} from '../utils/numbers.js';
import {spreadRow} from './rowSpacing.js';
import {headIndex, missingConcepts} from './spots.js';

const JAPANESE_PARTICLES = new Set(
  'は が を に へ で と も の や か ね よ から まで より だけ しか でも には では'.split(
    ' ',
  ),
);

// A dotted thread that cuts a solid one reads as a crossing, so a slot that
// avoids it is worth a detour of this many points.
const CUT_COST = 45;

const clingsToPrevious = (lang, token) =>
  token.glued ||
  (lang === 'ja' &&
    (token.conceptIds.length === 0 || JAPANESE_PARTICLES.has(token.text)));

export const wordItems = row =>
  row.tokens.map((token, tokenIndex) => ({token, tokenIndex}));

/** Every way to add one concept's circle to a row's items. */
export const slotChoices = (lang, items, conceptId) =>
  Array.from({length: items.length + 1}, (_, slot) => slot)
    .filter(slot => {
      const next = items[slot]?.token;
      return slot === 0 || !next || !clingsToPrevious(lang, next);
    })
    .map(slot => [...items.slice(0, slot), {conceptId}, ...items.slice(slot)]);

/** The item that a concept's thread passes through: its head or its circle. */
export const threadItemIndex = (row, items, conceptId) => {
  const head = headIndex(row, conceptId);
  return items.findIndex(item =>
    head < 0 ? item.conceptId === conceptId : item.tokenIndex === head,
  );
};

const detourCost = (conceptId, own, neighbour) => {
  const from = own.get(conceptId);
  const to = neighbour.get(conceptId);
  const cuts = [...own].filter(
    ([other, x]) =>
      neighbour.has(other) && (x - from) * (neighbour.get(other) - to) < 0,
  );
  // Slightly convex, so that a circle between two words sits midway.
  return Math.abs(to - from) ** 1.05 + cuts.length * CUT_COST;
};

/** Each row's items, with a circle for every concept that the row lacks. */
export const placeGaps = (rows, conceptIds, type, room) => {
  const positionsIn = (row, items) => {
    const centres = spreadRow(items, type, room);
    return new Map(
      conceptIds
        .map(id => [id, centres[threadItemIndex(row, items, id)]])
        .filter(([, x]) => x !== undefined),
    );
  };
  const positions = rows.map(row => positionsIn(row, wordItems(row)));

  return rows.map((row, rowIndex) =>
    missingConcepts(row, conceptIds).reduce((items, conceptId) => {
      const neighbours = [
        positions[rowIndex - 1],
        positions.slice(rowIndex + 1).find(below => below.has(conceptId)),
      ].filter(Boolean);
      const best = slotChoices(row.lang, items, conceptId)
        .map(choice => {
          const own = positionsIn(row, choice);
          const costs = neighbours.map(each =>
            detourCost(conceptId, own, each),
          );
          return {choice, own, cost: sum(costs)};
        })
        .reduce((first, second) => (second.cost < first.cost ? second : first));
      positions[rowIndex] = best.own;
      return best.choice;
    }, wordItems(row)),
  );
};
