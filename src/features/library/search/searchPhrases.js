import {withRomaji} from './japaneseSound.js';
import {readQuery} from './readQuery.js';
import {scorePhrases} from './scorePhrases.js';

// Several times the longest sentence.
const LONGEST_QUERY = 200;
// "Pain" is English before it is French, to someone who reads English.
const BASE_BOOST = 1.3;
// The language shown is the one that fits best, or the base if it comes close.
const BASE_LEAD = 0.05;
// What scores less than this share of the best result is noise.
const CUT_OFF = 0.25;

// A keyword that holds another says it all: "cash machine", and not also "cash".
const keywordLine = (keywords, sentence) =>
  keywords
    .filter(
      keyword =>
        !sentence.includes(keyword) &&
        !keywords.some(other => other !== keyword && other.includes(keyword)),
    )
    .map(withRomaji)
    .join(', ') || undefined;

// Earlier themes, and a theme's earlier phrases, are needed more often.
const placeOf = ({index, position}) => {
  const {theme, orderInTheme} = index.library.listings[position];
  return theme.order + orderInTheme;
};

const resultOf = ({position, index: {lang, library}, keywords}) => {
  const phraseId = library.listings[position].id;
  return {
    phraseId,
    matchedLang: lang,
    romanization: lang === 'ja' ? library.romanizations[position] : undefined,
    keyword: keywords.length
      ? keywordLine(keywords, library.sentenceOf(phraseId, lang))
      : undefined,
  };
};

/**
 * The phrases that the query may mean, the likeliest first. Each names the
 * language that matched best, and any `keyword` that its sentence lacks.
 */
export const searchPhrases = (indexes, typed, baseLang) => {
  if (typed.trim().length > LONGEST_QUERY) {
    return [];
  }
  const matches = new Map();
  for (const reading of readQuery(indexes, typed)) {
    const {index} = reading;
    const isBase = index.lang === baseLang;
    scorePhrases(reading).forEach(({score, keywords}, position) => {
      const match = matches.get(position) ?? {position, rank: 0, fit: 0};
      match.rank = Math.max(match.rank, isBase ? score * BASE_BOOST : score);
      const fit = isBase ? score + BASE_LEAD : score;
      if (fit > match.fit) {
        Object.assign(match, {fit, keywords, index});
      }
      matches.set(position, match);
    });
  }
  const ranked = [...matches.values()].sort(
    (a, b) =>
      b.rank - a.rank || placeOf(a) - placeOf(b) || a.position - b.position,
  );
  return ranked
    .filter(match => match.rank >= ranked[0].rank * CUT_OFF)
    .map(resultOf);
};
