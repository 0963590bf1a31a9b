// Each weight is a family of its own, since Android cannot pick a weight from
// a font loaded at run time.
export const FONTS = {
  regular: 'Nunito-SemiBold',
  bold: 'Nunito-Bold',
  japanese: 'NotoSansJP-Medium',
  // The same face with the characters of the Japanese translations as well.
  japaneseFull: 'NotoSansJP-Full',
};

export const RADIUS = {card: 28, tile: 20, button: 15};

export const leafCorners = radius => ({
  borderRadius: radius,
  borderBottomLeftRadius: 2,
});

export const TOUCH_TARGET = 44;
export const MAX_PAGE_WIDTH = 600;
export const TAB_BAR_HEIGHT = 54;
export const DIMMED_OPACITY = 0.25;
