import {LANGUAGE_CODES} from '../../config/languages';
import SEARCH_INDEX from '../../data/searchIndex.json';
import {foldRomanization, foldText} from '../../utils/foldText';

const LATIN_ONLY = /^[a-z0-9 ]+$/;

/**
 * The phrases that hold the query, each with the language that matched. Those
 * where it starts a word come first, and the base language before the others.
 */
export const searchPhrases = (query, baseLang) => {
  const text = foldText(query);
  if (!text) {
    return [];
  }
  const langs = [baseLang, ...LANGUAGE_CODES.filter(lang => lang !== baseLang)];
  // Japanese is written without spaces, whatever the user typed.
  const unspaced = text.replace(/ /g, '');
  const romaji = LATIN_ONLY.test(text) && foldRomanization(text);

  const holds = (entry, lang) =>
    lang === 'ja'
      ? entry.ja.includes(unspaced) ||
        (romaji && entry.romanization.includes(romaji))
      : entry[lang].includes(text);
  const startsWord = (entry, lang) =>
    entry[lang].startsWith(text) || entry[lang].includes(` ${text}`);

  const ranks = [[], [], []];
  for (const entry of SEARCH_INDEX) {
    const atStart = langs.find(lang => startsWord(entry, lang));
    const matchedLang = atStart ?? langs.find(lang => holds(entry, lang));
    if (matchedLang) {
      const rank = atStart ? Number(atStart !== baseLang) : 2;
      ranks[rank].push({phraseId: entry.id, matchedLang});
    }
  }
  return ranks.flat();
};
