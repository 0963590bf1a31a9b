import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import {usePalette} from '../../../hooks/usePalette';

/** Each piece over its meaning, or a fused word's meanings alone, in their colours. */
const WordParts = ({parts, colours, ...textProps}) => {
  const palette = usePalette();
  return (
    <View style={styles.parts}>
      {parts.map(({text, meaning, conceptId}, index) => (
        <View key={index} testID={`part-${index}`} style={styles.part}>
          <View
            style={[
              styles.underline,
              {borderColor: colours[conceptId] ?? palette.tile},
            ]}>
            <AppText bold={Boolean(text)} size={text ? 16 : 14} {...textProps}>
              {text ?? meaning}
            </AppText>
          </View>
          {text && (
            <AppText size={13} tone="quiet" {...textProps}>
              {meaning}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  parts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: 12,
    marginLeft: 4,
  },
  part: {alignItems: 'center'},
  underline: {borderBottomWidth: 2.5},
});

export default WordParts;
