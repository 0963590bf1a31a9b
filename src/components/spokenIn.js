import {Platform} from 'react-native';

/**
 * The props of a control that is named by `text` in a language of its own.
 * VoiceOver takes its voice from the control, and not from the text inside.
 * A browser gives a button no value, so there the `details` join the label.
 */
export const spokenIn = (lang, text, details) => {
  const said = details.filter(Boolean);
  return Platform.OS === 'web'
    ? {'aria-label': [text, ...said].join(', ')}
    : {
        accessibilityLanguage: lang,
        'aria-label': text,
        'aria-valuetext': said.join(', ') || undefined,
      };
};
