import {GLOSS_LABELS} from '../../src/config/glossLabels.js';
import {checkFit} from './checkFit.mjs';
import {refuse} from './ContentError.mjs';
import {checkGlyphs, smallWidth, wordWidth} from './fonts.mjs';
import {parseRow} from './parseRow.mjs';

const GAP_CAUSES = ['context', 'none', 'recast'];
const ROMANIZATION = /^[a-zāīūēō]+([ '-][a-zāīūēō]+)*$/;

const checkWord = (lang, {text, gloss, romanization}) => {
  if (lang !== 'ja' && romanization) {
    refuse(`"${text}" has a romanization, which only Japanese takes`);
  }
  if (lang === 'ja' && !romanization) {
    refuse(`"${text}" has no romanization`);
  }
  if (romanization && !ROMANIZATION.test(romanization)) {
    refuse(`the romanization "${romanization}" is not lower-case Hepburn`);
  }
  const label = gloss
    .match(/[A-Z]{3,}/g)
    ?.find(each => !GLOSS_LABELS.includes(each) && !text.includes(each));
  if (label) {
    refuse(`the gloss label ${label} is not one of ${GLOSS_LABELS.join(', ')}`);
  }
  checkGlyphs(text + gloss);
};

const checkConcepts = (conceptIds, words, gaps) => {
  const placed = words.flatMap(word => word.conceptIds);
  const unsaid = gaps.map(([id]) => id);
  const unknown = [...placed, ...unsaid].find(id => !conceptIds.includes(id));
  if (unknown !== undefined) {
    refuse(`unknown concept "${unknown}"`);
  }
  for (const id of conceptIds) {
    if (placed.includes(id) === unsaid.includes(id)) {
      refuse(
        placed.includes(id)
          ? `the concept "${id}" is both placed and declared a gap`
          : `the concept "${id}" is neither placed nor declared a gap`,
      );
    }
  }
  for (const [id, cause] of gaps) {
    if (!GAP_CAUSES.includes(cause)) {
      refuse(`the gap "${id}" needs a cause: ${GAP_CAUSES.join(', ')}`);
    }
  }
};

const headsOf = (conceptIds, words) =>
  conceptIds
    .filter(id => words.filter(word => word.conceptIds.includes(id)).length > 1)
    .map(id => {
      const starred = words.filter(word => word.headOf.includes(id));
      if (starred.length !== 1) {
        refuse(`"${id}" is on several words, so star exactly one: ${id}*`);
      }
      return [id, words.indexOf(starred[0])];
    });

// Measured as prefixes, so that kerning between pieces is counted.
const measurePieces = pieces => {
  let prefix = '';
  return pieces.map(piece => {
    const start = wordWidth(prefix);
    prefix += piece.text;
    return {...piece, width: Number((wordWidth(prefix) - start).toFixed(2))};
  });
};

const toToken = ({headOf: _headOf, pieces, ...word}) => ({
  ...word,
  pieces: pieces && measurePieces(pieces),
  width: wordWidth(word.text),
  beforeWidth: word.before && wordWidth(word.before),
  afterWidth: word.after && wordWidth(word.after),
  glossWidth: smallWidth(word.gloss),
  romanizationWidth: word.romanization && smallWidth(word.romanization),
});

const objectOrNothing = entries =>
  entries.length ? Object.fromEntries(entries) : undefined;

export const compileRendering = (lang, source, conceptIds) => {
  const {words, fullText, gaps} = parseRow(lang, source);
  if (!words.length) {
    refuse('the row has no words');
  }
  words.forEach(word => checkWord(lang, word));
  checkConcepts(conceptIds, words, gaps);
  const tokens = words.map(toToken);
  checkFit(
    {lang, tokens},
    gaps.map(([id]) => id),
  );
  return {
    fullText,
    tokens,
    heads: objectOrNothing(headsOf(conceptIds, words)),
    gaps: objectOrNothing(gaps),
  };
};
