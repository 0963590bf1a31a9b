import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {LANGUAGE_CODES, nativeName} from '../config/languages';
import OptionTile from './OptionTile';

const WIDEST_SCALE_FOR_TWO = 1.2;

/** Languages to choose from, each in its own name. */
const LanguageGrid = ({
  langs = LANGUAGE_CODES,
  chosen,
  testIDPrefix,
  onPick,
}) => {
  const {fontScale} = useWindowDimensions();
  const column = fontScale > WIDEST_SCALE_FOR_TWO ? styles.whole : styles.half;
  return (
    <View style={styles.grid}>
      {langs.map(lang => (
        <OptionTile
          key={lang}
          testID={`${testIDPrefix}-${lang}`}
          label={nativeName(lang)}
          lang={lang}
          chosen={chosen && lang === chosen}
          style={column}
          onPress={() => onPick(lang)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 8,
  },
  half: {width: '48.6%'},
  whole: {width: '100%'},
});

export default LanguageGrid;
