import {useRef} from 'react';
import {Pressable} from 'react-native';
import {useDimming} from './useDimming';

// Animated has no native driver in a browser; a CSS transition does that job.
const useFade = (subject, isGradual) => {
  const ref = useRef(null);
  useDimming(subject, (opacity, ms) => {
    const transition = `opacity ${isGradual ? ms : 0}ms`;
    Object.assign(ref.current.style, {opacity, transition});
  });
  return ref;
};

// Words switch at once: fifty transitions would each need a compositor layer,
// which delays the first frame.
export const FadingButton = ({subject, box, style, ...props}) => (
  <Pressable
    ref={useFade(subject, false)}
    style={state => [box, style(state)]}
    {...props}
  />
);

export const FadingGroup = ({subject, children}) => (
  <g ref={useFade(subject, true)}>{children}</g>
);
