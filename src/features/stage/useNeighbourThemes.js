import {useEffect} from 'react';
import {listingOf, THEMES} from '../../data/catalogue';
import {useTranslator} from '../../hooks/useTranslator';
import {preparePhrase} from '../../store/stageStore';

// Late enough to leave the first picture the processor to itself.
const DELAY_MS = 150;

/** Loads the themes on either side ahead, so Next and Previous show no blank. */
export const useNeighbourThemes = phraseId => {
  const {lang} = useTranslator();
  const {order} = listingOf(phraseId).theme;
  useEffect(() => {
    const timer = setTimeout(() => {
      for (const step of [1, THEMES.length - 1]) {
        preparePhrase(THEMES[(order + step) % THEMES.length].phraseIds[0]);
      }
    }, DELAY_MS);
    return () => clearTimeout(timer);
  }, [order, lang]);
};
