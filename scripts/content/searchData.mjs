import {LANGUAGE_CODES} from '../../src/config/languages.js';
import {packRecord} from '../../src/data/searchRecord.js';
import {bareLabel} from '../../src/utils/bareLabel.js';
import {foldText} from '../../src/utils/foldText.js';
import {loadJapaneseForms} from './japaneseForms.mjs';

// Shorter glosses, and those in capitals, are grammar.
const MEANINGFUL_GLOSS = /^\p{Ll}{4,}$|^\p{Lu}\p{Ll}{3,}$/u;

export const sentencesOf = ({renderings}) =>
  LANGUAGE_CODES.map(lang => renderings[lang].fullText);

const wordingOf = ({labels, keywords, rows}) => ({
  labels: labels.map(bareLabel),
  keywords,
  glosses: rows
    .flatMap(row => row.glosses)
    .flatMap(({gloss}) => gloss.split(/[- ]/))
    .filter(word => MEANINGFUL_GLOSS.test(word)),
});

const inEnglish = ({concepts, keywords, rows}) => ({
  labels: concepts.map(concept => concept.label),
  keywords,
  rows: Object.values(rows),
});

const withJapaneseForms = ({labels, keywords}, {fullText}, forms) => ({
  labels: [...labels, ...forms.dictionaryForms(fullText)].flatMap(
    forms.withReading,
  ),
  keywords: keywords.flatMap(forms.withReading),
  // The parts of a compound keyword count for as little as a gloss does.
  glosses: keywords.flatMap(forms.dictionaryForms).flatMap(forms.withReading),
});

/** Leaves out what the sentence, or an earlier list, already holds. */
const withoutRepeats = (wording, {tokens}) => {
  const seen = new Set(tokens.map(token => foldText(token.text)));
  const isNew = text => !seen.has(foldText(text)) && seen.add(foldText(text));
  return Object.fromEntries(
    Object.entries(wording).map(([kind, list]) => [kind, list.filter(isNew)]),
  );
};

/** What search needs beyond the sentences and themes, in the phrases' order. */
export const compileSearchData = async (themes, translations) => {
  const forms = await loadJapaneseForms();
  const phrases = themes.flatMap(theme => theme.sources);
  const recordOf = (phrase, lang) => {
    const {rendering} = phrase.rows[lang];
    const wording = wordingOf(
      translations[lang]?.get(phrase.id) ?? inEnglish(phrase),
    );
    return packRecord(
      withoutRepeats(
        lang === 'ja' ? withJapaneseForms(wording, rendering, forms) : wording,
        rendering,
      ),
    );
  };
  const japanese = field =>
    phrases.map(({rows}) =>
      rows.ja.rendering.tokens.map(token => token[field]).join(' '),
    );
  const data = {
    records: Object.fromEntries(
      LANGUAGE_CODES.map(lang => [
        lang,
        phrases.map(phrase => recordOf(phrase, lang)),
      ]),
    ),
    japaneseWords: japanese('text'),
    romanizations: japanese('romanization'),
  };
  // One record on each line keeps the diffs small.
  return `${JSON.stringify(data, null, 1).replace(/^ +/gm, '')}\n`;
};
