import {LANGUAGE_CODES} from '../config/languages';
import {createTranslator} from '../strings/translator';
import {useSettings} from '../store/settingsStore';

const TRANSLATORS = Object.fromEntries(
  LANGUAGE_CODES.map(lang => [lang, createTranslator(lang)]),
);

export const useTranslator = () =>
  useSettings(state => TRANSLATORS[state.uiLang]);
