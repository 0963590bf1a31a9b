import {clamp} from '../../utils/numbers';

// The room that the Stage's controls take from its card.
export const HEADER_HEIGHT = 52;
export const CAPTION_HEIGHT = 74;
export const ACTION_BAR_HEIGHT = 54;
export const CARD_FOOTER_HEIGHT = 58;

// Controls grow less than words do, so that large text leaves a picture.
export const MAX_CONTROL_SCALE = 1.3;

/** A phone on its side has no height to spare, so the controls go beside. */
export const sidePanelWidth = ({width, height}) =>
  height < 500 && width > 540 ? clamp(width * 0.42, 280, 340) : 0;
