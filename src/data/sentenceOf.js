import {LANGUAGE_CODES} from '../config/languages';
import {listingOf} from './catalogue';
import SENTENCES from './sentences.json';

/** A sentence for a list, which should not cost the reading of its theme. */
export const sentenceOf = (phraseId, lang) =>
  SENTENCES[listingOf(phraseId).position][LANGUAGE_CODES.indexOf(lang)];
