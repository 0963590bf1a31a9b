import {StyleSheet, View} from 'react-native';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {leafCorners} from '../../config/look';
import {usePalette} from '../../hooks/usePalette';

/** A radio button, or with `isMultiple` a leaf-shaped checkbox. */
const ChoiceMark = ({
  isChosen,
  isMultiple,
  fill = 'accent',
  disabled,
  ...props
}) => {
  const palette = usePalette();
  const colours = isChosen
    ? {backgroundColor: palette[fill], borderColor: palette[fill]}
    : {borderColor: palette.quiet};
  return (
    <Touchable
      role={isMultiple ? 'checkbox' : 'radio'}
      aria-checked={isChosen}
      disabled={disabled}
      {...props}>
      {!disabled && (
        <View style={[styles.mark, isMultiple && styles.leaf, colours]}>
          {isChosen && <Icon name="tick" size={18} tone="onAccent" />}
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 13,
  },
  leaf: leafCorners(8),
});

export default ChoiceMark;
