// SVG path data for the shapes that the layout places.

const MAX_TIE_RISE = 15;
const MARK_RADIUS = 4;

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

export const underlinePath = ({left, top, width, height}) =>
  `M${point(left, top)}h${rounded(width)}v${rounded(height)}h${-rounded(width)}z`;

/** A tab with round shoulders, standing on an underline. */
export const markPath = ({left, width, markTop, markHeight, isTopMark}) => {
  const r = isTopMark ? rounded(Math.min(MARK_RADIUS, width / 2)) : 0;
  const foot = markTop + markHeight;
  return `M${point(left, foot)}V${rounded(markTop + r)}q0 ${-r} ${r} ${-r}H${rounded(left + width - r)}q${r} 0 ${r} ${r}V${rounded(foot)}z`;
};
