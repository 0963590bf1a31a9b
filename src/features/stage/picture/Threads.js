import {StyleSheet, View} from 'react-native';
import {marksFor} from '../../../alignment';
import {DIMMED_OPACITY} from '../../../config/look';
import {isConceptLit} from '../../../lessons/isolation';
import {Group, Path, Svg} from '../../../components/shapes';
import Strand from './Strand';

const MARK_OPACITY = 0.2;

const Threads = ({layout, colours, isolation, isStill}) => {
  const hasDots = id =>
    layout.links.some(link => link.dotted && link.conceptId === id);
  const strands = isDotted =>
    Object.entries(colours)
      .filter(([conceptId]) => !isDotted || hasDots(conceptId))
      .map(([conceptId, colour]) => (
        // Keyed by colour, so that the next phrase reuses these paths.
        <Group
          key={colour}
          opacity={isConceptLit(isolation, conceptId) ? 1 : DIMMED_OPACITY}>
          <Strand
            layout={layout}
            conceptId={conceptId}
            colour={colour}
            isDotted={isDotted}
            isStill={isStill}
          />
        </Group>
      ));
  return (
    <View aria-hidden style={styles.threads}>
      <Svg width={layout.width} height={layout.height}>
        {isolation?.conceptIds.map(conceptId => (
          <Path
            key={conceptId}
            testID={isStill ? undefined : `marks-${conceptId}`}
            d={marksFor(layout, isolation.marks, conceptId)}
            fill={colours[conceptId]}
            fillOpacity={MARK_OPACITY}
          />
        ))}
        {/* Dotted threads pass beneath, so only counted crossings look like one. */}
        {strands(true)}
        {strands(false)}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  // On a phone an Svg would take the touches meant for blank space.
  threads: {position: 'absolute', left: 0, top: 0, pointerEvents: 'none'},
});

export default Threads;
