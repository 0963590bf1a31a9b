import {keyOf} from './records';

/** Calls `onChange` whenever another tab changes the record of that name. */
export const watchOtherTabs = (name, onChange) =>
  window.addEventListener('storage', ({key}) => {
    // No key means that all of the site's storage was cleared.
    if (key === null || key === keyOf(name)) {
      onChange();
    }
  });
