import {LANGUAGE_CODES} from '../config/languages';
import {createTranslator} from '../data/translator';
import {useSettings} from './settingsStore';

const TRANSLATORS = Object.fromEntries(
  LANGUAGE_CODES.map(lang => [lang, createTranslator(lang)]),
);

export const useTranslator = () =>
  useSettings(state => TRANSLATORS[state.uiLang]);
