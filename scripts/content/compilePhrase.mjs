import {LANGUAGE_CODES} from '../../src/config/languages.js';
import {MAX_CONCEPTS} from '../../src/config/limits.js';
import {checkExplanation} from './checkExplanation.mjs';
import {compileRendering} from './compileRendering.mjs';
import {attempt, refuse} from './ContentError.mjs';
import {conceptLabel} from './parseRow.mjs';
import {textFields} from './readSource.mjs';

const REGISTERS = ['polite', 'casual'];
const FIELDS = [
  'register',
  'concepts',
  ...LANGUAGE_CODES.flatMap(lang => [lang, `${lang}.note`]),
];

const parseConcepts = (list = refuse('the concepts are missing')) => {
  const concepts = list.split(' ').map((marked, order) => {
    const [, id, verbMark] =
      marked.match(/^([A-Za-z][\w'-]*)(:v)?$/) ??
      refuse(`"${marked}" is not a concept name`);
    return {id, label: conceptLabel(id), order, isVerb: verbMark && true};
  });
  if (new Set(concepts.map(concept => concept.id)).size < concepts.length) {
    refuse('a concept is repeated; number the second one, as in I2');
  }
  if (concepts.length > MAX_CONCEPTS) {
    refuse(`${concepts.length} concepts; the limit is ${MAX_CONCEPTS}`);
  }
  return concepts;
};

const checkConceptsAreShared = ({concepts, renderings}) => {
  for (const {id} of concepts) {
    if (Object.values(renderings).filter(row => !row.gaps?.[id]).length < 2) {
      refuse(`the concept "${id}" needs a word in at least two languages`);
    }
  }
};

/** One source entry as a Phrase. Each language's fault goes to `problems`. */
export const compilePhrase = (id, entry, place, problems) => {
  if (!/^[a-z][a-z0-9]*(-[a-z0-9]+)*$/.test(id)) {
    refuse('an id is lower-case words joined by hyphens');
  }
  const fields = textFields(entry, FIELDS);
  const register = fields.register?.toLowerCase();
  if (!REGISTERS.includes(register)) {
    refuse(`the register must be ${REGISTERS.join(' or ')}`);
  }
  const concepts = parseConcepts(fields.concepts);
  const conceptIds = concepts.map(concept => concept.id);
  const phrase = {id, register, concepts, renderings: {}, notes: {}};

  for (const lang of LANGUAGE_CODES) {
    attempt(problems, `${place}: ${lang}`, () => {
      const source = fields[lang] || refuse('the language is missing');
      const rendering = compileRendering(lang, source, conceptIds);
      phrase.renderings[lang] = rendering;
      const explanation = fields[`${lang}.note`];
      phrase.notes[lang] = {
        literal: rendering.tokens.map(token => token.gloss).join(' '),
        explanations: {en: explanation},
      };
      checkExplanation(explanation, rendering.fullText, 'original');
    });
  }
  if (Object.keys(phrase.renderings).length < LANGUAGE_CODES.length) {
    return undefined;
  }
  checkConceptsAreShared(phrase);
  return phrase;
};
