import {refuse} from './ContentError.mjs';
import {checkGlyphs, smallWidth, wordWidth} from './fonts.mjs';
import {checkMeanings} from './meanings.mjs';
import {parseRow} from './parseRow.mjs';

const GAP_CAUSES = ['context', 'none', 'recast'];
const ROMANIZATION = /^[a-zāīūēō]+([ '-][a-zāīūēō]+)*$/;

const checkWord = (lang, {text, romanization}) => {
  if (lang !== 'ja' && romanization) {
    refuse(`"${text}" has a romanization, which only Japanese takes`);
  }
  if (lang === 'ja' && !romanization) {
    refuse(`"${text}" has no romanization`);
  }
  if (romanization && !ROMANIZATION.test(romanization)) {
    refuse(`the romanization "${romanization}" is not lower-case Hepburn`);
  }
  checkGlyphs(text);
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
      const starred = words.filter(word =>
        word.parts.some(part => part.conceptId === id && part.isStarred),
      );
      if (starred.length !== 1) {
        refuse(`"${id}" is on several words, so star exactly one: ${id}*`);
      }
      return [id, words.indexOf(starred[0])];
    });

// Measured as prefixes, so that kerning between pieces is counted.
const measurePieces = parts => {
  let prefix = '';
  return parts.map(({text, conceptId}) => {
    const start = wordWidth(prefix);
    prefix += text;
    const width = Number((wordWidth(prefix) - start).toFixed(2));
    return {text, conceptId, width};
  });
};

const toToken = ({parts, gloss: _gloss, ...word}) => ({
  ...word,
  pieces: parts[0]?.text && measurePieces(parts),
  width: wordWidth(word.text),
  beforeWidth: word.before && wordWidth(word.before),
  afterWidth: word.after && wordWidth(word.after),
  romanizationWidth: word.romanization && smallWidth(word.romanization),
});

const objectOrNothing = entries =>
  entries.length ? Object.fromEntries(entries) : undefined;

/**
 * One row as a `rendering`, which no interface language changes, and the
 * `words` as written, from which each of them takes its glosses.
 */
export const compileRendering = (lang, source, concepts) => {
  const conceptIds = concepts.map(concept => concept.id);
  const {words, fullText, gaps} = parseRow(lang, source);
  if (!words.length) {
    refuse('the row has no words');
  }
  words.forEach(word => checkWord(lang, word));
  checkConcepts(conceptIds, words, gaps);
  const heads = objectOrNothing(headsOf(conceptIds, words));
  words.forEach((word, index) =>
    checkMeanings(word, concepts, id => (heads?.[id] ?? index) === index),
  );
  const tokens = words.map(toToken);
  return {
    words,
    rendering: {fullText, tokens, heads, gaps: objectOrNothing(gaps)},
  };
};
