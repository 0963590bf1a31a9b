import {LANGUAGE_CODES} from '../../src/config/languages.js';
import {conceptName} from './meanings.mjs';

const TRAITS = {
  tagged: token =>
    token.conceptIds.map(conceptName).sort().join('+') || '(none)',
  romanized: token => token.romanization,
};

/**
 * Words that two phrases tag or romanize differently. Many differences are
 * right, so this is a list to read: swapped concepts pass every other check.
 */
export const findInconsistencies = phrases =>
  LANGUAGE_CODES.flatMap(lang =>
    Object.entries(TRAITS).flatMap(([trait, valueOf]) => {
      const usesByWord = new Map();
      for (const phrase of phrases) {
        for (const token of phrase.renderings[lang].tokens) {
          const word = token.lowered ?? token.text;
          const uses = usesByWord.get(word) ?? new Map();
          const value = valueOf(token);
          uses.set(value, [...(uses.get(value) ?? []), phrase.id]);
          usesByWord.set(word, uses);
        }
      }
      return [...usesByWord]
        .filter(([, uses]) => uses.size > 1)
        .map(([word, uses]) => ({lang, word, trait, uses: [...uses]}));
    }),
  );
