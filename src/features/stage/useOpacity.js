import {isLit} from '../../alignment';
import {DIMMED_OPACITY} from '../../config/look';
import {useStage} from '../../store/stageStore';

/** Each part listens for itself, so a tap redraws only those that change. */
export const useOpacity = subject =>
  useStage(state => (isLit(state.isolation, subject) ? 1 : DIMMED_OPACITY));
