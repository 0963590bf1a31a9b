import {StyleSheet, View} from 'react-native';
import {rowsOf} from '../../alignment';
import Sentence from '../../components/Sentence';
import {LANGUAGE_CODES} from '../../config/languages';

/** The phrase in all eight languages, the base first. */
const AllSentences = ({scene: {phrase, langs}}) => (
  <View style={styles.sentences}>
    {rowsOf(phrase, [...new Set([langs[0], ...LANGUAGE_CODES])]).map(
      (row, index) => (
        <Sentence
          key={row.lang}
          row={row}
          size={16}
          isBase={index === 0}
          allowFontScaling={false}
        />
      ),
    )}
  </View>
);

const styles = StyleSheet.create({
  sentences: {gap: 16, paddingTop: 16, paddingHorizontal: 20},
});

export default AllSentences;
