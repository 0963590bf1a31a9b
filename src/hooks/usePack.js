import {useEffect, useEffectEvent} from 'react';
import {loadPack, usePacks} from '../store/packStore';

/** A pack's `value` once it is in, or that it `hasFailed`, with a `retry`. */
export const usePack = pack => {
  const value = usePacks(packs => packs[pack.key]?.value);
  const hasFailed = usePacks(packs => packs[pack.key]?.hasFailed);
  const load = useEffectEvent(() => loadPack(pack));
  useEffect(() => {
    load();
  }, [pack.key]);
  return {value, hasFailed, retry: () => loadPack(pack)};
};
