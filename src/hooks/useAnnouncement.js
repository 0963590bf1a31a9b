import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** A browser has live regions; on a phone a change is spoken on request. */
export const useAnnouncement = message =>
  useEffect(() => {
    if (message && Platform.OS !== 'web') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
