import fc from 'fast-check';
import {LANGUAGE_CODES} from '../../src/config/languages';
import {LISTINGS, listingOf} from '../../src/data/catalogue';
import {translatePhrase} from '../../src/data/translatePhrase';
import {buildScene} from '../../src/lessons/buildScene';
import {createTranslator} from '../../src/strings/translator';

/** A shipped phrase as the app has it, without the wait for its pack. */
export const loadPhrase = (phraseId, uiLang = 'en') => {
  const {theme, orderInTheme} = listingOf(phraseId);
  const read = folder =>
    require(`../../src/data/${folder}/${theme.id}.json`)[orderInTheme];
  return translatePhrase(
    read('phrases'),
    uiLang === 'en' ? undefined : read(`translations/${uiLang}`),
  );
};

export const sceneOf = (phraseId, langs, uiLang = 'en') =>
  buildScene(loadPhrase(phraseId, uiLang), langs, createTranslator(uiLang));

export const PAIRS = LANGUAGE_CODES.flatMap(upper =>
  LANGUAGE_CODES.filter(lower => lower !== upper).map(lower => [upper, lower]),
);

export const anyPhraseId = fc.constantFrom(...LISTINGS.map(({id}) => id));
export const anyStack = fc.shuffledSubarray(LANGUAGE_CODES, {minLength: 1});
export const anyLanguage = fc.constantFrom(...LANGUAGE_CODES);
