import {StyleSheet} from 'react-native';
import {leafCorners, RADIUS} from '../config/look';
import AppText from './AppText';
import Touchable from './Touchable';

/** One choice of several. With `chosen` set either way, it is a radio button. */
const OptionTile = ({label, lang, chosen, style, ...props}) => {
  const tone = chosen ? 'onAccent' : 'text';
  return (
    <Touchable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      accessibilityLanguage={lang}
      fill={chosen ? 'chosen' : 'tile'}
      style={[styles.tile, style]}
      {...props}>
      <AppText
        bold={chosen}
        centred
        lang={lang}
        tone={tone}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    minHeight: 48,
    paddingHorizontal: 12,
    ...leafCorners(RADIUS.tile),
  },
  label: {flexShrink: 1},
});

export default OptionTile;
