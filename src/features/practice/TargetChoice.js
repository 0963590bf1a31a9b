import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import OptionTile from '../../components/OptionTile';
import {nativeName} from '../../config/languages';
import {useTranslator} from '../../store/useTranslator';

const TargetChoice = ({langs, chosen, onPick}) => {
  const t = useTranslator();
  return (
    <>
      <AppText size={14} tone="quiet">
        {t('practice.target')}
      </AppText>
      <View style={styles.choices}>
        {langs.map(lang => (
          <OptionTile
            key={lang}
            testID={`target-${lang}`}
            label={nativeName(lang)}
            lang={lang}
            chosen={lang === chosen}
            onPress={() => onPick(lang)}
          />
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  choices: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});

export default TargetChoice;
