import {memo} from 'react';
import {linkPath, tiePath, underlinePath} from '../../../alignment/paths';
import {usePalette} from '../../../hooks/usePalette';
import {Path} from '../../../components/shapes';

const DOTTED_WEIGHT = 0.62;
const CASING = 3.4;

/** One concept's dotted links, or else its solid links, ties and underlines. */
const Strand = ({layout, conceptId, colour, isDotted, isStill}) => {
  const palette = usePalette();
  const {stroke} = layout.type;
  const own = shapes => shapes.filter(shape => shape.conceptId === conceptId);
  const links = own(layout.links).filter(link => link.dotted === isDotted);
  const paths = links.map(linkPath);
  const line = {stroke: colour, strokeLinecap: 'round', fill: 'none'};
  const threads = links.map(({upperLang, lowerLang}, index) => (
    <Path
      key={index}
      testID={
        isStill ? undefined : `thread-${conceptId}-${upperLang}-${lowerLang}`
      }
      d={paths[index]}
      strokeWidth={isDotted ? stroke * DOTTED_WEIGHT : stroke}
      strokeDasharray={isDotted ? `0.1 ${stroke * 1.7}` : undefined}
      {...line}
    />
  ));
  if (isDotted) {
    return threads;
  }

  const ties = own(layout.ties);
  return (
    <>
      {/* A casing in the card's colour lifts a thread over those that it cuts. */}
      <Path
        d={paths.join('')}
        stroke={palette.card}
        strokeWidth={stroke + CASING}
        fill="none"
      />
      {threads}
      {ties.length > 0 && (
        <Path
          d={ties.map(tiePath).join('')}
          strokeWidth={stroke / 2}
          {...line}
        />
      )}
      <Path
        d={own(layout.underlines).map(underlinePath).join('')}
        fill={colour}
      />
    </>
  );
};

export default memo(Strand);
