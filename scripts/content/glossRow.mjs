import {sameWords} from '../../src/utils/sameWords.js';
import {checkFit} from './checkFit.mjs';
import {checkGlyphs, smallWidth} from './fonts.mjs';
import {glossOf, partMeanings} from './meanings.mjs';

/**
 * Each word's gloss and its parts' meanings in one interface language, which
 * `ownWording` may give outright. A gloss that only repeats its word has no
 * width, and is not drawn.
 */
export const glossRow = (
  lang,
  {words, rendering},
  labelOf,
  translate,
  ownWording = () => ({}),
) => {
  const glosses = words.map(word => {
    const {
      gloss = glossOf(word, labelOf, translate),
      meanings = word.parts.length > 1
        ? partMeanings(word, labelOf, translate)
        : undefined,
    } = ownWording(word);
    checkGlyphs([gloss, ...(meanings ?? [])].join(''));
    const glossWidth = sameWords(gloss, word.text)
      ? undefined
      : smallWidth(gloss);
    return {gloss, glossWidth, meanings};
  });
  const tokens = rendering.tokens.map((token, at) => ({
    ...token,
    ...glosses[at],
  }));
  checkFit({lang, tokens}, Object.keys(rendering.gaps ?? {}));
  return glosses;
};
