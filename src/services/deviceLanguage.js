import {getLocales} from 'expo-localization';
import {FALLBACK_LANGUAGE, isLanguage} from '../config/languages';

/** The first of the device's preferred languages that the app speaks. */
export const deviceLanguage = () =>
  getLocales()
    .map(locale => locale.languageCode)
    .find(isLanguage) ?? FALLBACK_LANGUAGE;
