import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Heading from '../../components/Heading';
import Logo from '../../components/Logo';
import ScrollPage from '../../components/ScrollPage';
import {APP_NAME} from '../../config/app';
import {useTranslator} from '../../hooks/useTranslator';
import {firstStack, toggleLearning} from '../../rules/layers';
import {useSettings} from '../../store/settingsStore';
import LanguageTable from './LanguageTable';

// Below this height the tagline gives way, so that every question shows.
const SHORT_SCREEN = 720;

// Stored layers mean a user who was here before, whose choices must stay.
const storedPicks = () => {
  const {baseLang, layers} = useSettings.getState();
  return layers.length ? {baseLang, layers} : {};
};

const OnboardingScreen = () => {
  const t = useTranslator();
  const {setUiLang, finishOnboarding} = useSettings.getState();
  const isShort = useWindowDimensions().height < SHORT_SCREEN;
  const [picks, setPicks] = useState(storedPicks);
  const stack = firstStack(t.lang, picks);
  const {baseLang, layers} = stack;

  return (
    <ScrollPage
      footer={
        <Button
          testID="onboarding-continue"
          label={t('common.continue')}
          onPress={() => finishOnboarding(stack)}
        />
      }>
      <View style={styles.welcome}>
        <Logo width={isShort ? 40 : 60} />
        <View style={styles.name}>
          <Heading size={20}>{APP_NAME}</Heading>
          {!isShort && (
            <AppText size={13} tone="quiet">
              {t('onboarding.tagline')}
            </AppText>
          )}
        </View>
      </View>
      <LanguageTable
        stack={stack}
        onPickUi={setUiLang}
        onPickBase={lang => setPicks({...picks, baseLang: lang})}
        onPickLearning={lang =>
          setPicks({baseLang, layers: toggleLearning(layers, lang)})
        }
      />
      <AppText centred size={13} tone="quiet">
        {t('onboarding.baseHint')}
      </AppText>
    </ScrollPage>
  );
};

const styles = StyleSheet.create({
  welcome: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 10,
    paddingTop: 6,
  },
  name: {flex: 1},
});

export default OnboardingScreen;
