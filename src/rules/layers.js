import {isLanguage} from '../config/languages';
import {FREE_LAYERS, PRO_LAYERS} from '../config/limits';
import {clamp} from '../utils/numbers';

// A stack is `{baseLang, layers}`. Layers past the limit are hidden, not lost.

export const layerLimit = isPro => (isPro ? PRO_LAYERS : FREE_LAYERS);

export const visibleLangs = ({baseLang, layers}, limit) => [
  baseLang,
  ...layers.slice(0, limit),
];

export const startingLayers = baseLang =>
  ({en: ['es', 'ja'], ja: ['en', 'es']})[baseLang] ?? ['en', 'ja'];

export const changeBase = ({layers}, baseLang) => ({
  baseLang,
  layers: [...new Set(layers)].filter(
    lang => isLanguage(lang) && lang !== baseLang,
  ),
});

export const addLayer = ({baseLang, layers}, lang, limit) =>
  changeBase(
    {layers: layers.length < limit ? [...layers, lang] : layers},
    baseLang,
  );

export const removeLayer = ({baseLang, layers}, lang) => ({
  baseLang,
  layers: layers.filter(each => each !== lang),
});

export const moveLayer = (stack, lang, toIndex, limit) => {
  const visible = stack.layers.slice(0, limit);
  if (!visible.includes(lang)) {
    return stack;
  }
  const {baseLang, layers} = removeLayer(stack, lang);
  layers.splice(clamp(toIndex, 0, visible.length - 1), 0, lang);
  return {baseLang, layers};
};

/**
 * Puts `incoming` where `outgoing` is. If it was already in the stack, as the
 * base or as a hidden layer, the two trade places.
 */
export const replaceLayer = ({baseLang, layers}, outgoing, incoming) => {
  const traded = lang =>
    ({[outgoing]: incoming, [incoming]: outgoing})[lang] ?? lang;
  return layers.includes(outgoing)
    ? {baseLang: traded(baseLang), layers: layers.map(traded)}
    : {baseLang, layers};
};

/** A new user's stack: what they have picked, and suggestions for the rest. */
export const firstStack = (uiLang, {baseLang = uiLang, layers}) =>
  changeBase({layers: layers ?? startingLayers(baseLang)}, baseLang);

/** Of a new user's languages, the last two picked. A second pick takes one back. */
export const toggleLearning = (layers, lang) =>
  layers.includes(lang)
    ? layers.filter(each => each !== lang)
    : [...layers, lang].slice(-FREE_LAYERS);

/** The order of `layers` under `above` with the least sum of `crossings`. */
const leastCrossed = (above, layers, crossings) =>
  layers.length
    ? layers
        .map(lang => {
          const rest = layers.filter(each => each !== lang);
          const {order, cost} = leastCrossed(lang, rest, crossings);
          return {order: [lang, ...order], cost: cost + crossings[above][lang]};
        })
        .reduce((best, each) => (each.cost < best.cost ? each : best))
    : {order: [], cost: 0};

/** Reorders the visible layers, given the crossings of each pair of languages. */
export const untangle = ({baseLang, layers}, limit, crossings) => ({
  baseLang,
  layers: [
    ...leastCrossed(baseLang, layers.slice(0, limit), crossings).order,
    ...layers.slice(limit),
  ],
});

/** The base and one visible layer alone, or every row if it is not one. */
export const comparedLangs = (langs, comparedLang) =>
  langs.indexOf(comparedLang) > 0 ? [langs[0], comparedLang] : langs;
