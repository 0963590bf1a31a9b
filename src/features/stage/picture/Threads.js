import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import Marks from './Marks';
import Strand from './Strand';

const Threads = ({layout, colours}) => (
  <View aria-hidden style={styles.threads}>
    <Svg width={layout.width} height={layout.height}>
      <Marks layout={layout} colours={colours} />
      {Object.entries(colours).map(([conceptId, colour]) => (
        // Keyed by colour, so that the next phrase reuses these paths.
        <Strand key={colour} {...{layout, conceptId, colour}} />
      ))}
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  // On a phone an Svg would take the touches meant for blank space.
  threads: {position: 'absolute', left: 0, top: 0, pointerEvents: 'none'},
});

export default Threads;
