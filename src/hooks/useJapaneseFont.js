import {createContext, useContext} from 'react';
import {FONTS} from '../config/look';
import {JAPANESE_FONT} from '../services/packs';
import {usePacks} from '../store/packStore';

// A context, so that hundreds of texts do not each listen to the store.
export const JapaneseFontContext = createContext(FONTS.japanese);

export const useJapaneseFont = () => useContext(JapaneseFontContext);

/** The full font once a Japanese interface has loaded it, or else the small one. */
export const useLoadedJapaneseFont = () =>
  usePacks(packs => packs[JAPANESE_FONT.key]?.value ?? FONTS.japanese);
