import {LANGUAGE_CODES} from '../../config/languages';
import {LISTINGS} from '../../data/catalogue';
import SEARCH_INDEX from '../../data/searchIndex.json';
import {foldRomanization, foldText} from '../../utils/foldText';

// An entry holds the folded text of each language, then the romanization.
const textIn = (entry, lang) => entry[LANGUAGE_CODES.indexOf(lang)];
const romanizationIn = entry => entry[LANGUAGE_CODES.length];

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
      ? textIn(entry, lang).includes(unspaced) ||
        (romaji && romanizationIn(entry).includes(romaji))
      : textIn(entry, lang).includes(text);
  const startsWord = (entry, lang) =>
    textIn(entry, lang).startsWith(text) ||
    textIn(entry, lang).includes(` ${text}`);

  const ranks = [[], [], []];
  SEARCH_INDEX.forEach((entry, position) => {
    const atStart = langs.find(lang => startsWord(entry, lang));
    const matchedLang = atStart ?? langs.find(lang => holds(entry, lang));
    if (matchedLang) {
      const rank = atStart ? Number(atStart !== baseLang) : 2;
      ranks[rank].push({phraseId: LISTINGS[position].id, matchedLang});
    }
  });
  return ranks.flat();
};
