// expo-localization would start up Intl, which costs the launch a twentieth of its time.
export const preferredLanguages = () =>
  navigator.languages.map(tag => tag.split('-')[0]);
