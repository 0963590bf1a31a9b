import {StyleSheet, View} from 'react-native';
import AppText from './AppText';
import LanguageTag from './LanguageTag';

/** A row as running text beside its tag, with any romanization beneath. */
const Sentence = ({row, isBase, size = 18, ...textProps}) => (
  <View style={styles.sentence}>
    <LanguageTag lang={row.lang} isBase={isBase} />
    <View style={styles.text}>
      <AppText bold size={size} lang={row.lang} {...textProps}>
        {row.fullText}
      </AppText>
      {row.tokens[0].romanization && (
        <AppText size={14} tone="quiet" {...textProps}>
          {row.tokens.map(token => token.romanization).join(' ')}
        </AppText>
      )}
    </View>
  </View>
);

const styles = StyleSheet.create({
  sentence: {flexDirection: 'row', gap: 12},
  text: {flex: 1},
});

export default Sentence;
