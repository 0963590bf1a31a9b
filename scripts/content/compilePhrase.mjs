import {LANGUAGE_CODES} from '../../src/config/languages.js';
import {quotesWord} from '../../src/utils/quotesWord.js';
import {checkExplanation} from './checkExplanation.mjs';
import {compileRendering} from './compileRendering.mjs';
import {attempt, refuse} from './ContentError.mjs';
import {glossRow} from './glossRow.mjs';
import {parseConcepts, withRowRoles} from './parseConcepts.mjs';
import {findPatterns} from './patterns/findPatterns.mjs';
import {textFields} from './readSource.mjs';

const REGISTERS = ['polite', 'casual'];
const FIELDS = [
  'register',
  'concepts',
  'labels',
  'keywords',
  'traps',
  ...LANGUAGE_CODES.flatMap(lang =>
    ['', '.roles', '.except', '.note'].map(field => lang + field),
  ),
];

const checkConceptsAreShared = (concepts, rows) => {
  for (const {id} of concepts) {
    const saying = Object.values(rows).filter(row => !row.rendering.gaps?.[id]);
    if (saying.length < 2) {
      refuse(`the concept "${id}" needs a word in at least two languages`);
    }
  }
};

/** A false friend is written `lang:word`, and its explanation quotes it. */
const parseTraps = (list, rows) =>
  list?.split(' ').map(marked => {
    const [lang, text] = marked.replaceAll('_', ' ').split(':');
    const tokenIndex = rows[lang]?.words.findIndex(word => word.text === text);
    if (!(tokenIndex >= 0)) {
      refuse(`the trap "${marked}" should read lang:word, as the row has it`);
    }
    if (!quotesWord(rows[lang].explanation, text)) {
      refuse(`${lang}: the explanation must quote the trap «${text}»`);
    }
    return {lang, tokenIndex};
  });

export const parseKeywords = list =>
  (list || refuse('the keywords are missing')).split(/ *[,、] */);

/** One source entry, checked. Each language's fault goes to `problems`. */
export const compilePhrase = (id, entry, place, problems) => {
  if (!/^[a-z][a-z0-9]*(-[a-z0-9]+)*$/.test(id)) {
    refuse('an id is lower-case words joined by hyphens');
  }
  const fields = textFields(entry, FIELDS);
  const register = fields.register?.toLowerCase();
  if (!REGISTERS.includes(register)) {
    refuse(`the register must be ${REGISTERS.join(' or ')}`);
  }
  const concepts = parseConcepts(fields.concepts, fields.labels);
  const labelOf = conceptId => concepts.find(c => c.id === conceptId).label;
  const rows = {};

  for (const lang of LANGUAGE_CODES) {
    attempt(problems, `${place}: ${lang}`, () => {
      const source = fields[lang] || refuse('the language is missing');
      const row = compileRendering(lang, source, concepts);
      const explanation = fields[`${lang}.note`];
      checkExplanation(explanation, row.rendering.fullText, 'original');
      const roles = withRowRoles(concepts, fields[`${lang}.roles`]);
      const except = fields[`${lang}.except`];
      rows[lang] = {
        ...row,
        explanation,
        patterns: findPatterns(lang, {...row, roles}, concepts, except),
        glosses: glossRow(lang, row, labelOf, gloss => gloss),
      };
    });
  }
  if (Object.keys(rows).length < LANGUAGE_CODES.length) {
    return undefined;
  }
  checkConceptsAreShared(concepts, rows);
  return {
    id,
    register,
    concepts,
    rows,
    traps: parseTraps(fields.traps, rows),
    keywords: parseKeywords(fields.keywords),
  };
};
