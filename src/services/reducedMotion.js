import {AccessibilityInfo} from 'react-native';

let isReduced = false;
const remember = value => (isReduced = value);

AccessibilityInfo.isReduceMotionEnabled().then(remember);
AccessibilityInfo.addEventListener('reduceMotionChanged', remember);

export const prefersReducedMotion = () => isReduced;
