import {FlashList} from '@shopify/flash-list';
import {StyleSheet} from 'react-native';
import ListCell from './ListCell';

// FlashList holds the first visible row in place by default, which would hide
// a new favourite above it.
const FOLLOW_THE_DATA = {disabled: true};

// Rows are cheap to draw, and a change redraws all that are mounted.
const DRAWN_AHEAD = 100;

// FlashList would draw two rows, measure them, and so on until the screen is full.
const ONE_SCREENFUL = {initialDrawBatchSize: 14};

const PhraseList = props => (
  <FlashList
    contentContainerStyle={styles.content}
    maintainVisibleContentPosition={FOLLOW_THE_DATA}
    CellRendererComponent={ListCell}
    drawDistance={DRAWN_AHEAD}
    overrideProps={ONE_SCREENFUL}
    keyboardShouldPersistTaps="handled"
    {...props}
  />
);

const styles = StyleSheet.create({
  content: {paddingVertical: 8},
});

export default PhraseList;
