import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStage} from '../../../store/stageStore';
import SpotCount from './SpotCount';

/** The legend. It stays mounted under a caption, to come back without delay. */
const SpotCounts = ({spots}) => {
  const isCovered = useStage(state => state.isolation !== null);
  return (
    <View style={[styles.counts, isCovered && styles.covered]}>
      <SpotCount icon="crossing" name="crossings" spots={spots.crossings} />
      <SpotCount icon="merge" name="merges" spots={spots.merges} />
      <SpotCount icon="gap" name="gaps" spots={spots.gaps} />
    </View>
  );
};

const styles = StyleSheet.create({
  counts: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
  },
  covered: {display: 'none'},
});

export default memo(SpotCounts);
