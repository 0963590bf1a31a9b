import {useEffect} from 'react';
import {marksCentre} from '../../../alignment';
import {isolate} from '../../../lessons/isolation';
import {useStage} from '../../../store/stageStore';

/**
 * Steers a ScrollView along `axis`. It starts each phrase from its beginning,
 * and brings the place of a lit lesson to its middle.
 */
export const usePictureScroll = (ref, scene, layout, axis, viewLength) => {
  const overflows = (axis === 'x' ? layout.width : layout.height) > viewLength;
  const phraseId = scene.phrase.id;

  useEffect(() => {
    if (overflows) {
      ref.current.scrollTo({[axis]: 0, animated: false});
    }
  }, [ref, phraseId, axis, overflows]);

  useEffect(() => {
    const follow = ({pick, phraseId: openId}, before) => {
      const isNew = pick && pick !== before?.pick && openId === scene.phrase.id;
      const centre = isNew && marksCentre(layout, isolate(scene, pick).marks);
      if (centre) {
        const start = Math.max(0, centre[axis] - viewLength / 2);
        ref.current.scrollTo({[axis]: start, animated: false});
      }
    };
    if (overflows) {
      follow(useStage.getState());
      return useStage.subscribe(follow);
    }
  }, [ref, scene, layout, axis, viewLength, overflows]);
};
