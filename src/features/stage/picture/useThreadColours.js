import {usePalette} from '../../../hooks/usePalette';

/** Colours follow the concepts' English order, so no change of rows moves them. */
export const useThreadColours = phrase => {
  const {threads} = usePalette();
  return Object.fromEntries(
    phrase.concepts.map(({id, order}) => [id, threads[order]]),
  );
};
