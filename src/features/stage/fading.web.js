import {StyleSheet, View} from 'react-native';
import {G} from 'react-native-svg';
import {FADE_MS} from '../../config/look';
import {prefersReducedMotion} from '../../services/reducedMotion';
import {useOpacity} from './useOpacity';

// Animated has no native driver in a browser; a CSS transition does that job.
const useFade = subject => [
  !prefersReducedMotion() && styles.fade,
  {opacity: useOpacity(subject)},
];

export const FadingView = ({subject, style, children}) => (
  <View style={[style, useFade(subject)]}>{children}</View>
);

export const FadingGroup = ({subject, children}) => (
  <G style={StyleSheet.flatten(useFade(subject))}>{children}</G>
);

const styles = StyleSheet.create({
  fade: {transitionProperty: 'opacity', transitionDuration: `${FADE_MS}ms`},
});
