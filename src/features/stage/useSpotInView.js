import {useEffect, useRef} from 'react';
import {spotCentre} from '../../alignment';
import {useStage} from '../../store/stageStore';

/**
 * A ref for a ScrollView along `axis`, which brings each spot to its middle as
 * the user steps to it.
 */
export const useSpotInView = (layout, axis, viewLength) => {
  const ref = useRef(null);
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
