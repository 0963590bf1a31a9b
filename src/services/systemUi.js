import {setBackgroundColorAsync} from 'expo-system-ui';
import {Appearance, Platform} from 'react-native';

/** Makes the window's ground, and a phone's own sheets, follow the app's theme. */
export const themeSystemUi = (themeMode, ground) => {
  setBackgroundColorAsync(ground);
  if (Platform.OS !== 'web') {
    Appearance.setColorScheme(
      themeMode === 'system' ? 'unspecified' : themeMode,
    );
  }
};
