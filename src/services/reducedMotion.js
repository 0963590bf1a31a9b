import {AccessibilityInfo} from 'react-native';

let isReduced = false;
const remember = value => (isReduced = value);

/** Follows the system's setting until the returned function is called. */
export const watchReducedMotion = () => {
  AccessibilityInfo.isReduceMotionEnabled().then(remember);
  const subscription = AccessibilityInfo.addEventListener(
    'reduceMotionChanged',
    remember,
  );
  return () => subscription.remove();
};

export const prefersReducedMotion = () => isReduced;
