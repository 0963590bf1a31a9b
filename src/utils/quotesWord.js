import {scriptRuns} from './scriptRuns.js';

const SHORTEST_STEM = 3;

const folded = text => text.replace(/[İIı]/g, 'i').toLowerCase();

const spacedWords = text => ` ${text.replace(/[\s,.?!¿¡'-]+/g, ' ').trim()} `;

const holds = (quote, word) => {
  const piece = quote.replace(/^-|-$/g, '');
  const [{isJapanese}] = scriptRuns(word);
  // A hyphen at a quote's edge marks a piece of a longer word.
  if (piece !== quote) {
    const isTelling = isJapanese || piece.length >= SHORTEST_STEM;
    return (
      piece !== word &&
      (isTelling
        ? word.includes(piece)
        : quote[0] === '-' && word.endsWith(piece))
    );
  }
  // A lone kana could be a syllable of any word, so it must be quoted alone.
  return isJapanese && !/^[ぁ-ん]$/.test(word)
    ? quote.includes(word)
    : spacedWords(quote).includes(spacedWords(word));
};

/** Whether an explanation has this word of its row between «guillemets». */
export const quotesWord = (explanation, word) =>
  (explanation.match(/«[^»]+»/g) ?? []).some(quote =>
    holds(folded(quote.slice(1, -1)), folded(word)),
  );
