import {Pressable, StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';

// VoiceOver reads a label in the word's voice, so the links go in the hint.
const asButton = button =>
  button && {
    testID: button.testID,
    role: 'button',
    'aria-label': button.label,
    accessibilityHint: button.hint,
    accessibilityLanguage: button.lang,
    onPress: button.onPress,
  };

/** One line of the picture's text, at the size that the layout has scaled. */
export const Line = ({
  button,
  bold,
  tone,
  size,
  lineHeight,
  style,
  children,
}) => (
  <AppText
    bold={bold}
    centred
    tone={tone}
    size={size}
    allowFontScaling={false}
    style={[{lineHeight}, style]}
    {...asButton(button)}>
    {children}
  </AppText>
);

/** A placed box that centres what it holds. */
export const Box = ({button, testID, style, children}) =>
  button ? (
    <Pressable style={[styles.box, style]} {...asButton(button)}>
      {children}
    </Pressable>
  ) : (
    <View testID={testID} style={[styles.box, style]}>
      {children}
    </View>
  );

const styles = StyleSheet.create({
  box: {alignItems: 'center'},
});
