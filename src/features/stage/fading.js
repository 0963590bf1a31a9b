import {useEffect, useRef, useState} from 'react';
import {Animated} from 'react-native';
import {G} from 'react-native-svg';
import {FADE_MS} from '../../config/look';
import {prefersReducedMotion} from '../../services/reducedMotion';
import {useOpacity} from './useOpacity';

const AnimatedG = Animated.createAnimatedComponent(G);

const useFade = (subject, useNativeDriver) => {
  const toValue = useOpacity(subject);
  const [opacity] = useState(() => new Animated.Value(toValue));
  const shown = useRef(toValue);
  useEffect(() => {
    if (shown.current !== toValue) {
      shown.current = toValue;
      const duration = prefersReducedMotion() ? 0 : FADE_MS;
      Animated.timing(opacity, {toValue, duration, useNativeDriver}).start();
    }
  }, [opacity, toValue, useNativeDriver]);
  return opacity;
};

/** A view that dims when its `subject` is outside the isolation. */
export const FadingView = ({subject, style, children}) => (
  <Animated.View style={[style, {opacity: useFade(subject, true)}]}>
    {children}
  </Animated.View>
);

/** The same inside an Svg, where the native driver does not reach. */
export const FadingGroup = ({subject, children}) => (
  <AnimatedG opacity={useFade(subject, false)}>{children}</AnimatedG>
);
