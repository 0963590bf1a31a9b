import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Blank from './Blank';
import SpotCount from './SpotCount';

/** The legend. It stays mounted under a caption, to come back without delay. */
const SpotCounts = ({spots, covered}) => (
  <Blank style={[styles.counts, covered && styles.covered]}>
    <SpotCount icon="crossing" name="crossings" spots={spots.crossings} />
    <SpotCount icon="merge" name="merges" spots={spots.merges} />
    <SpotCount icon="gap" name="gaps" spots={spots.gaps} />
  </Blank>
);

const styles = StyleSheet.create({
  counts: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
  },
  covered: {display: 'none'},
});

export default memo(SpotCounts);
