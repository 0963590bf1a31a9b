import {Platform} from 'react-native';

export const SCREEN_OPTIONS = {
  headerShown: false,
  // A browser drops the layout of a screen under an opaque one, and a list
  // there loses its place. ScreenFrame hides the covered screen instead.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
};
