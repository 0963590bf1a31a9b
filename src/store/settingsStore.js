import {array, boolean, picklist, string} from 'valibot';
import {isLanguage} from '../config/languages';
import {FIRST_PHRASE_ID} from '../data/catalogue';
import {deviceLanguage} from '../services/deviceLanguage';
import {createStoredStore} from './createStoredStore';
import {currentLayerLimit} from './entitlementStore';
import * as rules from '../rules/layers';

export const THEME_MODES = ['light', 'dark', 'system'];

const knownLanguage = code => (isLanguage(code) ? code : deviceLanguage());

export const useSettings = createStoredStore(
  {
    name: 'settings',
    fields: {
      uiLang: string(),
      baseLang: string(),
      layers: array(string()),
      themeMode: picklist(THEME_MODES),
      showGlosses: boolean(),
      lastPhraseId: string(),
      onboarded: boolean(),
    },
    perTab: ['lastPhraseId'],
    revive: state => ({
      uiLang: knownLanguage(state.uiLang),
      ...rules.changeBase(state, knownLanguage(state.baseLang)),
    }),
  },
  set => ({
    uiLang: deviceLanguage(),
    setUiLang: uiLang => set({uiLang}),

    baseLang: deviceLanguage(),
    setBaseLang: lang => set(stack => rules.changeBase(stack, lang)),

    layers: [],
    addLayer: lang =>
      set(stack => rules.addLayer(stack, lang, currentLayerLimit())),
    removeLayer: lang => set(stack => rules.removeLayer(stack, lang)),
    moveLayer: (lang, toIndex) =>
      set(stack => rules.moveLayer(stack, lang, toIndex, currentLayerLimit())),
    replaceLayer: (outgoing, incoming) =>
      set(stack => rules.replaceLayer(stack, outgoing, incoming)),
    setStack: ({baseLang, layers}) => set({baseLang, layers}),

    themeMode: 'system',
    setThemeMode: themeMode => set({themeMode}),

    showGlosses: false,
    toggleGlosses: () => set(state => ({showGlosses: !state.showGlosses})),

    lastPhraseId: FIRST_PHRASE_ID,
    setLastPhraseId: lastPhraseId => set({lastPhraseId}),

    onboarded: false,
    finishOnboarding: ({baseLang, layers}) =>
      set({onboarded: true, baseLang, layers}),
  }),
);
