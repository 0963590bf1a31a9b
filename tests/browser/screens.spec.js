import {readFile} from 'node:fs/promises';
import {LANGUAGE_CODES} from '../../src/config/languages';
import {browserFlow as flow} from './browserFlow';

// Each step's taps lead to another screen or dialog.
const TOUR = [
  [],
  ['onboarding-continue'],
  ['star', 'count-crossings'],
  ['token-ja-0'],
  ['next'],
  ['open-key'],
  ['close', 'chip-ja'],
  ['close', 'previous', 'add-layer'],
  ['open-pro'],
  ['close', 'open-note'],
  ['close', 'open-practice'],
  ['reveal'],
  ['close', 'open-share'],
  ['share-picture'],
  ['close', 'next', 'next', 'next'],
  ['tab-library', 'theme-food'],
  ['tab-favourites'],
  ['tab-settings'],
  ['reset'],
];

/** Runs in the page: controls and texts that a user could not use or read. */
const screenFaults = () => {
  const onShow = selector =>
    [...document.querySelectorAll(selector)].filter(
      element =>
        element.checkVisibility() &&
        !element.closest('[aria-hidden="true"], [data-testid="picture"]'),
    );
  const nameOf = element => element.ariaLabel ?? element.textContent;
  const controls = onShow(
    'button, input, [role="tab"], [role="radio"], [role="checkbox"], [role="switch"]',
  );
  return [
    ...controls
      .filter(control => !nameOf(control))
      .map(() => 'a control has no label'),
    ...controls
      .filter(
        control => Math.min(control.offsetWidth, control.offsetHeight) < 44,
      )
      .map(control => `"${nameOf(control)}" is too small`),
    ...onShow('[dir="auto"]')
      .filter(
        text =>
          text.scrollWidth > text.clientWidth + 1 ||
          text.getBoundingClientRect().right > innerWidth,
      )
      .map(text => `"${text.textContent}" is cut off`),
  ];
};

for (const language of LANGUAGE_CODES) {
  flow(
    `at 360 pt in ${language}, controls are labelled and large, and no text is cut off`,
    async app => {
      await app.page.setViewportSize({width: 360, height: 640});
      await app.launch({settings: null}, {language});
      for (const question of ['ui', 'base', 'learn']) {
        await app
          .expect(app.byId(`${question}-lang-ja`))
          .toBeInViewport({ratio: 1});
      }
      for (const taps of TOUR) {
        await app.tap(...taps);
        app.expect(await app.page.evaluate(screenFaults)).toEqual([]);
      }
    },
  );
}

flow(
  'the saved card is a whole, opaque PNG even on a short screen',
  async app => {
    await app.page.setViewportSize({width: 360, height: 400});
    await app.launch();
    await app.tap('open-share');
    const [download] = await Promise.all([
      app.page.waitForEvent('download'),
      app.tap('save-card'),
    ]);
    const bytes = [...(await readFile(await download.path()))];
    const image = await app.page.evaluate(async png => {
      const bitmap = await createImageBitmap(new Blob([new Uint8Array(png)]));
      const {width, height} = bitmap;
      const canvas = new OffscreenCanvas(width, height).getContext('2d');
      canvas.drawImage(bitmap, 0, 0);
      const pixels = top =>
        canvas.getImageData(0, top, width, height - top).data;
      return {
        height,
        isOpaque: pixels(0).every(
          (value, index) => index % 4 < 3 || value === 255,
        ),
        hasLastRow: pixels(height - 60).some(value => value < 100),
      };
    }, bytes);
    const {height} = await app.byId('card').boundingBox();
    app.expect(height).toBeGreaterThan(400);
    app
      .expect(image)
      .toEqual({height: Math.ceil(height), isOpaque: true, hasLastRow: true});
  },
);
