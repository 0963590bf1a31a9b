import {memo} from 'react';
import {Path} from 'react-native-svg';
import {linkPath, tiePath, underlinePath} from '../../../alignment/paths';
import {FadingGroup} from './fading';

// A moved row leaves most links as they were.
const Link = memo(Path);

/** All that is drawn in one concept's colour: links, ties and underlines. */
const Strand = ({layout, conceptId, colour}) => {
  const {stroke} = layout.type;
  const own = shapes => shapes.filter(shape => shape.conceptId === conceptId);
  const ties = own(layout.ties);
  const line = {stroke: colour, strokeLinecap: 'round', fill: 'none'};
  return (
    <FadingGroup subject={{conceptIds: [conceptId]}}>
      {own(layout.links).map((link, band) => (
        <Link
          // iOS never clears a path's dashes, so a solid link is a new path.
          key={`${band}-${link.dotted}`}
          testID={`thread-${conceptId}-${link.upperLang}-${link.lowerLang}`}
          d={linkPath(link)}
          strokeWidth={stroke}
          strokeDasharray={link.dotted ? `0.1 ${stroke * 2.1}` : undefined}
          {...line}
        />
      ))}
      {ties.length > 0 && (
        <Path
          testID={`ties-${conceptId}`}
          d={ties.map(tiePath).join('')}
          strokeWidth={stroke / 2}
          {...line}
        />
      )}
      <Path
        testID={`underlines-${conceptId}`}
        d={own(layout.underlines).map(underlinePath).join('')}
        fill={colour}
      />
    </FadingGroup>
  );
};

export default Strand;
