import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useStage} from '../../store/stageStore';
import CaptionText from './CaptionText';
import {CAPTION_HEIGHT, MAX_CONTROL_SCALE} from './chrome';
import SpotCounts from './SpotCounts';

/** A strip of fixed height, so that what it says never moves the rows. */
const Caption = ({scene, hidden, tall}) => {
  const isolation = useStage(state => state.isolation);
  const {fontScale} = useWindowDimensions();
  const height =
    CAPTION_HEIGHT * Math.min(Math.max(1, fontScale), MAX_CONTROL_SCALE);
  return (
    <View aria-live="polite" style={tall ? styles.tall : {height}}>
      {!hidden && (
        <SpotCounts spots={scene.spots} covered={Boolean(isolation)} />
      )}
      {isolation && <CaptionText scene={scene} isolation={isolation} />}
    </View>
  );
};

const styles = StyleSheet.create({
  tall: {flex: 1},
});

export default Caption;
