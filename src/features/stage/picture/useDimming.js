import {useLayoutEffect, useRef} from 'react';
import {isLit} from '../../../alignment';
import {DIMMED_OPACITY, FADE_MS} from '../../../config/look';
import {prefersReducedMotion} from '../../../services/reducedMotion';
import {useStage} from '../../../store/stageStore';

/**
 * Calls `fadeTo(opacity, ms)` when `subject` enters or leaves the isolation.
 * It goes round React, so that a tap renders none of the fifty parts it dims.
 */
export const useDimming = (subject, fadeTo) => {
  const shown = useRef(1);
  useLayoutEffect(() => {
    const follow = ({isolation}) => {
      const opacity = isLit(isolation, subject) ? 1 : DIMMED_OPACITY;
      if (opacity !== shown.current) {
        shown.current = opacity;
        fadeTo(opacity, prefersReducedMotion() ? 0 : FADE_MS);
      }
    };
    follow(useStage.getState());
    return useStage.subscribe(follow);
  });
};
