export const LANGUAGES = [
  {code: 'tr', nativeName: 'Türkçe', rtl: false},
  {code: 'en', nativeName: 'English', rtl: false},
  {code: 'es', nativeName: 'Español', rtl: false},
  {code: 'de', nativeName: 'Deutsch', rtl: false},
  {code: 'fr', nativeName: 'Français', rtl: false},
  {code: 'it', nativeName: 'Italiano', rtl: false},
  {code: 'pt', nativeName: 'Português', rtl: false},
  {code: 'ja', nativeName: '日本語', rtl: false},
];

export const LANGUAGE_CODES = LANGUAGES.map(language => language.code);

export const FALLBACK_LANGUAGE = 'en';

export const isLanguage = code => LANGUAGE_CODES.includes(code);

export const nativeName = code =>
  LANGUAGES.find(language => language.code === code).nativeName;
