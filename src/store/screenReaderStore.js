import {AccessibilityInfo} from 'react-native';
import {create} from 'zustand';

/** Whether a phone's screen reader is on. */
export const useScreenReader = create(set => {
  const follow = isOn => set({isOn});
  AccessibilityInfo.isScreenReaderEnabled().then(isOn => isOn && follow(isOn));
  AccessibilityInfo.addEventListener('screenReaderChanged', follow);
  return {isOn: false};
});
