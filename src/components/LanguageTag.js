import {StyleSheet, View} from 'react-native';
import {leafCorners} from '../config/look';
import {usePalette} from '../hooks/usePalette';
import AppText from './AppText';

/** The leaf that names a row's language. Amber marks the base. */
const LanguageTag = ({lang, isBase, fill = isBase ? 'chosen' : 'tile'}) => {
  const palette = usePalette();
  return (
    <View style={[styles.leaf, {backgroundColor: palette[fill]}]}>
      <AppText
        bold
        size={12}
        allowFontScaling={false}
        selectable={false}
        tone={fill === 'tile' ? 'text' : 'onAccent'}>
        {lang.toUpperCase()}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  leaf: {
    width: 32,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    ...leafCorners(13),
  },
});

export default LanguageTag;
