// A chunk of its own on the web. Node runs the other files as they are.
import SEARCH_DATA from '../../../data/searchData.json';
import {indexLanguages} from './indexLanguages.js';

export {searchPhrases} from './searchPhrases.js';

export const buildIndexes = (langs, listings, sentenceOf) =>
  indexLanguages(langs, {...SEARCH_DATA, listings, sentenceOf});
