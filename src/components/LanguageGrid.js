import {StyleSheet, View} from 'react-native';
import {LANGUAGE_CODES, nativeName} from '../config/languages';
import OptionTile from './OptionTile';

/** Languages to choose from, each in its own name. */
const LanguageGrid = ({
  langs = LANGUAGE_CODES,
  chosen,
  locked,
  testIDPrefix,
  onPick,
}) => (
  <View style={styles.grid}>
    {langs.map(lang => (
      <OptionTile
        key={lang}
        testID={`${testIDPrefix}-${lang}`}
        label={nativeName(lang)}
        lang={lang}
        chosen={chosen && lang === chosen}
        icon={locked && 'lock'}
        style={styles.tile}
        onPress={() => onPick(lang)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  // Two to a line, or one where large text makes a name wider than that.
  tile: {minWidth: '45%', flexGrow: 1, flexBasis: 'auto'},
});

export default LanguageGrid;
