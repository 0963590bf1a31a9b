import {StyleSheet} from 'react-native';
import {CHIP_COLUMN} from '../../config/stageMetrics';
import Blank from './Blank';
import LayerChip from './LayerChip';

// Chips keep the stored order while rows preview a drag: moving the held one
// in the tree would end its gesture.
const ChipColumn = ({langs, layout, drag, onOpen}) => (
  <Blank style={[styles.column, {height: layout.height}]}>
    {langs.map((lang, rowIndex) => (
      <LayerChip
        key={lang}
        lang={lang}
        rowIndex={rowIndex}
        rows={layout.rows}
        isLifted={drag.liftedLang === lang}
        onHold={drag.hold}
        onOpen={onOpen}
      />
    ))}
  </Blank>
);

const styles = StyleSheet.create({
  column: {width: CHIP_COLUMN},
});

export default ChipColumn;
