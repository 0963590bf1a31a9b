import {useEffect, useRef} from 'react';
import {spotCentre} from '../../../alignment';
import {useStage} from '../../../store/stageStore';

/**
 * A ref for a ScrollView along `axis`. It starts each phrase from its
 * beginning, and brings each spot to its middle as the user steps to it.
 */
export const usePictureScroll = (phraseId, layout, axis, viewLength) => {
  const ref = useRef(null);
  const overflows = (axis === 'x' ? layout.width : layout.height) > viewLength;

  useEffect(() => {
    if (overflows) {
      ref.current.scrollTo({[axis]: 0, animated: false});
    }
  }, [phraseId, axis, overflows]);

  useEffect(
    () =>
      useStage.subscribe(({isolation}) => {
        if (isolation?.spot) {
          const start = spotCentre(layout, isolation)[axis] - viewLength / 2;
          ref.current.scrollTo({[axis]: Math.max(0, start), animated: false});
        }
      }),
    [layout, axis, viewLength],
  );
  return ref;
};
