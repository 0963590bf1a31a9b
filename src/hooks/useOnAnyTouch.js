import {useEffect} from 'react';

const listeners = new Set();

/** For the app's root view. It hears each touch and leaves it to its target. */
export const reportTouch = () => {
  listeners.forEach(listener => listener());
  return false;
};

export const useOnAnyTouch = action =>
  useEffect(() => {
    listeners.add(action);
    return () => listeners.delete(action);
  }, [action]);
