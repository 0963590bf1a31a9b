import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import OptionTile from '../../components/OptionTile';
import {nativeName} from '../../config/languages';
import {useTranslator} from '../../hooks/useTranslator';

// More names than this do not fit on a line, so each shrinks to its code.
const MOST_NAMES = 3;

const TargetChoice = ({langs, chosen, onPick}) => {
  const t = useTranslator();
  const showsCodes = langs.length > MOST_NAMES;
  return (
    <>
      <View style={styles.choices}>
        <AppText size={14} tone="quiet">
          {t('practice.target')}
        </AppText>
        {showsCodes && (
          <AppText bold size={14} lang={chosen}>
            {nativeName(chosen)}
          </AppText>
        )}
      </View>
      <View style={[styles.choices, showsCodes && styles.codes]}>
        {langs.map(lang => (
          <OptionTile
            key={lang}
            testID={`target-${lang}`}
            label={showsCodes ? lang.toUpperCase() : nativeName(lang)}
            aria-label={nativeName(lang)}
            lang={lang}
            chosen={lang === chosen}
            style={showsCodes && styles.code}
            onPress={() => onPick(lang)}
          />
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  choices: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  // Seven fit across a 360-point screen.
  codes: {gap: 2, marginHorizontal: -10, justifyContent: 'center'},
  code: {flexGrow: 1, maxWidth: 72, minHeight: 44, paddingHorizontal: 4},
});

export default TargetChoice;
