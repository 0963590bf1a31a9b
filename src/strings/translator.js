import * as pluralRules from 'make-plural/cardinals';
import {FALLBACK_LANGUAGE} from '../config/languages';

const FILES = {
  tr: () => [require('./tr/stage.json'), require('./tr/screens.json')],
  en: () => [require('./en/stage.json'), require('./en/screens.json')],
  es: () => [require('./es/stage.json'), require('./es/screens.json')],
  de: () => [require('./de/stage.json'), require('./de/screens.json')],
  fr: () => [require('./fr/stage.json'), require('./fr/screens.json')],
  it: () => [require('./it/stage.json'), require('./it/screens.json')],
  pt: () => [require('./pt/stage.json'), require('./pt/screens.json')],
  ja: () => [require('./ja/stage.json'), require('./ja/screens.json')],
};

const known = {};

/** All the interface strings of one language. */
export const stringsOf = lang =>
  (known[lang] ??= Object.assign({}, ...FILES[lang]()));

const lookUp = (lang, key, count) => {
  const strings = stringsOf(lang);
  return count === undefined
    ? strings[key]
    : (strings[`${key}.${pluralRules[lang](count)}`] ??
        strings[`${key}.other`]);
};

/** Picks from a map keyed by language, falling back to English. */
export const inLanguage = (values, lang) =>
  values[lang] ?? values[FALLBACK_LANGUAGE];

/** `t(key, values)` fills a string's `{names}`; a `count` picks its plural. */
export const createTranslator = lang => {
  const t = (key, values = {}) =>
    (
      lookUp(lang, key, values.count) ??
      lookUp(FALLBACK_LANGUAGE, key, values.count)
    ).replace(/\{(\w+)\}/g, (_, name) => values[name]);

  t.lang = lang;

  // Names are stored as they stand inside a sentence.
  t.languageTitle = code =>
    t(`language.${code}`).replace(/^./, first => first.toUpperCase());

  t.list = items => {
    const last = items[items.length - 1];
    const rest = items.slice(0, -1).join(t('list.separator'));
    // Spanish "y" becomes "e" before the sound i.
    const key = /^[«“]?(i|hi[^ae])/.test(last)
      ? 'list.lastBeforeI'
      : 'list.last';
    return rest ? t(key, {rest, last}) : last;
  };

  return t;
};
