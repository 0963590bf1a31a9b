import {checkFit} from './checkFit.mjs';
import {checkGlyphs, smallWidth} from './fonts.mjs';
import {glossOf, partMeanings} from './meanings.mjs';

/** A row's tokens with their glosses and meanings in one interface language. */
export const glossRow = (lang, {words, rendering}, labelOf, translate) => {
  const tokens = rendering.tokens.map((token, index) => {
    const word = words[index];
    const gloss = glossOf(word, labelOf, translate);
    const meanings =
      word.parts.length > 1
        ? partMeanings(word, labelOf, translate)
        : undefined;
    checkGlyphs([gloss, ...(meanings ?? [])].join(''));
    return {...token, gloss, glossWidth: smallWidth(gloss), meanings};
  });
  checkFit({lang, tokens}, Object.keys(rendering.gaps ?? {}));
  return tokens;
};
