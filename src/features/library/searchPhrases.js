import {LANGUAGE_CODES} from '../../config/languages';
import {LISTINGS} from '../../data/catalogue';
import SEARCH_INDEX from '../../data/searchIndex.json';
import {foldRomanization, foldText} from '../../utils/foldText';

// An entry holds the folded text of each language, with a space at either end,
// and then the romanization.
const textIn = (entry, lang) => entry[LANGUAGE_CODES.indexOf(lang)];
const romanizationIn = entry => entry[LANGUAGE_CODES.length];

const LATIN_ONLY = /^[a-z0-9 ]+$/;

/** Ways for a text to match a folded query, the closest first. */
const matchers = query => {
  const words = query.split(' ').map(word => ` ${word}`);
  const [wholeWords, wordStart] = [` ${query} `, ` ${query}`];
  return [
    text => text.includes(wholeWords),
    text => text.includes(wordStart),
    text => text.includes(query),
    text => words.every(word => text.includes(word)),
  ];
};

/**
 * The phrases that hold the query, each with the language that matched. The
 * closest matches come first, and among them those in the base language.
 */
export const searchPhrases = (typed, baseLang) => {
  const query = foldText(typed);
  if (!query) {
    return [];
  }
  const langs = [baseLang, ...LANGUAGE_CODES.filter(lang => lang !== baseLang)];
  const tests = matchers(query).flatMap(matches =>
    langs.map(lang => [lang, entry => matches(textIn(entry, lang))]),
  );
  // Japanese is written without spaces, whatever the user typed.
  const [japanese, japaneseIn] = LATIN_ONLY.test(query)
    ? [foldRomanization(query), romanizationIn]
    : [query.replace(/ /g, ''), entry => textIn(entry, 'ja')];
  tests.push(['ja', entry => japaneseIn(entry).includes(japanese)]);

  // Every match holds one of these, which rules most phrases out at a glance.
  const clues = [query.split(' ')[0], japanese];
  const mayMatch = entry =>
    entry.some(text => text.includes(clues[0]) || text.includes(clues[1]));

  const ranks = tests.map(() => []);
  SEARCH_INDEX.forEach((entry, position) => {
    const rank = mayMatch(entry)
      ? tests.findIndex(([, passes]) => passes(entry))
      : -1;
    ranks[rank]?.push({
      phraseId: LISTINGS[position].id,
      matchedLang: tests[rank][0],
    });
  });
  return ranks.flat();
};
