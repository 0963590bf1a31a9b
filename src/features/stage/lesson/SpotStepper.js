import {StyleSheet, View} from 'react-native';
import {isolateSpot} from '../../../alignment';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {TOUCH_TARGET} from '../../../config/look';
import {useStage} from '../../../store/stageStore';
import {usePalette} from '../../../hooks/usePalette';

/**
 * Covers the count that was tapped, so that tapping on in the same place steps
 * through its spots and then returns to rest.
 */
const SpotStepper = ({children, style}) => {
  const palette = usePalette();
  const {isolation, toggleIsolation, clearIsolation} = useStage();
  const {spots, spotIndex} = isolation;
  const isLast = spotIndex === spots.length - 1;
  const stepOn = () => toggleIsolation(isolateSpot(spots, spotIndex + 1));
  return (
    <Touchable
      testID="next-spot"
      style={style}
      onPress={isLast ? clearIsolation : stepOn}>
      {children}
      <View style={[styles.knob, {backgroundColor: palette.card}]}>
        <Icon name={isLast ? 'tick' : 'right'} size={20} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  knob: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
  },
});

export default SpotStepper;
