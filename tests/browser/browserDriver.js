import {expect} from '@playwright/test';
import {keyOf} from '../support/storedData';
import {withChecks} from '../support/withChecks';
import {prepareDevice} from './prepareDevice';

// Screens and tabs that lie under the open one stay in the page.
const ON_SHOW = ':not([aria-hidden="true"] [data-testid]:not(svg *))';

// Longer and wider than what the app takes for a double tap.
const PAUSE_MS = 450;
const SAME_PLACE = 8;
const ARROWS = ['next', 'previous'];

const toHex = colour =>
  `#${colour
    .match(/\d+/g)
    .slice(0, 3)
    .map(channel => Number(channel).toString(16).padStart(2, '0'))
    .join('')}`.toUpperCase();

/** Drives the web build in Chromium, with the same calls as the phone driver. */
export const createBrowserDriver = (page, appUrl) => {
  const shown = selector =>
    page.locator(selector + ON_SHOW).filter({visible: true});
  const byId = id => shown(`[data-testid="${id}"]`).last();

  const centreOf = async id => {
    const {x, y, width, height} = await byId(id).boundingBox();
    return [x + width / 2, y + height / 2];
  };

  const drag = async (from, to, onceHeld) => {
    await page.mouse.move(...from);
    await page.mouse.down();
    await onceHeld?.();
    await page.mouse.move(...to, {steps: 8});
    await page.mouse.up();
  };

  // Like a person, this looks before it taps again in the same place.
  let last = {point: [0, 0]};
  const aimAt = async id => {
    await byId(id).scrollIntoViewIfNeeded();
    const point = await centreOf(id);
    const distance = Math.hypot(
      ...point.map((n, axis) => n - last.point[axis]),
    );
    if (distance < SAME_PLACE && !(id === last.id && ARROWS.includes(id))) {
      await page.waitForTimeout(PAUSE_MS);
    }
    last = {id, point};
    return point;
  };

  const doubleTapAt = async (point, gap = 150) => {
    await page.mouse.click(...point);
    await page.waitForTimeout(gap);
    await page.mouse.click(...point);
    await page.waitForTimeout(PAUSE_MS);
  };

  return {
    page,
    centreOf,
    doubleTapAt,
    byId,
    start: async ({now, colorScheme, ...device}) => {
      await page.emulateMedia({colorScheme});
      await page.clock.setSystemTime(new Date(now));
      await page.addInitScript(prepareDevice, device);
      await page.goto(appUrl);
    },
    openSecondTab: async () => {
      const second = await page.context().newPage();
      await second.goto(appUrl);
      return appAt(second, appUrl);
    },
    relaunch: () => page.reload(),
    eventually: check =>
      expect(check).toPass({timeout: 15000, intervals: [25]}),
    tap: async id => {
      await aimAt(id);
      await byId(id).click();
    },
    doubleTap: async id => doubleTapAt(await aimAt(id)),
    back: () => page.goBack(),
    touchStage: () => byId('streak').click(),
    wait: ms => page.clock.runFor(ms),
    setTime: moment => page.clock.setSystemTime(new Date(moment)),
    takeWriteSizes: () => page.evaluate(() => window.written.splice(0)),
    tapInOneGo: ids =>
      page.evaluate(async all => {
        const targetOf = id => document.querySelector(`[data-testid="${id}"]`);
        for (const id of all) {
          targetOf(id)?.click();
          await null;
        }
      }, ids),
    tapBlank: () => byId('picture').click({position: {x: 150, y: 3}}),
    type: (id, text) => byId(id).fill(text),
    dragChip: async (lang, ontoLang) =>
      drag(
        await centreOf(`chip-${lang}`),
        await centreOf(`chip-${ontoLang}`),
        () => byId('lifted-row').waitFor(),
      ),
    swipe: async (phraseId, distance) => {
      const [x, y] = await centreOf(`phrase-${phraseId}`);
      await drag([x + 80, y], [x + 80 - distance, y]);
    },
    // In the order of the page, or of the screen where a list reuses its rows.
    ids: prefix =>
      page
        .locator(`[data-testid^="${prefix}"]${ON_SHOW}`)
        .evaluateAll(elements => {
          const place = element =>
            element.dataset.testid.startsWith('phrase-')
              ? element.getBoundingClientRect().top
              : 0;
          return elements
            .filter(element => element.checkVisibility())
            .sort((a, b) => place(a) - place(b))
            .map(element => element.dataset.testid);
        }),
    text: id =>
      id ? byId(id).textContent() : page.locator('body').innerText(),
    label: id => byId(id).getAttribute('aria-label'),
    isDisabled: id => byId(id).isDisabled(),
    opacity: id =>
      page.getByTestId(id).evaluate(function opacityOf(element) {
        return element
          ? getComputedStyle(element).opacity * opacityOf(element.parentElement)
          : 1;
      }),
    colour: async (id, property) =>
      toHex(
        await byId(id).evaluate(
          (element, name) => getComputedStyle(element)[name],
          property,
        ),
      ),
    disk: () => page.evaluate(() => ({...localStorage})),
    setFaults: faults => page.evaluate(next => (window.faults = next), faults),
    setStoreMode: mode =>
      page.evaluate(
        entry => localStorage.setItem(...entry),
        [keyOf('test-store-mode'), mode],
      ),
    returnAt: async moment => {
      await page.clock.setSystemTime(new Date(moment));
      await page.evaluate(() =>
        document.dispatchEvent(new Event('visibilitychange')),
      );
    },
    sharedFiles: () => page.evaluate(() => window.sharedFiles),
  };
};

/** The app in a page, with the checks that flows use. */
export const appAt = (page, appUrl) =>
  withChecks(createBrowserDriver(page, appUrl), expect);
