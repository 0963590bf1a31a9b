import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../hooks/usePalette';
import {discPath} from '../utils/discPath';
import {Path, Svg} from './shapes';

// Strokes on a 24-point square.
const SHAPES = {
  left: 'M14.5 6l-6 6 6 6',
  right: 'M9.5 6l6 6-6 6',
  up: 'M6 14.5l6-6 6 6',
  down: 'M6 9.5l6 6 6-6',
  close: 'M6.5 6.5l11 11M17.5 6.5l-11 11',
  tick: 'M5.5 12.5l4.5 4.5 8.5-9.5',
  star: 'M12 3.4l2.7 5.6 6.1.8-4.5 4.3 1.1 6.1-5.4-2.9-5.4 2.9 1.1-6.1-4.5-4.3 6.1-.8z',
  flame:
    'M12.5 3c.4 4 6 6 6 11.5a6.5 6.5 0 0 1-13 0c0-2 .8-3.6 2.2-5 .3 1.5 1 2.3 2 2.6C9.3 8.5 10 5.3 12.5 3z',
  lock: 'M6 11h12v9H6zM8.5 11V8a3.5 3.5 0 0 1 7 0v3',
  search: `${discPath(10.5, 10.5, 6)}M15 15l5 5`,
  swap: 'M8 19V5M4.5 8.5L8 5l3.5 3.5M16 5v14M12.5 15.5L16 19l3.5-3.5',
  replace: 'M5 8h14M15.5 4.5L19 8l-3.5 3.5M19 16H5M8.5 12.5L5 16l3.5 3.5',
  compare: 'M5 5h14M5 19h14M9 8.5c0 4 6 3 6 7M15 8.5c0 4-6 3-6 7',
  untangle: 'M5 4h14M5 20h14M8 7.5v9M12 7.5v9M16 7.5v9',
  help: `${discPath(12, 12, 9)}M9.5 9.6a2.5 2.5 0 1 1 3.7 2.2c-.8.5-1.2 1-1.2 1.8M12 16.8v.1`,
  trap: 'M12 4.5l8.5 15h-17zM12 10.5v4M12 17v.1',
  stage:
    'M3 4h7M14 4h7M3 20h7M14 20h7M6.5 7.5c0 5 11 4 11 9M17.5 7.5c0 5-11 4-11 9',
  library:
    'M12 6.5C10 5 7 4.5 3.5 5v13c3.5-.5 6.5 0 8.5 1.5 2-1.5 5-2 8.5-1.5V5C17 4.5 14 5 12 6.5v13',
  settings: `M4 7.5h8.5M17.5 7.5H20M4 16.5h2.5M11.5 16.5H20${discPath(15, 7.5, 2.5)}${discPath(9, 16.5, 2.5)}`,
  crossing: 'M6 4c0 9 12 7 12 16M18 4c0 9-12 7-12 16',
  merge: 'M5 4c0 7 5.5 6 5.5 12.5M19 4c0 7-5.5 6-5.5 12.5M7 20.5h10',
  gap: `M12 3v.5M12 7.5v.5${discPath(12, 16, 4.5)}`,
};

const Icon = ({name, size = 24, tone = 'text', fillTone, colour}) => {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.untouchable}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={SHAPES[name]}
          stroke={colour ?? palette[tone]}
          fill={fillTone ? palette[fillTone] : 'none'}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  // On a phone an Svg takes touches meant for the button round it.
  untouchable: {pointerEvents: 'none'},
});

export default memo(Icon);
