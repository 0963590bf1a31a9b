import {LANGUAGE_CODES} from '../../src/config/languages.js';
import {checkExplanation} from './checkExplanation.mjs';
import {attempt, refuse} from './ContentError.mjs';
import {checkGlyphs} from './fonts.mjs';
import {textFields} from './readSource.mjs';

const addLabels = (phrase, uiLang, list = '') => {
  const labels = list.split(/ *\| */);
  if (labels.length !== phrase.concepts.length || labels.includes('')) {
    const ids = phrase.concepts.map(concept => concept.id);
    refuse(`expected one label for each of: ${ids.join(' | ')}`);
  }
  checkGlyphs(list);
  phrase.concepts.forEach((concept, index) => {
    concept.labels = {...concept.labels, [uiLang]: labels[index]};
  });
};

/** Adds one phrase's labels and explanations in an interface language. */
export const addTranslations = (phrase, uiLang, entry, place, problems) => {
  const fields = textFields(entry, ['labels', ...LANGUAGE_CODES]);
  addLabels(phrase, uiLang, fields.labels);
  for (const lang of LANGUAGE_CODES) {
    attempt(problems, `${place}: ${lang}`, () => {
      const {fullText} = phrase.renderings[lang];
      checkExplanation(fields[lang], fullText, 'translation');
      phrase.notes[lang].explanations[uiLang] = fields[lang];
    });
  }
};
