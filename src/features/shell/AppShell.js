import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {NavigationBar} from 'expo-navigation-bar';
import {StatusBar} from 'expo-status-bar';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {APP_NAME} from '../../config/app';
import {themeSystemUi} from '../../services/systemUi';
import {useSettings} from '../../store/settingsStore';
import {
  JapaneseFontContext,
  useLoadedJapaneseFont,
} from '../../hooks/useJapaneseFont';
import {reportTouch} from '../../hooks/useOnAnyTouch';
import {PaletteContext, useChosenPalette} from '../../hooks/usePalette';
import {useTranslator} from '../../hooks/useTranslator';
import ErrorPage from '../../components/ErrorPage';
import Notice from './Notice';
import {useLaunch} from './useLaunch';

const DOCUMENT_TITLE = {formatter: () => APP_NAME};

/** Holds the routes back until fonts and stored data are in, then hosts them. */
const AppShell = ({children}) => {
  const t = useTranslator();
  const palette = useChosenPalette();
  const japaneseFont = useLoadedJapaneseFont();
  const themeMode = useSettings(state => state.themeMode);
  const {status, retry} = useLaunch();
  useEffect(() => {
    themeSystemUi(themeMode, palette.page);
  }, [themeMode, palette]);

  const barIcons = palette.isDark ? 'light' : 'dark';
  const navigationTheme = {
    ...DefaultTheme,
    dark: palette.isDark,
    colors: {...DefaultTheme.colors, background: palette.page},
  };
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaletteContext value={palette}>
          <JapaneseFontContext value={japaneseFont}>
            <StatusBar style={barIcons} />
            <NavigationBar style={barIcons} />
            <View
              lang={t.lang}
              style={styles.app}
              onStartShouldSetResponderCapture={reportTouch}>
              {(status === 'unreadable' || status === 'newer') && (
                <ErrorPage
                  message={t(`notice.${status}`)}
                  action={t('common.retry')}
                  onPress={retry}
                />
              )}
              {status === 'ready' && (
                <NavigationContainer
                  theme={navigationTheme}
                  documentTitle={DOCUMENT_TITLE}>
                  <Notice />
                  {children}
                </NavigationContainer>
              )}
            </View>
          </JapaneseFontContext>
        </PaletteContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  app: {flex: 1},
});

export default AppShell;
