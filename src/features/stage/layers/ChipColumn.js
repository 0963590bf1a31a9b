import {useLayoutEffect} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import LanguageTag from '../../../components/LanguageTag';
import {TOUCH_TARGET} from '../../../config/look';
import {CHIP_COLUMN} from '../../../config/stageMetrics';
import EmptySpace from '../EmptySpace';
import LayerChip from './LayerChip';

// Chips keep the stored order, and a copy follows the finger: moving or raising
// the held one in the tree would end its gesture.
const ChipColumn = ({langs, layout, viewHeight, drag}) => {
  const {liftedLang, chipY, gestureFor, setFrame} = drag;
  useLayoutEffect(() => {
    setFrame({layout, viewHeight});
  }, [setFrame, layout, viewHeight]);

  return (
    <EmptySpace style={[styles.column, {height: layout.height}]}>
      {langs.map((lang, rowIndex) => (
        <View
          key={lang}
          collapsable={false}
          style={[
            styles.chip,
            {top: layout.rows.find(row => row.lang === lang).middle},
            lang === liftedLang && styles.hidden,
          ]}>
          <LayerChip
            lang={lang}
            isBase={rowIndex === 0}
            gestureFor={gestureFor}
          />
        </View>
      ))}
      {liftedLang && (
        <Animated.View
          testID="lifted-chip"
          style={[
            styles.chip,
            styles.lifted,
            {transform: [{translateY: chipY}, {scale: 1.15}]},
          ]}>
          <LanguageTag lang={liftedLang} fill="accent" />
        </Animated.View>
      )}
    </EmptySpace>
  );
};

const styles = StyleSheet.create({
  column: {width: CHIP_COLUMN},
  chip: {position: 'absolute', left: 0, marginTop: -TOUCH_TARGET / 2},
  hidden: {opacity: 0},
  lifted: {
    top: 0,
    width: CHIP_COLUMN,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

export default ChipColumn;
