import {useEffect} from 'react';
import {AppState} from 'react-native';

export const useOnForeground = action =>
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        action();
      }
    });
    return () => subscription.remove();
  }, [action]);
