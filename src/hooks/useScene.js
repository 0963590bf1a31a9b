import {useMemo} from 'react';
import {findSpots} from '../alignment';
import {loadPhrase, rowsOf} from '../data/catalogue';
import {useIsPro} from '../store/entitlementStore';
import {layerLimit, visibleLangs} from '../rules/layers';
import {openablePhraseId} from '../rules/phraseAccess';
import {useSettings} from '../store/settingsStore';

export const useOpenPhrase = () => {
  const isPro = useIsPro();
  return loadPhrase(
    useSettings(state => openablePhraseId(state.lastPhraseId, isPro)),
  );
};

/** The open phrase in the visible languages, base first, with its spots. */
export const useScene = () => {
  const phrase = useOpenPhrase();
  const limit = layerLimit(useIsPro());
  const baseLang = useSettings(state => state.baseLang);
  const layers = useSettings(state => state.layers);
  return useMemo(() => {
    const langs = visibleLangs({baseLang, layers}, limit);
    const rows = rowsOf(phrase, langs);
    return {phrase, langs, rows, spots: findSpots(rows)};
  }, [phrase, baseLang, layers, limit]);
};
