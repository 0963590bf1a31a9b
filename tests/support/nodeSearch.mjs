// Search under plain Node, which cannot import JSON as the app's readers do.
import {readFileSync} from 'node:fs';
import {LANGUAGE_CODES} from '../../src/config/languages.js';
import {indexLanguages} from '../../src/features/library/search/indexLanguages.js';
import {searchPhrases} from '../../src/features/library/search/searchPhrases.js';

const read = name => JSON.parse(readFileSync(`src/data/${name}.json`, 'utf8'));

const listings = read('themes')
  .flatMap(theme =>
    theme.phraseIds.map((id, orderInTheme) => ({id, theme, orderInTheme})),
  )
  .map((listing, position) => ({...listing, position}));
const positions = new Map(listings.map(({id, position}) => [id, position]));
const sentences = read('sentences');

export const library = {
  ...read('searchData'),
  listings,
  sentenceOf: (id, lang) =>
    sentences[positions.get(id)][LANGUAGE_CODES.indexOf(lang)],
};

const indexes = [...indexLanguages(LANGUAGE_CODES, library)].filter(Boolean);

export const search = (query, base) => searchPhrases(indexes, query, base);
