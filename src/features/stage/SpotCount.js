import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {isolateSpot} from '../../alignment';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {useStage} from '../../store/stageStore';
import {useTranslator} from '../../store/useTranslator';
import {MAX_CONTROL_SCALE} from './chrome';

const SpotCount = ({icon, name, spots}) => {
  const t = useTranslator();
  return (
    <Touchable
      testID={`count-${name}`}
      fill="card"
      disabled={!spots.length}
      style={styles.pill}
      onPress={() =>
        useStage.getState().toggleIsolation(isolateSpot(spots, 0))
      }>
      <Icon name={icon} size={16} />
      <AppText
        size={13}
        maxFontSizeMultiplier={MAX_CONTROL_SCALE}
        style={styles.label}>
        {t(`count.${name}`, {count: spots.length})}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 4,
    paddingHorizontal: 6,
    borderRadius: 22,
  },
  label: {flexShrink: 1},
});

export default memo(SpotCount);
