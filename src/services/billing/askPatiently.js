import pTimeout from 'p-timeout';

const PATIENCE_MS = 15000;

/** The store's `answer`, or `instead` once the store has been silent too long. */
export const askPatiently = (answer, instead) =>
  pTimeout(answer, {milliseconds: PATIENCE_MS, fallback: () => instead});
