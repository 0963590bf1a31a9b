import {useLayoutEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {TOUCH_TARGET} from '../../../config/look';
import {CHIP_COLUMN} from '../../../config/stageMetrics';
import EmptySpace from '../EmptySpace';
import LayerChip from './LayerChip';

// Chips keep the stored order while rows preview a drag: moving the held one
// in the tree would end its gesture.
const ChipColumn = ({langs, layout, drag, onOpen}) => {
  const [fingerY, setFingerY] = useState(0);
  // Chips read the layout through a ref, so a new phrase does not render them.
  const column = useRef(null);
  useLayoutEffect(() => {
    column.current = {rows: layout.rows, setFingerY, onHold: drag.hold, onOpen};
  }, [layout.rows, drag.hold, onOpen]);

  return (
    <EmptySpace style={[styles.column, {height: layout.height}]}>
      {langs.map((lang, rowIndex) => {
        const isLifted = drag.liftedLang === lang;
        const {middle} = layout.rows.find(row => row.lang === lang);
        const place = {top: isLifted ? fingerY : middle};
        return (
          <View
            key={lang}
            style={[styles.chip, isLifted && styles.lifted, place]}>
            <LayerChip isBase={rowIndex === 0} {...{lang, isLifted, column}} />
          </View>
        );
      })}
    </EmptySpace>
  );
};

const styles = StyleSheet.create({
  column: {width: CHIP_COLUMN},
  chip: {position: 'absolute', left: 0, marginTop: -TOUCH_TARGET / 2},
  lifted: {zIndex: 1, transform: [{scale: 1.15}]},
});

export default ChipColumn;
