import {PALETTES} from '../../src/config/palette';

const channels = colour =>
  colour.startsWith('#')
    ? [...colour.match(/\w\w/g).map(hex => parseInt(hex, 16)), 1]
    : colour.match(/[\d.]+/g).map(Number);

const luminance = (colour, ground = colour) => {
  const [top, under] = [colour, ground].map(channels);
  const [red, green, blue] = [0, 1, 2]
    .map(index => (top[index] * top[3] + under[index] * (1 - top[3])) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

describe.each(Object.entries(PALETTES))('%s', (_name, palette) => {
  const contrast = (ink, paper) => {
    const pair = [luminance(ink), luminance(paper, palette.card)];
    return (Math.max(...pair) + 0.05) / (Math.min(...pair) + 0.05);
  };

  test.each([
    ...['text', 'quiet', 'right', 'wrong'].flatMap(ink =>
      ['page', 'card', 'tile'].map(paper => [ink, paper]),
    ),
    ['onAccent', 'accent'],
    ['onAccent', 'chosen'],
  ])('%s on %s has a contrast of 4.5', (ink, paper) => {
    expect(contrast(palette[ink], palette[paper])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(palette.threads)('the thread %s has a contrast of 3', thread => {
    expect(contrast(thread, palette.card)).toBeGreaterThanOrEqual(3);
  });
});
