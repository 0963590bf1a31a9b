import {StyleSheet} from 'react-native';
import {useStage} from '../../../store/stageStore';
import {usePalette} from '../../../hooks/usePalette';
import {FadingButton} from './fading';

/** The button of a word or circle: it dims with its subject, and isolates it. */
const Target = ({target, isolation, ...props}) => {
  const palette = usePalette();
  return (
    <FadingButton
      role="button"
      box={[styles.box, target]}
      style={({pressed}) =>
        pressed && [styles.pressed, {backgroundColor: palette.tile}]
      }
      onPress={() => useStage.getState().toggleIsolation(isolation)}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  box: {position: 'absolute', top: 0, bottom: 0},
  pressed: {borderRadius: 10},
});

export default Target;
