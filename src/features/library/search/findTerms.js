import {hasKanji} from './japaneseSound.js';
import {areForms, sharedLength} from './wordForms.js';

// Each finder lists [postings, closeness] for the terms that a word may mean.
export const CLOSENESS = {same: 1, form: 0.6, typo: 0.5, start: 0.45};

const SHORTEST_START = 3;
const SHORTEST_TYPO = 5;
const WRONG_LETTER_FROM = 7;
const TWO_TYPOS_FROM = 9;

/** The word itself, the words that it starts, and its other forms. */
export const findWord = ({lang, terms}, word) => {
  const isWritten = hasKanji(word);
  if (word.length < SHORTEST_START && !isWritten) {
    return findExactly({terms}, word);
  }
  const found = [];
  const root = isWritten
    ? word.replace(/[ぁ-ゖ]+$/, '')
    : word.slice(0, SHORTEST_START);
  for (const [term, postings] of terms.atPrefix(root)) {
    if (term === word) {
      found.push([postings, CLOSENESS.same]);
    } else if (
      isWritten
        ? /^[ぁ-ゖ]*$/.test(term.slice(root.length))
        : areForms(word, term, lang)
    ) {
      // Of two forms, the one that has all that was typed is the likelier.
      const share = sharedLength(word, term) / word.length;
      found.push([postings, CLOSENESS.form * share]);
    } else if (term.startsWith(word)) {
      found.push([postings, CLOSENESS.start]);
    }
  }
  return found;
};

export const findExactly = ({terms}, word) =>
  terms.has(word) ? [[terms.get(word), CLOSENESS.same]] : [];

const swapsOf = word =>
  Array.from(
    word.slice(1),
    (next, at) => word.slice(0, at) + next + word[at] + word.slice(at + 2),
  );

// A short word with a letter changed is more often another word, so there
// only a dropped or a doubled letter counts.
const isTypoOf = (word, term) =>
  word.length >= WRONG_LETTER_FROM ||
  term.length > word.length ||
  word.replace(/(.)\1/, '$1') === term;

/** The words that a slip of the finger would turn into this one. */
export const findMistyped = ({terms}, word) => {
  if (word.length < SHORTEST_TYPO || hasKanji(word)) {
    return [];
  }
  const mostEdits = word.length < TWO_TYPOS_FROM ? 1 : 2;
  const edited = [...terms.fuzzyGet(word, mostEdits).keys()].filter(term =>
    isTypoOf(word, term),
  );
  return [...edited, ...swapsOf(word).filter(swap => terms.has(swap))].map(
    term => [terms.get(term), CLOSENESS.typo],
  );
};
