import {useMemo, useState} from 'react';
import {moveLayer} from '../../../rules/layers';

/** The row order to show while a layer is held over another's place. */
export const useRowDrag = langs => {
  // `{lang, layerIndex}` of the held layer, and where it would land.
  const [held, hold] = useState(null);
  const previewLangs = useMemo(() => {
    if (!held) {
      return langs;
    }
    const [baseLang, ...layers] = langs;
    const moved = moveLayer(
      {layers},
      held.lang,
      held.layerIndex,
      layers.length,
    );
    return [baseLang, ...moved.layers];
  }, [langs, held]);
  return {liftedLang: held?.lang, previewLangs, hold};
};
