import {checkFit} from './checkFit.mjs';
import {checkGlyphs, smallWidth} from './fonts.mjs';
import {glossOf, partMeanings} from './meanings.mjs';

const repeats = (gloss, text) =>
  gloss.replaceAll('-', ' ').toLowerCase() ===
  text.replaceAll('-', ' ').toLowerCase();

/**
 * Each word's gloss and its parts' meanings in one interface language. A gloss
 * that only repeats its word has no width, and is not drawn. With `isBare`, the
 * row is in the reader's own language and needs no glosses at all.
 */
export const glossRow = (
  lang,
  {words, rendering},
  labelOf,
  translate,
  isBare,
) => {
  const glosses = words.map(word => {
    const gloss = isBare ? word.text : glossOf(word, labelOf, translate);
    const meanings =
      word.parts.length > 1
        ? partMeanings(word, labelOf, translate)
        : undefined;
    checkGlyphs([gloss, ...(meanings ?? [])].join(''));
    const glossWidth = repeats(gloss, word.text)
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
