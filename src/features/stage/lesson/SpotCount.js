import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import {usePalette} from '../../../hooks/usePalette';
import {useTranslator} from '../../../hooks/useTranslator';
import {pickFirstOf} from '../../../lessons/isolation';
import {useStage} from '../../../store/stageStore';

const SpotCount = ({kind, count}) => {
  const t = useTranslator();
  const palette = usePalette();
  const testID = `count-${kind}s`;
  const label = (
    <AppText
      bold={count > 0}
      centred
      size={13}
      tone={count ? 'text' : 'quiet'}
      numberOfLines={1}
      maxFontSizeMultiplier={1.15}
      style={[styles.pill, count > 0 && {backgroundColor: palette.tile}]}>
      {t(`count.${kind}s`, {count})}
    </AppText>
  );
  return count ? (
    <Touchable
      testID={testID}
      style={styles.target}
      onPress={() => useStage.getState().togglePick(pickFirstOf(kind))}>
      {label}
    </Touchable>
  ) : (
    <View testID={testID} style={styles.target}>
      {label}
    </View>
  );
};

const styles = StyleSheet.create({
  target: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
  pill: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 4,
    paddingVertical: 7,
    borderRadius: 16,
    overflow: 'hidden',
  },
});

export default memo(SpotCount);
