import {ScrollView, StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import OptionTile from '../../components/OptionTile';
import {nativeName} from '../../config/languages';
import {useTranslator} from '../../hooks/useTranslator';

const TargetChoice = ({langs, chosen, onPick}) => {
  const t = useTranslator();
  return (
    <>
      <AppText size={14} tone="quiet">
        {t('practice.target')}
      </AppText>
      <ScrollView horizontal contentContainerStyle={styles.choices}>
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
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  choices: {gap: 6},
});

export default TargetChoice;
