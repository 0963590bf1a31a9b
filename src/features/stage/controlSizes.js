import {clamp} from '../../utils/numbers';

// The room that the Stage's controls take from its picture.
export const HEADER_HEIGHT = 52;
export const ACTION_BAR_HEIGHT = 58;
export const CARD_FOOTER_HEIGHT = 52;
export const PANEL_GAP = 6;

// Controls grow less than words do, so that large text leaves a picture.
export const MAX_CONTROL_SCALE = 1.3;
export const MAX_PANEL_SCALE = 1.75;

// The counts and one lesson.
const PANEL_STRIP = 98;
const TALLEST_PANEL = 280;
const LARGEST_SHARE = 0.42;
const ROOM_FOR_A_ROW = 88;

/** The lesson panel takes what the rows do not need, whatever the phrase. */
export const panelHeight = (room, rowCount, fontScale) => {
  const scale = clamp(fontScale, 1, MAX_PANEL_SCALE);
  const spare = room - CARD_FOOTER_HEIGHT - rowCount * ROOM_FOR_A_ROW * scale;
  const wanted = Math.min(spare, room * LARGEST_SHARE, TALLEST_PANEL * scale);
  return Math.round(Math.max(wanted, PANEL_STRIP * scale));
};

/** A phone on its side has no height to spare, so the controls go beside. */
export const sidePanelWidth = ({width, height}) =>
  height < 500 && width > 540 ? clamp(width * 0.42, 280, 340) : 0;
