import fc from 'fast-check';

export const holds = (property, numRuns = 300) =>
  fc.assert(property, {seed: 8, numRuns});

export const sample = (arbitrary, numRuns, seed = 8) =>
  fc.sample(arbitrary, {seed, numRuns});
