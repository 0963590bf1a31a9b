// Lengths are in points unless the name ends in EM.
export const CARD_MARGIN = 8;
export const MAX_CARD_WIDTH = 760;
export const CHIP_COLUMN = 44;
export const NARROWEST_SCREEN = 360;

export const MIN_TYPE = 14;
// Down to this size, words shrink to keep air between them and room for their
// threads. Below it they shrink only where that saves panning or scrolling.
export const COMFORTABLE_TYPE = 17;
export const MAX_PHONE_TYPE = 22;
export const MAX_TABLET_TYPE = 32;

export const LINE_HEIGHT_EM = 1.4;
export const MIN_WORD_SPACE_EM = 0.4;
export const COMFORTABLE_WORD_SPACE_EM = 0.65;
export const MAX_WORD_SPACE_EM = 1.5;
export const GLUED_SPACE_EM = 0.1;

export const PADDING = {left: 2, right: 8, top: 18, bottom: 12};

// The band is the open height between two rows, where threads run. Its minimum
// holds for the average band.
export const MIN_BAND = 32;
export const MIN_BAND_EM = 1.75;
export const MAX_BAND_EM = 4.6;
export const LANDING_SPACE = 6;
