import {useEffect, useMemo} from 'react';
import {create} from 'zustand';
import {LANGUAGE_CODES} from '../../config/languages';
import {LISTINGS} from '../../data/catalogue';
import {sentenceOf} from '../../data/sentenceOf';
import {usePack} from '../../hooks/usePack';
import {loadPack} from '../../store/packStore';
import {useSettings} from '../../store/settingsStore';

// The Library is drawn first.
const START_AFTER_MS = 150;
// A keystroke waits for one slice at most.
const SLICE_MS = 8;

const useIndexes = create(() => ({indexes: []}));

const indexInSlices = steps => {
  const deadline = Date.now() + SLICE_MS;
  do {
    const {done, value: finished} = steps.next();
    if (done) {
      return;
    }
    if (finished) {
      useIndexes.setState(({indexes}) => ({indexes: [...indexes, finished]}));
    }
  } while (Date.now() < deadline);
  setTimeout(indexInSlices, 0, steps);
};

const SEARCH = {
  key: 'search',
  load: async () => {
    const {buildIndexes, searchPhrases} = await import('./search');
    const {baseLang, uiLang} = useSettings.getState();
    const likeliestFirst = [...new Set([baseLang, uiLang, ...LANGUAGE_CODES])];
    // The sentences are handed over, because a module that two web chunks
    // import moves into the launch's.
    const steps = buildIndexes(likeliestFirst, LISTINGS, sentenceOf);
    setTimeout(indexInSlices, 0, steps);
    return searchPhrases;
  },
};

/** Starts loading and indexing, so that both are done before the first key. */
export const usePrepareSearch = () =>
  useEffect(() => {
    const timer = setTimeout(loadPack, START_AFTER_MS, SEARCH);
    return () => clearTimeout(timer);
  }, []);

/** The `results` in the languages indexed so far: all, once it `isComplete`. */
export const useSearch = query => {
  const {value: searchPhrases, hasFailed, retry} = usePack(SEARCH);
  const indexes = useIndexes(state => state.indexes);
  const baseLang = useSettings(state => state.baseLang);
  const results = useMemo(
    () => searchPhrases?.(indexes, query, baseLang) ?? [],
    [searchPhrases, indexes, query, baseLang],
  );
  const isComplete = indexes.length === LANGUAGE_CODES.length;
  return {results, isComplete, hasFailed, retry};
};
