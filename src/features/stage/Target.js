import {Pressable, StyleSheet} from 'react-native';
import {useStage} from '../../store/stageStore';
import {usePalette} from '../../store/usePalette';
import {FadingView} from './fading';

/** The button of a word or circle: it dims with its subject, and isolates it. */
const Target = ({box, subject, isolation, ...props}) => {
  const palette = usePalette();
  return (
    <FadingView subject={subject} style={[styles.box, box]}>
      <Pressable
        role="button"
        style={({pressed}) => [
          styles.button,
          pressed && {backgroundColor: palette.tile},
        ]}
        onPress={() => useStage.getState().toggleIsolation(isolation)}
        {...props}
      />
    </FadingView>
  );
};

const styles = StyleSheet.create({
  box: {position: 'absolute'},
  button: {flex: 1, borderRadius: 10},
});

export default Target;
