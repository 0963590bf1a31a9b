import {useRef, useState} from 'react';

/** Runs one task at a time, so a double tap acts once, and keeps its outcome. */
export const useSingleTask = () => {
  const running = useRef(false);
  const [state, setState] = useState({isBusy: false});
  const run = async task => {
    if (running.current) {
      return;
    }
    running.current = true;
    setState({isBusy: true});
    const outcome = await task();
    running.current = false;
    setState({isBusy: false, outcome});
  };
  return {...state, run};
};
