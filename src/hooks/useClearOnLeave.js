import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

/** Sets a message to null when the user leaves its screen, before it goes stale. */
export const useClearOnLeave = setMessage =>
  useFocusEffect(useCallback(() => () => setMessage(null), [setMessage]));
