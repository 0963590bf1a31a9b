import fc from 'fast-check';
import {LANGUAGE_CODES} from '../../src/config/languages';
import CROSSINGS from '../../src/data/crossings.json';
import * as rules from '../../src/rules/layers';
import {sum} from '../../src/utils/numbers';
import {holds} from '../support/seeded';

const lang = fc.constantFrom(...LANGUAGE_CODES);
const action = fc.record({
  kind: fc.constantFrom(
    'add',
    'add',
    'remove',
    'move',
    'replace',
    'swap',
    'base',
    'untangle',
    'compare',
    'expire',
    'renew',
  ),
  picked: lang,
  chip: fc.nat(),
  toIndex: fc.integer({min: -1, max: 8}),
});

const everyLang = ({baseLang, layers}) => [baseLang, ...layers];

const apply = (stack, {kind, picked, toIndex}, held, limit) =>
  ({
    add: () => rules.addLayer(stack, picked, limit),
    remove: () => rules.removeLayer(stack, held),
    move: () => rules.moveLayer(stack, held, toIndex, limit),
    replace: () => rules.replaceLayer(stack, held, picked),
    swap: () => rules.replaceLayer(stack, held, stack.baseLang),
    untangle: () => rules.untangle(stack, limit, CROSSINGS),
    base: () => rules.changeBase(stack, picked),
  })[kind]?.() ?? stack;

test('no sequence of edits, expiry and renewal breaks the limits or loses a hidden layer', () =>
  holds(
    fc.property(
      lang,
      fc.array(action, {minLength: 20, maxLength: 60}),
      (baseLang, actions) => {
        let stack = {baseLang, layers: rules.startingLayers(baseLang)};
        let isPro = true;
        for (const step of actions) {
          isPro = {expire: false, renew: true}[step.kind] ?? isPro;
          const limit = rules.layerLimit(isPro);
          const [, ...shown] = rules.visibleLangs(stack, limit);
          const hidden = stack.layers.slice(limit);
          const next = apply(
            stack,
            step,
            shown[step.chip % shown.length],
            limit,
          );

          expect(new Set(everyLang(next)).size).toBe(everyLang(next).length);
          expect(rules.visibleLangs(next, limit).length).toBeLessThanOrEqual(
            isPro ? 8 : 3,
          );
          expect(next.layers.length).toBeLessThanOrEqual(
            Math.max(limit, stack.layers.length),
          );
          expect(everyLang(next)).toEqual(expect.arrayContaining(hidden));
          const untouched = hidden.filter(each => each !== step.picked);
          expect(next.layers.filter(each => untouched.includes(each))).toEqual(
            untouched,
          );
          const onShow = rules.visibleLangs(next, limit);
          expect(rules.comparedLangs(onShow, step.picked)).toEqual(
            onShow.slice(1).includes(step.picked)
              ? [next.baseLang, step.picked]
              : onShow,
          );
          stack = next;
        }
      },
    ),
    150,
  ));

test.each([
  ['en', ['es', 'ja']],
  ['ja', ['en', 'es']],
  ['tr', ['en', 'ja']],
])('a new %s base starts with %j', (baseLang, layers) => {
  expect(rules.startingLayers(baseLang)).toEqual(layers);
});

describe('with two layers on show and two hidden', () => {
  const stack = {baseLang: 'en', layers: ['es', 'ja', 'de', 'fr']};
  test.each([
    ['adding does nothing', rules.addLayer(stack, 'it', 2), 'en es ja de fr'],
    [
      'a move stays among the visible',
      rules.moveLayer(stack, 'es', 3, 2),
      'en ja es de fr',
    ],
    [
      'a hidden replacement trades places',
      rules.replaceLayer(stack, 'es', 'fr'),
      'en fr ja de es',
    ],
    [
      'a new replacement takes the place',
      rules.replaceLayer(stack, 'ja', 'it'),
      'en es it de fr',
    ],
    [
      'a swap puts the base in the layer’s place',
      rules.replaceLayer(stack, 'ja', 'en'),
      'ja es en de fr',
    ],
    [
      'a new base leaves the layers',
      rules.changeBase(stack, 'de'),
      'de es ja fr',
    ],
  ])('%s', (_name, result, expected) => {
    expect(everyLang(result).join(' ')).toBe(expected);
  });
});

test('no order of the same layers crosses less than the untangled one', () => {
  const cost = langs =>
    sum(langs.slice(1).map((lower, above) => CROSSINGS[langs[above]][lower]));
  holds(
    fc.property(
      fc.shuffledSubarray(LANGUAGE_CODES, {minLength: 1}),
      ([baseLang, ...layers]) => {
        const untangled = everyLang(
          rules.untangle({baseLang, layers}, 7, CROSSINGS),
        );
        expect(untangled[0]).toBe(baseLang);
        expect([...untangled].sort()).toEqual([baseLang, ...layers].sort());
        expect(cost(untangled)).toBeLessThanOrEqual(
          cost([baseLang, ...layers]),
        );
      },
    ),
    100,
  );
});

test('a new user has at most two layers, and never the base among them', () =>
  holds(
    fc.property(
      lang,
      fc.array(fc.tuple(fc.boolean(), lang)),
      (uiLang, taps) => {
        let picks = {};
        for (const [isBase, picked] of taps) {
          const {baseLang, layers} = rules.firstStack(uiLang, picks);
          picks = isBase
            ? {...picks, baseLang: picked}
            : {baseLang, layers: rules.toggleLearning(layers, picked)};
        }
        const {baseLang, layers} = rules.firstStack(uiLang, picks);
        expect(layers.length).toBeLessThanOrEqual(2);
        expect(layers).not.toContain(baseLang);
      },
    ),
  ));
