import {StyleSheet, View} from 'react-native';

const STEPS = [0.35, 0.65, 0.85, 1];

/** Lets cut-off text fade into the card, as a sign that it goes on. */
const TextFade = ({colour}) => (
  <View style={styles.fade}>
    {STEPS.map(opacity => (
      <View
        key={opacity}
        style={[styles.step, {backgroundColor: colour, opacity}]}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
  },
  step: {height: 4},
});

export default TextFade;
