import {createContext, useContext, useMemo} from 'react';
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

/** Colours follow the concepts' English order, so no change of rows moves them. */
export const useThreadColours = ({concepts}) => {
  const {threads} = usePalette();
  return useMemo(
    () =>
      Object.fromEntries(concepts.map(({id, order}) => [id, threads[order]])),
    [concepts, threads],
  );
};
