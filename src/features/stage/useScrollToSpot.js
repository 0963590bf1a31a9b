import {useEffect, useRef} from 'react';
import {useStage} from '../../store/stageStore';

/** On a short screen, brings each spot into view as the user steps to it. */
export const useScrollToSpot = (layout, viewHeight) => {
  const scrollRef = useRef(null);
  useEffect(
    () =>
      useStage.subscribe(({isolation}) => {
        const rows = layout.rows.filter(row =>
          isolation?.markedLangs?.includes(row.lang),
        );
        if (rows.length) {
          const middle = (rows[0].top + rows[rows.length - 1].foot) / 2;
          const y = Math.max(0, middle - viewHeight / 2);
          scrollRef.current.scrollTo({y, animated: false});
        }
      }),
    [layout, viewHeight],
  );
  return scrollRef;
};
