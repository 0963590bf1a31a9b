import {StyleSheet, View} from 'react-native';
import {leafCorners} from '../config/look';
import {usePalette} from '../hooks/usePalette';
import AppText from './AppText';

/** The leaf that names a row's language. Amber marks the base, a caret a menu. */
const LanguageTag = ({
  lang,
  isBase,
  hasMenu,
  fill = isBase ? 'chosen' : 'tile',
}) => {
  const palette = usePalette();
  const tone = fill === 'tile' ? 'text' : 'onAccent';
  return (
    <View
      style={[
        styles.leaf,
        hasMenu && styles.wide,
        {backgroundColor: palette[fill]},
      ]}>
      <AppText
        bold
        size={12}
        allowFontScaling={false}
        selectable={false}
        tone={tone}>
        {lang.toUpperCase()}
      </AppText>
      {hasMenu && <View style={[styles.caret, {borderColor: palette[tone]}]} />}
    </View>
  );
};

const styles = StyleSheet.create({
  leaf: {
    width: 32,
    height: 26,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    ...leafCorners(13),
  },
  wide: {width: 37, height: 28, gap: 2},
  caret: {
    width: 5.5,
    height: 5.5,
    marginTop: -3,
    borderRightWidth: 1.5,
    borderBottomWidth: 1.5,
    transform: [{rotate: '45deg'}],
  },
});

export default LanguageTag;
