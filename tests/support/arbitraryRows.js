import fc from 'fast-check';
import {LANGUAGE_CODES} from '../../src/config/languages';

export const CONCEPTS = ['a', 'b', 'c', 'd', 'e', 'f'];

const token = fc.record({
  text: fc.constant('word'),
  conceptIds: fc.shuffledSubarray(CONCEPTS, {maxLength: 3}),
  width: fc.integer({min: 3, max: 50}).map(tenths => tenths / 10),
  glossWidth: fc.integer({min: 1, max: 6}),
});

const carriers = (tokens, id) =>
  tokens.flatMap((each, index) =>
    each.conceptIds.includes(id) ? [index] : [],
  );

const row = fc
  .tuple(fc.array(token, {minLength: 1, maxLength: 7}), fc.nat())
  .map(([tokens, pick]) => ({
    tokens,
    heads: Object.fromEntries(
      CONCEPTS.map(id => [id, carriers(tokens, id)])
        .filter(([, indexes]) => indexes.length > 1 && pick % 3 > 0)
        .map(([id, indexes]) => [id, indexes[pick % indexes.length]]),
    ),
  }));

export const arbitraryRows = fc
  .array(row, {minLength: 1, maxLength: 8})
  .map(rows =>
    rows.map((each, index) => ({lang: LANGUAGE_CODES[index], ...each})),
  );
