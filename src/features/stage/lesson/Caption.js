import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {clamp} from '../../../utils/numbers';
import EmptySpace from '../EmptySpace';
import CaptionText from './CaptionText';
import {CAPTION_HEIGHT} from '../controlSizes';
import SpotCounts from './SpotCounts';

// Past this, a caption in large text scrolls rather than crowd out the picture.
const MAX_GROWTH = 1.75;

/** A strip of fixed height, so that what it says never moves the rows. */
const Caption = ({scene, hidden, tall}) => {
  const {fontScale} = useWindowDimensions();
  const height = CAPTION_HEIGHT * clamp(fontScale, 1, MAX_GROWTH);
  return (
    <View aria-live="polite" style={tall ? styles.tall : {height}}>
      {!hidden && (
        <ScrollView
          persistentScrollbar
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}>
          <EmptySpace style={styles.content}>
            <SpotCounts spots={scene.spots} />
            <CaptionText scene={scene} />
          </EmptySpace>
        </ScrollView>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tall: {flex: 1},
  content: {flexGrow: 1},
});

export default Caption;
