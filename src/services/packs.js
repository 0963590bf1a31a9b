import {loadAsync} from 'expo-font';
import {FONTS} from '../config/look';
import {PACK_LOADERS} from '../data/packLoaders';
import {translatePhrase} from '../data/translatePhrase';

// A pack is content that the launch does not need: a `key`, and how to `load` it.

const read = async name => (await PACK_LOADERS[name]?.())?.default;

export const RULE_INDEX = {key: 'ruleIndex', load: () => read('ruleIndex')};

export const JAPANESE_FONT = {
  key: 'japaneseFont',
  load: async () => {
    await loadAsync(
      FONTS.japaneseFull,
      require('../../assets/fonts/NotoSansJP-Full.ttf'),
    );
    return FONTS.japaneseFull;
  },
};

/** One theme's phrases in one interface language, or else in English. */
export const themePack = (themeId, uiLang) => ({
  key: `${themeId} ${uiLang}`,
  needs: uiLang === 'ja' ? JAPANESE_FONT : undefined,
  load: async () => {
    const [phrases, translations] = await Promise.all([
      read(`phrases/${themeId}`),
      read(`translations/${uiLang}/${themeId}`),
    ]);
    return phrases.map((phrase, at) =>
      translatePhrase(phrase, translations?.[at]),
    );
  },
});
