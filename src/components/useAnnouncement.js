import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** iOS has no live regions, so there a change has to be spoken on request. */
export const useAnnouncement = message =>
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
