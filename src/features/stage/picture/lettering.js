import {cloneElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import {useScreenReader} from '../../../store/screenReaderStore';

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

/** Hands its one child an `opacity`, since a view round each word would double them. */
export const Dimming = ({opacity, children}) =>
  cloneElement(children, {opacity});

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

/** One line of the picture's text, at the size that the layout has scaled. */
export const Line = ({
  button,
  bold,
  tone,
  size,
  lineHeight,
  style,
  children,
}) => {
  // iOS gives a Text no hint, and activates it where it was first drawn.
  const needsBox = useScreenReader(state => state.isOn) && Boolean(button);
  const text = (
    <AppText
      bold={bold}
      centred
      tone={tone}
      size={size}
      allowFontScaling={false}
      style={[{lineHeight}, !needsBox && style]}
      {...(!needsBox && asButton(button))}>
      {children}
    </AppText>
  );
  return needsBox ? (
    <Box button={button} style={style}>
      {text}
    </Box>
  ) : (
    text
  );
};

const styles = StyleSheet.create({
  box: {alignItems: 'center'},
});
