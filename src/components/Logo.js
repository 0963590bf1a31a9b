import {usePalette} from '../hooks/usePalette';
import {Path, Svg} from './shapes';

// Three words above, three below, and a thread for each.
const STRANDS = [
  'M6 8h16M14 16C14 34 72 26 72 44M62 52h20',
  'M32 8h24M44 16C44 32 16 28 16 44M6 52h20',
  'M66 8h16M74 16C74 32 44 28 44 44M36 52h16',
];

const Logo = ({width}) => {
  const {threads} = usePalette();
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * 60) / 88}
      viewBox="0 0 88 60">
      {STRANDS.map((strand, index) => (
        <Path
          key={strand}
          d={strand}
          stroke={threads[index]}
          strokeWidth={4}
          strokeLinecap="round"
          fill="none"
        />
      ))}
    </Svg>
  );
};

export default Logo;
