// Stacked lines are thinner, so that a hair of the card shows between them.
const STACKED_WEIGHT = 0.72;

const fusedUnderlines = (conceptIds, left, width) =>
  conceptIds.map((conceptId, level) => ({conceptId, left, width, level}));

const pieceUnderlines = (pieces, wordLeft, size) => {
  let left = wordLeft;
  return pieces
    .map(({conceptId, width}) => {
      const piece = {conceptId, left, width: width * size, level: 0};
      left += piece.width;
      return piece;
    })
    .filter(piece => piece.conceptId);
};

/**
 * The stretch of a word that each concept owns. Pieces sit side by side; a
 * fused word stacks its concepts under the whole word, one on each level.
 */
export const underlinesOf = (row, type) =>
  row.items
    .filter(item => item.token)
    .flatMap(({token, tokenIndex, x}) => {
      const width = token.width * type.size;
      const left = x - width / 2;
      const levels = token.pieces ? 1 : token.conceptIds.length;
      const stretches = token.pieces
        ? pieceUnderlines(token.pieces, left, type.size)
        : fusedUnderlines(token.conceptIds, left, width);
      // A stack grows no deeper than two lines, to stay clear of the glosses.
      const pitch = type.stroke * Math.min(1, 2.2 / levels);
      const markHeight = (row.underline - row.top - 1) / levels;
      return stretches.map(({level, ...stretch}) => ({
        ...stretch,
        lang: row.lang,
        tokenIndex,
        // The highlighter stacks too, since overlaid colours would turn grey.
        markTop: row.top + 1 + level * markHeight,
        markHeight,
        isTopMark: level === 0,
        top: row.underline - type.stroke / 2 + level * pitch,
        height: levels > 1 ? pitch * STACKED_WEIGHT : pitch,
      }));
    });
