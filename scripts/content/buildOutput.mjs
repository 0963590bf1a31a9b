import {readFileSync} from 'node:fs';
import path from 'node:path';
import {LANGUAGE_CODES, LANGUAGES} from '../../src/config/languages.js';
import {foldRomanization, foldText} from '../../src/utils/foldText.js';
import {attempt} from './ContentError.mjs';
import {checkGlyphs, subsetFonts} from './fonts.mjs';

const UMLAUTS_SPELLED_OUT = {ä: 'ae', ö: 'oe', ü: 'ue'};

// One record on each line keeps both the files and their diffs small.
const jsonLines = records =>
  `[\n${records.map(record => JSON.stringify(record)).join(',\n')}\n]\n`;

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

const sentencesOf = phrase =>
  inEachLanguage(phrase, (_lang, row) => row.fullText);

const searchEntry = phrase => [
  ...inEachLanguage(phrase, searchableText).map(text => ` ${text} `),
  foldRomanization(
    phrase.renderings.ja.tokens.map(token => token.romanization).join(''),
  ),
];

const interfaceText = (root, problems) =>
  LANGUAGE_CODES.flatMap(lang => {
    const file = `src/data/strings/${lang}.json`;
    const strings = JSON.parse(readFileSync(path.join(root, file), 'utf8'));
    return Object.entries(strings).map(([key, text]) => {
      attempt(problems, `${file}: ${key}`, () => checkGlyphs(text));
      return text;
    });
  });

/** Every generated file, by its path from the project's root. */
export const buildOutput = async (root, {themes, phrases, problems}) => {
  const data = {
    'src/data/themes.json': jsonLines(
      themes.map(({phrases: own, ...theme}) => ({
        ...theme,
        phraseIds: own.map(phrase => phrase.id),
      })),
    ),
    // Both follow the order of the phrases, and within one of the languages.
    'src/data/sentences.json': jsonLines(phrases.map(sentencesOf)),
    'src/data/searchIndex.json': jsonLines(phrases.map(searchEntry)),
    ...Object.fromEntries(
      themes.map(theme => [
        `src/data/phrases/${theme.id}.json`,
        jsonLines(theme.phrases),
      ]),
    ),
  };
  const fonts = await subsetFonts(
    [
      ...Object.values(data),
      ...interfaceText(root, problems),
      ...LANGUAGES.map(language => language.nativeName),
    ].join(''),
  );
  return new Map([
    ...Object.entries(data).map(([file, text]) => [file, Buffer.from(text)]),
    ...Object.entries(fonts).map(([name, bytes]) => [
      `assets/fonts/${name}`,
      bytes,
    ]),
  ]);
};
