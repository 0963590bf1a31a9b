import {createContext, useContext} from 'react';
import {useColorScheme} from 'react-native';
import {PALETTES} from '../config/palette';
import {useSettings} from '../store/settingsStore';

// A context, so that hundreds of texts do not each listen to the system.
export const PaletteContext = createContext(PALETTES.light);

export const usePalette = () => useContext(PaletteContext);

export const useChosenPalette = () => {
  const themeMode = useSettings(state => state.themeMode);
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  return PALETTES[themeMode === 'system' ? systemMode : themeMode];
};
