import {memo} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import {usePalette} from '../../../hooks/usePalette';
import {useTranslator} from '../../../hooks/useTranslator';
import {pickFirstOf} from '../../../lessons/isolation';
import {useStage} from '../../../store/stageStore';

const SpotCount = ({kind, count}) => {
  const t = useTranslator();
  const palette = usePalette();
  return (
    <Touchable
      testID={`count-${kind}s`}
      disabled={!count}
      style={[styles.target, !count && styles.readable]}
      onPress={() => useStage.getState().togglePick(pickFirstOf(kind))}>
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
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {flexGrow: 1, flexShrink: 1},
  readable: {opacity: 1},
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
