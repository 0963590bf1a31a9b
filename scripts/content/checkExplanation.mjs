import {refuse} from './ContentError.mjs';
import {checkGlyphs} from './fonts.mjs';

const MAX_LENGTH = {original: 160, translation: 220};
const LETTER = /\p{Script=Latin}/u;

const comparable = text =>
  text.replace(/[İIı]/g, 'i').toLowerCase().replaceAll('\u00a0', ' ');

/** A hyphen at a quote's edge says that the word goes on there. */
const rowHolds = (fullText, quote) => {
  const core = comparable(quote.replace(/^-|-$/g, ''));
  const needsBreak = edge => LETTER.test(edge);
  const pattern = [
    needsBreak(quote[0]) ? `(?<!${LETTER.source})` : '',
    core.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'),
    needsBreak(quote.at(-1)) ? `(?!${LETTER.source})` : '',
  ].join('');
  return new RegExp(pattern, 'u').test(comparable(fullText));
};

export const checkExplanation = (text, fullText, kind) => {
  if (!text) {
    refuse('the explanation is missing');
  }
  if (text.length > MAX_LENGTH[kind]) {
    refuse(
      `the explanation has ${text.length} characters; the limit is ${MAX_LENGTH[kind]}`,
    );
  }
  for (const [, quote] of text.matchAll(/«([^»]+)»/g)) {
    if (!rowHolds(fullText, quote)) {
      refuse(
        `«${quote}» is not in the row "${fullText}"; mark part of a word with a hyphen, and put other words in "quotes"`,
      );
    }
  }
  checkGlyphs(text);
};

// Guillemets are taken: they quote the row.
const QUOTES = {de: '„$1“', ja: '「$1」'};

/** Sets the straight quotes of a source as the reader's language prints them. */
export const withQuotes = (text, lang) =>
  text.replace(/"([^"]*)"/g, QUOTES[lang] ?? '“$1”');
