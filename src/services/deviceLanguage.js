import {FALLBACK_LANGUAGE, isLanguage} from '../config/languages';
import {preferredLanguages} from './preferredLanguages';

/** The first of the device's preferred languages that the app speaks. */
export const deviceLanguage = () =>
  preferredLanguages().find(isLanguage) ?? FALLBACK_LANGUAGE;
