import {readdirSync} from 'node:fs';
import path from 'node:path';
import {LANGUAGE_CODES} from '../../src/config/languages.js';
import {FREE_PHRASES_PER_THEME} from '../../src/config/limits.js';
import {addTranslations} from './addTranslations.mjs';
import {compilePhrase} from './compilePhrase.mjs';
import {attempt, refuse} from './ContentError.mjs';
import {checkGlyphs} from './fonts.mjs';
import {readSource, textFields} from './readSource.mjs';

const THEMES_FILE = 'content/themes.yaml';
const TRANSLATIONS_FOLDER = 'content/translations';

const themeNames = entry => {
  const names = textFields(entry, LANGUAGE_CODES);
  for (const lang of LANGUAGE_CODES) {
    checkGlyphs(names[lang] || refuse(`${lang}: the name is missing`));
  }
  return names;
};

/**
 * Compiles everything under `content/`. A fault does not stop the run, so
 * `problems` lists them all, each with its file, phrase and language.
 */
export const compileSources = root => {
  const problems = [];
  const eachEntry = (file, step) =>
    [...(attempt(problems, file, () => readSource(root, file)) ?? [])]
      .map(([id, entry], index) => {
        const place = `${file}: ${id}`;
        return attempt(problems, place, () => step(id, entry, place, index));
      })
      .filter(Boolean);

  const themeOfPhrase = new Map();
  const phrasesOf = themeId =>
    eachEntry(`content/phrases/${themeId}.yaml`, (id, entry, place, index) => {
      if (themeOfPhrase.has(id)) {
        refuse(`the id is repeated; the theme ${themeOfPhrase.get(id)} has it`);
      }
      themeOfPhrase.set(id, themeId);
      const phrase = compilePhrase(id, entry, place, problems);
      const freeTier = index < FREE_PHRASES_PER_THEME;
      return phrase && {id, themeId, orderInTheme: index, freeTier, ...phrase};
    });

  const themes = eachEntry(THEMES_FILE, (id, entry, _place, order) => ({
    id,
    order,
    names: themeNames(entry),
    phrases: phrasesOf(id),
  }));
  const phrases = themes.flatMap(theme => theme.phrases);

  for (const uiLang of LANGUAGE_CODES) {
    const file = `${uiLang}.yaml`;
    if (readdirSync(path.join(root, TRANSLATIONS_FOLDER)).includes(file)) {
      eachEntry(`${TRANSLATIONS_FOLDER}/${file}`, (id, entry, place) => {
        const phrase = phrases.find(each => each.id === id);
        if (phrase) {
          addTranslations(phrase, uiLang, entry, place, problems);
        } else if (!themeOfPhrase.has(id)) {
          refuse('no phrase has this id');
        }
      });
    }
  }
  return {themes, phrases, problems};
};
