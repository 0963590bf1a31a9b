import {Animated, Pressable, StyleSheet, useAnimatedValue} from 'react-native';
import {G} from 'react-native-svg';
import {useDimming} from './useDimming';

const AnimatedG = Animated.createAnimatedComponent(G);

const useFade = (subject, useNativeDriver) => {
  const opacity = useAnimatedValue(1);
  useDimming(subject, (toValue, duration) =>
    Animated.timing(opacity, {toValue, duration, useNativeDriver}).start(),
  );
  return opacity;
};

/** A button at `box` that dims when its `subject` is outside the isolation. */
export const FadingButton = ({subject, box, style, ...props}) => (
  <Animated.View style={[box, {opacity: useFade(subject, true)}]}>
    <Pressable
      style={state => [StyleSheet.absoluteFill, style(state)]}
      {...props}
    />
  </Animated.View>
);

/**
 * A group that dims inside an Svg, where the native driver does not reach. Its
 * own `opacity` would cost Android a picture-sized bitmap on every frame.
 */
export const FadingGroup = ({subject, children}) => {
  const opacity = useFade(subject, false);
  return (
    <AnimatedG strokeOpacity={opacity} fillOpacity={opacity}>
      {children}
    </AnimatedG>
  );
};
