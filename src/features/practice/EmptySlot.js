import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../../config/look';
import {usePalette} from '../../hooks/usePalette';
import {useTranslator} from '../../hooks/useTranslator';

const EmptySlot = ({slot, row}) => {
  const t = useTranslator();
  const palette = usePalette();
  return (
    <View
      testID={`slot-${slot}`}
      accessible
      role="img"
      aria-label={t('practice.emptySlot', {index: slot + 1})}
      style={[
        styles.slot,
        row.tokens[0].romanization && styles.twoLines,
        {borderColor: palette.quiet},
      ]}
    />
  );
};

const styles = StyleSheet.create({
  slot: {
    width: 56,
    minHeight: 48,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADIUS.button,
  },
  twoLines: {minHeight: 54},
});

export default EmptySlot;
