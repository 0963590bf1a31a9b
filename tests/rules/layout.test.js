import fc from 'fast-check';
import {layOutStage, pictureWidth, rowsOf} from '../../src/alignment';
import {LANGUAGE_CODES} from '../../src/config/languages';
import {LISTINGS, THEMES} from '../../src/data/catalogue';
import {arbitraryRows} from '../support/arbitraryRows';
import {layoutFaults} from '../support/layoutFaults';
import {loadPhrase, PAIRS} from '../support/library';
import {holds, sample} from '../support/seeded';

const SMALL_PHONE = {width: pictureWidth(360), height: 410};
// What the card has on a 390×844 phone, between its notch and its home bar.
const PHONE = {width: pictureWidth(390), height: 495};

const stacks = (minLength, count, seed) =>
  sample(fc.shuffledSubarray(LANGUAGE_CODES, {minLength}), count, seed);

const layOut = (phraseId, langs, frame = PHONE) =>
  layOutStage(rowsOf(loadPhrase(phraseId), langs), frame);

describe('every phrase', () => {
  test.each(THEMES.map(theme => [theme.id, theme]))(
    'of %s is sound in every pair of languages and in larger stacks',
    (_id, theme) => {
      const faults = theme.phraseIds.flatMap((id, seed) =>
        [...PAIRS, ...stacks(3, 10, seed)].flatMap((langs, turn) => {
          const showGlosses = (turn + seed) % 2 === 0;
          const layout = layOut(id, langs, {...SMALL_PHONE, showGlosses});
          return [
            ...layoutFaults(layout),
            ...(layout.width > SMALL_PHONE.width ? ['needs panning'] : []),
            ...(layout.type.size < 14 ? ['type is too small'] : []),
          ].map(fault => `${id} ${langs}: ${fault}`);
        }),
      );
      expect(faults).toEqual([]);
    },
  );

  test('fits eight rows on a 390×844 phone without scrolling', () => {
    const tooTall = LISTINGS.filter(
      ({id}, seed) => layOut(id, stacks(8, 1, seed)[0]).height > PHONE.height,
    );
    expect(tooTall.map(({id}) => id)).toEqual([]);
  });
});

test('any rows in any frame give a sound picture', () =>
  holds(
    fc.property(
      arbitraryRows,
      fc.record({
        width: fc.integer({min: 200, max: 720}),
        height: fc.integer({min: 100, max: 1000}),
        fontScale: fc.constantFrom(0.85, 1, 1.3, 2),
        showGlosses: fc.boolean(),
      }),
      (rows, frame) => {
        expect(layoutFaults(layOutStage(rows, frame))).toEqual([]);
      },
    ),
  ));

test('the fault finder sees a loose thread and touching words', () => {
  const layout = layOut('no-meat', ['en', 'tr']);
  layout.links[0].to.x = 0;
  layout.rows[0].items[1].left = 0;
  expect(layoutFaults(layout)).toEqual(
    expect.arrayContaining(['a thread is loose', 'items touch']),
  );
});

test('type is 22 pt where it fits, larger on a tablet, and doubles with the text size', () => {
  const size = frame => layOut('miss-you', ['en', 'ja'], frame).type.size;
  expect(size(PHONE)).toBe(22);
  expect(size({width: pictureWidth(820), height: 900})).toBe(32);
  expect(
    layOut('thanks', ['en', 'de'], {...PHONE, fontScale: 2}).type.size,
  ).toBe(44);
});

test('at twice the text size a long row pans instead of shrinking', () => {
  const layout = layOut('coffee-please', ['en', 'fr'], {
    ...PHONE,
    fontScale: 2,
  });
  expect(layout.type.size).toBe(28);
  expect(layout.width).toBeGreaterThan(PHONE.width);
});

test('threads land 6 pt apart round the centre of a merged word', () => {
  const {links, rows} = layOut('no-meat', ['en', 'tr']);
  const offsets = ['I', 'not', 'eat'].map(
    id => links.find(link => link.conceptId === id).to.x - rows[1].items[1].x,
  );
  expect(offsets.map(Math.round)).toEqual([-6, 0, 6]);
});

test('pieces are underlined side by side, and a fused word in layers', () => {
  const under = (phraseId, lang, tokenIndex) =>
    layOut(phraseId, [lang]).underlines.filter(
      line => line.tokenIndex === tokenIndex,
    );
  const [eat, not, person] = under('no-meat', 'tr', 1);
  expect([eat, not, person].map(line => line.conceptId)).toEqual([
    'eat',
    'not',
    'I',
  ]);
  expect(not.left).toBeCloseTo(eat.left + eat.width);
  expect(person.left).toBeGreaterThan(not.left + not.width + 20);

  const [upper, lower] = under('coffee-please', 'es', 0);
  expect([lower.left, lower.width]).toEqual([upper.left, upper.width]);
  expect(lower.top).toBeGreaterThan(upper.top + upper.height);
});

test('a circle takes the slot that keeps its thread short', () => {
  const japanese = above =>
    layOut('no-meat', [above, 'ja'])
      .rows[1].items.map(item => item.token?.text ?? 'o')
      .join(' ');
  expect(japanese('en')).toBe('o 肉 は 食べません');
  expect(japanese('tr')).toBe('肉 は o 食べません');
});

test('a gap runs dotted through the top row and through several rows running', () => {
  const dotted = layOut('raining', ['tr', 'es', 'en', 'ja'])
    .links.filter(link => link.conceptId === 'it')
    .map(link => link.dotted);
  expect(dotted).toEqual([true, true, true]);
});

test('a tangled band is taller than a straight one', () => {
  const {rows} = layOut('three-years', [
    'en',
    'de',
    'fr',
    'pt',
    'es',
    'it',
    'tr',
    'ja',
  ]);
  const bandUnder = index => rows[index + 1].top - rows[index].foot;
  expect(bandUnder(5)).toBeGreaterThan(bandUnder(4) + 5);
});
