// SVG path data for the shapes that the layout places.

const MAX_TIE_RISE = 15;

const rounded = number => Math.round(number * 10) / 10;
const point = (x, y) => `${rounded(x)} ${rounded(y)}`;

/** A link curves only in the band. To reach a circle it runs on straight. */
export const linkPath = ({from, to, bandTop, bandFoot, bend}) => {
  const turn = bandTop + (bandFoot - bandTop) * bend;
  return [
    `M${point(from.x, from.y)}`,
    from.y < bandTop ? `L${point(from.x, bandTop)}` : '',
    `C${point(from.x, turn)} ${point(to.x, turn)} ${point(to.x, bandFoot)}`,
    to.y > bandFoot ? `L${point(to.x, to.y)}` : '',
  ].join('');
};

export const tiePath = ({fromX, toX, y}) => {
  const span = toX - fromX;
  const crest = y - Math.min(MAX_TIE_RISE, 7 + Math.abs(span) / 16);
  const lean = span / 8;
  return `M${point(fromX, y)}C${point(fromX + lean, crest)} ${point(toX - lean, crest)} ${point(toX, y)}`;
};

const boxPath = (left, top, width, height) =>
  `M${point(left, top)}h${rounded(width)}v${rounded(height)}h${-rounded(width)}z`;

export const underlinePath = ({left, top, width, height}) =>
  boxPath(left, top, width, height);

/** The highlighter behind the letters that an underline belongs to. */
export const markPath = ({left, wordTop, width, top}) =>
  boxPath(left, wordTop + 2, width, top - wordTop - 2);
