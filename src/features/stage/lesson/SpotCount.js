import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {isolateSpot} from '../../../alignment';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {useStage} from '../../../store/stageStore';
import {useTranslator} from '../../../hooks/useTranslator';
import {MAX_CONTROL_SCALE} from '../controlSizes';

const SpotCount = ({icon, name, spots}) => {
  const t = useTranslator();
  const tone = spots.length ? 'text' : 'quiet';
  const shared = {testID: `count-${name}`, style: styles.pill};
  const label = (
    <>
      <Icon name={icon} size={16} tone={tone} />
      <AppText
        size={13}
        tone={tone}
        maxFontSizeMultiplier={MAX_CONTROL_SCALE}
        style={styles.label}>
        {t(`count.${name}`, {count: spots.length})}
      </AppText>
    </>
  );
  const showFirst = () =>
    useStage.getState().toggleIsolation(isolateSpot(spots, 0));
  return spots.length ? (
    <Touchable fill="card" onPress={showFirst} {...shared}>
      {label}
    </Touchable>
  ) : (
    <View {...shared}>{label}</View>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 6,
    borderRadius: 22,
  },
  label: {flexShrink: 1},
});

export default memo(SpotCount);
