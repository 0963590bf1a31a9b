import {useMemo} from 'react';
import {listingOf} from '../data/catalogue';
import {buildScene} from '../lessons/buildScene';
import {isolate} from '../lessons/isolation';
import {themePack} from '../services/packs';
import {useStage} from '../store/stageStore';
import {usePack} from './usePack';
import {useTranslator} from './useTranslator';

/** The pack of the open phrase's theme. */
export const useOpenTheme = () => {
  const t = useTranslator();
  const themeId = useStage(state => listingOf(state.phraseId).theme.id);
  return usePack(themePack(themeId, t.lang));
};

/** The open phrase in the rows on show, or nothing until its theme is in. */
export const useScene = () => {
  const t = useTranslator();
  const {orderInTheme} = listingOf(useStage(state => state.phraseId));
  const langs = useStage(state => state.langs);
  const phrase = useOpenTheme().value?.[orderInTheme];
  return useMemo(
    () => phrase && buildScene(phrase, langs, t),
    [phrase, langs, t],
  );
};

export const useIsolation = scene => {
  const pick = useStage(state => state.pick);
  return useMemo(() => pick && isolate(scene, pick), [scene, pick]);
};
