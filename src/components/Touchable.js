import {Pressable, StyleSheet} from 'react-native';
import {TOUCH_TARGET} from '../config/look';
import {usePalette} from '../hooks/usePalette';
import {isDragRelease} from './dragRelease';

/** A thumb-sized control that shows its press. `fill` names a palette colour. */
const Touchable = ({fill, style, disabled, onPress, ...props}) => {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({pressed}) => [
        styles.target,
        fill && {backgroundColor: palette[fill]},
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      onPress={() => isDragRelease() || onPress?.()}
      // A browser gives the space bar to buttons, but not to switches or radios.
      onKeyDown={event =>
        event.key === ' ' && (props.role ?? 'button') !== 'button' && onPress()
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.45},
});

export default Touchable;
