import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Heading from '../../components/Heading';
import LanguageGrid from '../../components/LanguageGrid';
import Logo from '../../components/Logo';
import ScrollPage from '../../components/ScrollPage';
import {APP_NAME} from '../../config/app';
import {useSettings} from '../../store/settingsStore';
import {useTranslator} from '../../hooks/useTranslator';

const OnboardingScreen = () => {
  const t = useTranslator();
  const {setUiLang, finishOnboarding} = useSettings.getState();
  // Until the user picks one, the base follows the interface language.
  const [pickedBase, setPickedBase] = useState(null);
  const baseLang = pickedBase ?? t.lang;

  return (
    <ScrollPage
      footer={
        <Button
          testID="onboarding-continue"
          label={t('common.continue')}
          onPress={() => finishOnboarding(baseLang)}
        />
      }>
      <View style={styles.welcome}>
        <Logo width={66} />
        <View style={styles.name}>
          <Heading size={22}>{APP_NAME}</Heading>
          <AppText size={14} tone="quiet">
            {t('onboarding.tagline')}
          </AppText>
        </View>
      </View>
      <Card>
        <Heading>{t('onboarding.uiLang')}</Heading>
        <LanguageGrid
          testIDPrefix="ui-lang"
          chosen={t.lang}
          onPick={setUiLang}
        />
      </Card>
      <Card>
        <Heading>{t('onboarding.baseLang')}</Heading>
        <LanguageGrid
          testIDPrefix="base-lang"
          chosen={baseLang}
          onPick={setPickedBase}
        />
        <AppText size={14} tone="quiet">
          {t('onboarding.baseHint')}
        </AppText>
      </Card>
    </ScrollPage>
  );
};

const styles = StyleSheet.create({
  welcome: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 10,
    paddingTop: 10,
  },
  name: {flex: 1},
});

export default OnboardingScreen;
