import fc from 'fast-check';
import {loadPhrase} from '../support/library';
import {
  canRebuild,
  chipText,
  placeChip,
  returnChip,
  scramble,
} from '../../src/features/practice/practiceRules';
import {holds} from '../support/seeded';

const tokensOf = texts => texts.map(text => ({text}));

test('a scramble keeps every word and never reads as the answer', () =>
  holds(
    fc.property(
      fc.array(fc.constantFrom('a', 'b', 'c'), {minLength: 2, maxLength: 7}),
      fc.infiniteStream(fc.nat(3)),
      (texts, ranks) => {
        fc.pre(canRebuild(tokensOf(texts)));
        const order = scramble(tokensOf(texts), () => ranks.next().value);
        expect([...order].sort()).toEqual([...texts.keys()]);
        expect(order.map(index => texts[index])).not.toEqual(texts);
      },
    ),
  ));

test('one word, or one word repeated, leaves nothing to rebuild', () => {
  expect(
    [['a'], ['a', 'a'], ['a', 'b']].map(texts => canRebuild(tokensOf(texts))),
  ).toEqual([false, false, true]);
});

test('no run of taps doubles or loses a chip', () =>
  holds(
    fc.property(
      fc.array(fc.tuple(fc.boolean(), fc.nat(3)), {minLength: 20}),
      taps => {
        let slots = [null, null, null, null];
        const placed = new Set();
        for (const [places, chip] of taps) {
          slots = (places ? placeChip : returnChip)(slots, chip);
          placed[places ? 'add' : 'delete'](chip);
          expect(slots.filter(slot => slot !== null).sort()).toEqual(
            [...placed].sort(),
          );
        }
      },
    ),
  ));

test.each([
  ['where-station', 'es', 'dónde está la estación'],
  ['where-station', 'tr', 'istasyon nerede'],
  ['where-station', 'de', 'wo ist der Bahnhof'],
  ['your-name', 'de', 'wie heißen Sie'],
  ['coffee-please', 'en', "I'd like a coffee please"],
])('the chips of %s in %s read "%s"', (id, lang, chips) => {
  expect(loadPhrase(id).renderings[lang].tokens.map(chipText).join(' ')).toBe(
    chips,
  );
});
