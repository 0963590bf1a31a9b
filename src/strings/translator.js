import {FALLBACK_LANGUAGE} from '../config/languages';
import {buildTranslator} from './buildTranslator';

const FILES = {
  tr: () => [
    require('./tr/stage.json'),
    require('./tr/lessons.json'),
    require('./tr/screens.json'),
  ],
  en: () => [
    require('./en/stage.json'),
    require('./en/lessons.json'),
    require('./en/screens.json'),
  ],
  es: () => [
    require('./es/stage.json'),
    require('./es/lessons.json'),
    require('./es/screens.json'),
  ],
  de: () => [
    require('./de/stage.json'),
    require('./de/lessons.json'),
    require('./de/screens.json'),
  ],
  fr: () => [
    require('./fr/stage.json'),
    require('./fr/lessons.json'),
    require('./fr/screens.json'),
  ],
  it: () => [
    require('./it/stage.json'),
    require('./it/lessons.json'),
    require('./it/screens.json'),
  ],
  pt: () => [
    require('./pt/stage.json'),
    require('./pt/lessons.json'),
    require('./pt/screens.json'),
  ],
  ja: () => [
    require('./ja/stage.json'),
    require('./ja/lessons.json'),
    require('./ja/screens.json'),
  ],
};

const known = {};

/** All the interface strings of one language. */
export const stringsOf = lang =>
  (known[lang] ??= Object.assign({}, ...FILES[lang]()));

/** Picks from a map keyed by language, falling back to English. */
export const inLanguage = (values, lang) =>
  values[lang] ?? values[FALLBACK_LANGUAGE];

export const createTranslator = lang => buildTranslator(lang, stringsOf);
