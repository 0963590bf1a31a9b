import * as pluralRules from 'make-plural/cardinals';
import {FALLBACK_LANGUAGE} from '../config/languages.js';

/** `t(key, values)` fills a string's `{names}`; a `count` picks its plural. */
export const buildTranslator = (lang, stringsOf) => {
  const lookUp = (code, key, count) => {
    const strings = stringsOf(code);
    return count === undefined
      ? strings[key]
      : (strings[`${key}.${pluralRules[code](count)}`] ??
          strings[`${key}.other`] ??
          strings[key]);
  };

  const t = (key, values = {}) =>
    (
      lookUp(lang, key, values.count) ??
      lookUp(FALLBACK_LANGUAGE, key, values.count)
    ).replace(/\{(\w+)\}/g, (_, name) => values[name]);

  t.lang = lang;

  t.capitalised = text => text.replace(/^./, first => first.toUpperCase());

  // Names are stored as they stand inside a sentence.
  t.languageTitle = code => t.capitalised(t(`language.${code}`));

  t.quoted = text => t('quoted', {text});

  t.list = items => {
    const last = items[items.length - 1];
    const rest = items.slice(0, -1).join(t('list.separator'));
    // Spanish "y" becomes "e" before the sound i.
    const key = /^[«“]?(i|hi[^ae])/i.test(last)
      ? 'list.lastBeforeI'
      : 'list.last';
    return rest ? t(key, {rest, last}) : last;
  };

  /** "in Spanish and Italian", with the case endings that this takes. */
  t.inLanguages = codes =>
    t('inLanguages', {list: t.list(codes.map(code => t(`within.${code}`)))});

  return t;
};
