import SearchableMap from 'minisearch/SearchableMap';
import {unpackRecord} from '../../../data/searchRecord.js';
import {foldText, withoutSpaces} from '../../../utils/foldText.js';
import {soundOf, withTypedParticles} from './japaneseSound.js';
import {splitWords} from './splitWords.js';

// How well a word speaks for a phrase, by where it stands.
const WEIGHTS = {
  sentence: 1,
  labels: 1,
  keywords: 0.9,
  theme: 0.8,
  glosses: 0.55,
};
// Keywords are written with the likeliest first.
const STEP_DOWN = 0.015;
// One word of a keyword such as "room service".
const PART_OF_KEYWORD = 0.8;
// A word of the phrase that also names its theme.
const ON_THEME = 0.1;

const JOINED_WORD = /[^\s'-]+['-]\S+/g;
const UMLAUTS_SPELLED_OUT = {ä: 'ae', ö: 'oe', ü: 'ue'};

const spellingsOf = (text, lang) =>
  lang === 'de' && /[äöü]/i.test(text)
    ? [text, text.toLowerCase().replace(/[äöü]/g, u => UMLAUTS_SPELLED_OUT[u])]
    : [text];

const sentenceSpellings = ({id, position}, lang, library) => {
  if (lang !== 'ja') {
    return spellingsOf(library.sentenceOf(id, lang), lang);
  }
  const spoken = foldText(library.romanizations[position]);
  const written = library.japaneseWords[position];
  return [...new Set([written, spoken, withTypedParticles(spoken)])];
};

const remembering = compute => {
  const known = new Map();
  return key => known.get(key) ?? known.set(key, compute(key)).get(key);
};

// Most words recur, and cutting, folding and placing them is most of the work.
const createTermReader = ({lang, terms}) => {
  const termOf = lang === 'ja' ? remembering(soundOf) : word => word;
  return {
    termOf,
    postingsOf: remembering(term => terms.fetch(term, () => [])),
    keywordTerms: remembering(keyword =>
      spellingsOf(keyword, lang)
        .map(splitWords)
        .map(words => ({
          whole: termOf(words.join('')),
          parts: words.length > 1 ? words.map(termOf) : [],
        })),
    ),
  };
};

const indexPhrase = ({lang, library, sentences}, listing, reader) => {
  const {termOf, postingsOf, keywordTerms} = reader;
  const {position} = listing;
  const postingOf = term => {
    const postings = postingsOf(term);
    if (postings[postings.length - 1]?.position !== position) {
      postings.push({position, weight: 0, keyword: undefined});
    }
    return postings[postings.length - 1];
  };
  const post = (term, weight, keyword) => {
    const posting = postingOf(term);
    if (weight > posting.weight) {
      posting.weight = weight;
      posting.keyword = keyword;
    }
  };
  const postKeyword = (keyword, weight) =>
    keywordTerms(keyword).forEach(({whole, parts}) => {
      post(whole, weight, keyword);
      parts.forEach(part => post(part, weight * PART_OF_KEYWORD, keyword));
    });

  for (const text of sentenceSpellings(listing, lang, library)) {
    const folded = foldText(text);
    const words = splitWords(text).map(termOf);
    // These are found both cut and whole: "eau" and "leau", "fi" and "wifi".
    const whole = (text.match(JOINED_WORD) ?? []).map(word =>
      termOf(withoutSpaces(foldText(word))),
    );
    [...words, ...whole].forEach(term => post(term, WEIGHTS.sentence));
    sentences.push({
      position,
      spaced: ` ${words.join(' ')} `,
      unspaced: termOf(withoutSpaces(folded)),
    });
  }
  const record = unpackRecord(library.records[lang][position]);
  for (const [kind, list] of Object.entries(record)) {
    const step = kind === 'keywords' ? STEP_DOWN : 0;
    list.forEach((keyword, rank) =>
      postKeyword(keyword, WEIGHTS[kind] - step * Math.min(rank, 8)),
    );
  }
  const themeName = listing.theme.names[lang];
  const own = postingOf(keywordTerms(themeName)[0].whole);
  if (own.weight) {
    own.weight += ON_THEME;
  }
  postKeyword(themeName, WEIGHTS.theme);
};

/**
 * Indexes one phrase at each step, so that the caller can pause between any
 * two, and yields each language's index when it is whole. An index maps its
 * `terms` to postings, and lists every spelling of its `sentences`.
 */
export function* indexLanguages(langs, library) {
  for (const lang of langs) {
    const index = {lang, library, terms: new SearchableMap(), sentences: []};
    const reader = createTermReader(index);
    for (const listing of library.listings) {
      indexPhrase(index, listing, reader);
      yield;
    }
    yield index;
  }
}
