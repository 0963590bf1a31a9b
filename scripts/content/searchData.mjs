import {LANGUAGE_CODES} from '../../src/config/languages.js';
import {foldRomanization, foldText} from '../../src/utils/foldText.js';

const UMLAUTS_SPELLED_OUT = {ä: 'ae', ö: 'oe', ü: 'ue'};

const searchableText = (lang, {fullText}) => {
  if (lang === 'ja') {
    return foldText(fullText).replaceAll(' ', '');
  }
  const spellings = [fullText];
  if (lang === 'de') {
    spellings.push(
      fullText
        .toLowerCase()
        .replace(/[äöü]/g, each => UMLAUTS_SPELLED_OUT[each]),
    );
  }
  return [...new Set(spellings.map(foldText))].join(' | ');
};

const inEachLanguage = ({renderings}, textOf) =>
  LANGUAGE_CODES.map(lang => textOf(lang, renderings[lang]));

export const sentencesOf = phrase =>
  inEachLanguage(phrase, (_lang, row) => row.fullText);

export const searchEntry = phrase => [
  ...inEachLanguage(phrase, searchableText).map(text => ` ${text} `),
  foldRomanization(
    phrase.renderings.ja.tokens.map(token => token.romanization).join(''),
  ),
];
