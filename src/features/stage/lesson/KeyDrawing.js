import {usePalette} from '../../../hooks/usePalette';
import {discPath} from '../../../utils/discPath';
import {Path, Svg} from '../../../components/shapes';

// Each sign in miniature: `words` as grey bars, and strokes in two threads' colours.
const SIGNS = {
  thread: {words: 'M8 5h18M28 43h18', strokes: ['M17 13C17 25 37 23 37 35']},
  crossing: {
    words: 'M6 5h14M34 5h14M6 43h14M34 43h14',
    strokes: ['M13 13C13 25 41 23 41 35', 'M41 13C41 25 13 23 13 35'],
  },
  merge: {
    words: 'M6 5h14M34 5h14M14 38h26',
    strokes: [
      'M13 13C13 23 24 20 24 30M11 46h14',
      'M41 13C41 23 30 20 30 30M29 46h14',
    ],
  },
  gap: {
    words: 'M10 5h18',
    strokes: [discPath(35, 39, 6)],
    dotted: 'M19 13C19 23 35 20 35 31',
  },
  tie: {
    words: 'M6 38h12M36 38h12',
    strokes: ['M42 4V30M3 46h18M33 46h18'],
    thin: 'M12 30C15 16 37 16 40 30',
  },
  fused: {words: 'M12 20h30', strokes: ['M9 29h36', 'M9 33h36']},
};

export const KEY_SIGNS = Object.keys(SIGNS);

const KeyDrawing = ({sign}) => {
  const {threads, tile} = usePalette();
  const {words, strokes, dotted, thin} = SIGNS[sign];
  const line = {fill: 'none', strokeLinecap: 'round'};
  return (
    <Svg aria-hidden width={54} height={50}>
      <Path d={words} stroke={tile} strokeWidth={9} {...line} />
      {strokes.map((stroke, index) => (
        <Path
          key={stroke}
          d={stroke}
          stroke={threads[index]}
          strokeWidth={2.4}
          {...line}
        />
      ))}
      {dotted && (
        <Path
          d={dotted}
          stroke={threads[0]}
          strokeWidth={1.6}
          strokeDasharray="0.1 4"
          {...line}
        />
      )}
      {thin && (
        <Path d={thin} stroke={threads[0]} strokeWidth={1.2} {...line} />
      )}
    </Svg>
  );
};

export default KeyDrawing;
