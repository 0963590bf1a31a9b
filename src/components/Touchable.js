import {useId} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {TOUCH_TARGET} from '../config/look';
import {usePalette} from '../hooks/usePalette';
import {acceptTap} from './doubleTap';
import {isDragRelease} from './dragRelease';

// A list reuses a row for another phrase, and a toggle turns into its opposite.
// With a change in any of these, it is no longer the control that was tapped.
const MEANING = ['testID', 'aria-label', 'aria-checked', 'aria-expanded'];

/**
 * A thumb-sized control that shows its press. `fill` names a palette colour.
 * Quick taps from one `repeatable` control to another all count.
 */
const Touchable = ({fill, style, disabled, repeatable, onPress, ...props}) => {
  const palette = usePalette();
  const id = useId();
  const press = event => {
    const control = [id, ...MEANING.map(name => props[name])].join();
    if (!isDragRelease() && acceptTap(event, control, repeatable)) {
      onPress?.();
    }
  };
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
      onPress={press}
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
