import {
  LINE_HEIGHT_EM,
  MAX_BAND_EM,
  MIN_BAND,
  MIN_BAND_EM,
} from '../config/stageMetrics.js';

/** Every length that follows from the words' type size. */
export const typeScale = (size, showGlosses) => {
  const smallSize = Math.max(10, 3.7 + size * 0.45);
  return {
    size,
    showGlosses,
    lineHeight: Math.round(size * LINE_HEIGHT_EM),
    smallSize,
    smallLineHeight: Math.round(smallSize * 1.3),
    minBand: Math.max(MIN_BAND, Math.round(size * MIN_BAND_EM)),
    maxBand: Math.round(size * MAX_BAND_EM),
    circleRadius: 2.7 + size * 0.2,
    stroke: 1.3 + size * 0.055,
  };
};
