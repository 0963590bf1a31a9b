import {useEffect, useEffectEvent} from 'react';

// What is open over the Stage, topmost last. Each has a history entry for Back
// to use up. One that is closed in another way leaves its entry to the next.
const opened = [];

const entriesHeld = () => history.state?.entriesHeld ?? 0;
let heldBefore = entriesHeld();

window.addEventListener('popstate', () => {
  const wentBack = entriesHeld() < heldBefore;
  heldBefore = entriesHeld();
  if (wentBack && opened.length) {
    opened.at(-1).close();
  } else if (wentBack) {
    history.back();
  }
});

window.addEventListener('keydown', ({key}) => {
  if (key === 'Escape' && opened.at(-1)?.closesOnEscape) {
    opened.at(-1).close();
  }
});

/** While there is an `onClose`, the browser's Back calls it and stays in the app. */
export const useCloseOnBack = (onClose, {closesOnEscape = false} = {}) => {
  const close = useEffectEvent(() => onClose());
  const isOpen = Boolean(onClose);
  useEffect(() => {
    if (!isOpen) {
      return;
    }
    const entry = {close: () => close(), closesOnEscape};
    opened.push(entry);
    if (entriesHeld() < opened.length) {
      heldBefore = entriesHeld() + 1;
      history.pushState({entriesHeld: heldBefore}, '');
    }
    return () => opened.splice(opened.indexOf(entry), 1);
  }, [isOpen, closesOnEscape]);
};
