import {FALLBACK_LANGUAGE, LANGUAGE_CODES} from '../../src/config/languages.js';
import {isFreeTier} from '../../src/config/limits.js';
import {bundlePhrase} from './bundlePhrase.mjs';
import {compilePhrase} from './compilePhrase.mjs';
import {compileTranslation} from './compileTranslation.mjs';
import {attempt, refuse} from './ContentError.mjs';
import {checkGlyphs} from './fonts.mjs';
import {readSource, readStrings, textFields} from './readSource.mjs';

const THEMES_FILE = 'content/themes.yaml';

export const TRANSLATED = LANGUAGE_CODES.filter(
  lang => lang !== FALLBACK_LANGUAGE,
);

const themeNames = entry => {
  const names = textFields(entry, LANGUAGE_CODES);
  for (const lang of LANGUAGE_CODES) {
    checkGlyphs(names[lang] || refuse(`${lang}: the name is missing`));
  }
  return names;
};

const entriesOf = (root, file, problems) =>
  attempt(problems, file, () => readSource(root, file)) ?? new Map();

const eachEntry = (root, file, problems, step) =>
  [...entriesOf(root, file, problems)]
    .map(([id, entry], index) => {
      const place = `${file}: ${id}`;
      return attempt(problems, place, () => step(id, entry, place, index));
    })
    .filter(Boolean);

const compileThemes = (root, problems) => {
  const themeOfPhrase = new Map();
  const sourcesOf = themeId =>
    eachEntry(
      root,
      `content/phrases/${themeId}.yaml`,
      problems,
      (id, entry, place, index) => {
        if (themeOfPhrase.has(id)) {
          refuse(
            `the id is repeated; the theme ${themeOfPhrase.get(id)} has it`,
          );
        }
        themeOfPhrase.set(id, themeId);
        const phrase = compilePhrase(id, entry, place, problems);
        const freeTier = isFreeTier(index);
        return (
          phrase && {id, themeId, orderInTheme: index, freeTier, ...phrase}
        );
      },
    );
  return eachEntry(root, THEMES_FILE, problems, (id, entry, _place, order) => {
    const sources = sourcesOf(id);
    return {
      id,
      order,
      names: themeNames(entry),
      sources,
      phrases: sources.map(bundlePhrase),
    };
  });
};

/** Every phrase's translation into one interface language, by phrase id. */
const compileLanguage = (root, code, themes, problems) => {
  const folder = `content/translations/${code}`;
  const glossaryFile = `${folder}/glossary.yaml`;
  const language = {
    code,
    strings: readStrings(root, code),
    glossary: entriesOf(root, glossaryFile, problems),
    used: new Set(),
  };
  const knownProblems = problems.length;
  const translations = themes.flatMap(({id: themeId, sources}) => {
    const file = `${folder}/${themeId}.yaml`;
    const entries = entriesOf(root, file, problems);
    for (const id of entries.keys()) {
      if (!sources.some(phrase => phrase.id === id)) {
        problems.push(`${file}: ${id}: the theme has no phrase with this id`);
      }
    }
    return sources.map(phrase => {
      const place = `${file}: ${phrase.id}`;
      const entry = () =>
        entries.get(phrase.id) ?? refuse('the translation is missing');
      return [
        phrase.id,
        attempt(problems, place, () =>
          compileTranslation(phrase, entry(), language, place, problems),
        ),
      ];
    });
  });
  // A phrase that failed may have been an entry's only user.
  if (problems.length === knownProblems) {
    for (const gloss of language.glossary.keys()) {
      if (!language.used.has(gloss)) {
        problems.push(`${glossaryFile}: ${gloss}: no word has this gloss`);
      }
    }
  }
  return new Map(translations);
};

/**
 * Compiles the phrases under `content/`, and their translations into `langs`.
 * A fault does not stop the run, so `problems` lists them all, each with its
 * file, phrase and language. Translations wait until the English is sound.
 */
export const compileSources = (root, langs = TRANSLATED) => {
  const problems = [];
  const themes = compileThemes(root, problems);
  const translations = Object.fromEntries(
    (problems.length ? [] : langs).map(lang => [
      lang,
      compileLanguage(root, lang, themes, problems),
    ]),
  );
  return {
    themes,
    phrases: themes.flatMap(theme => theme.phrases),
    translations,
    problems,
  };
};
