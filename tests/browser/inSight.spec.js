import THEMES from '../../src/data/themes.json';
import {ALL_LAYERS, LIFETIME} from '../support/storedData';
import {browserFlow as flow} from './browserFlow';

const SIZES = [
  {width: 844, height: 390},
  {width: 375, height: 667},
  {width: 360, height: 640},
];
const LAST_THEME = THEMES.at(-1);

const isInSight = (app, id) =>
  app.expect(app.byId(id)).toBeInViewport({ratio: 0.98});

const topOf = async (app, id) => (await app.byId(id).boundingBox()).y;

for (const size of SIZES) {
  const at = `at ${size.width}×${size.height}`;

  flow(`${at} the store's answer is on screen`, async app => {
    await app.page.setViewportSize(size);
    await app.launch({'test-store-mode': 'fail'});
    await app.tap('tab-settings', 'settings-restore');
    await isInSight(app, 'store-answer');
    await app.tap('settings-pro');
    for (const button of ['restore', 'buy-subscription']) {
      await app.tap(button);
      await app.reads('store-answer', 'could not finish');
      await isInSight(app, 'store-answer');
    }
    await app.setStoreMode('succeed');
    await app.tap('buy-lifetime');
    await isInSight(app, 'pro-done');
  });

  flow(
    `${at} the last theme opens in view, and the list keeps its place`,
    async app => {
      await app.page.setViewportSize(size);
      await app.launch();
      await app.tap('tab-library');
      await app.byId('theme-food').hover();
      await app.page.mouse.wheel(0, 2000);
      await app.tap(`theme-${LAST_THEME.id}`);
      await isInSight(app, `theme-${LAST_THEME.id}`);
      await isInSight(app, `phrase-${LAST_THEME.phraseIds[2]}`);

      const locked = `phrase-${LAST_THEME.phraseIds[3]}`;
      await app.byId(locked).scrollIntoViewIfNeeded();
      const top = await topOf(app, locked);
      await app.tap(
        locked,
        'close',
        'tab-stage',
        'open-note',
        'close',
        'tab-library',
      );
      app.expect(await topOf(app, locked)).toBe(top);
    },
  );

  flow(
    `${at} Practice shows every language, and its bank stays put`,
    async app => {
      await app.page.setViewportSize(size);
      await app.launch({settings: {layers: ALL_LAYERS}, entitlement: LIFETIME});
      await app.tap('open-practice');
      for (const lang of ALL_LAYERS) {
        await isInSight(app, `target-${lang}`);
      }
      for (const lang of ['ja', 'de', 'fr']) {
        await app.tap(`target-${lang}`);
        const bank = await app.ids('bank-');
        await isInSight(app, bank[0]);
        const top = await topOf(app, bank[0]);
        for (const chip of bank) {
          await app.tapInOneGo([chip]);
          app.expect(await topOf(app, bank[0])).toBe(top);
        }
      }
    },
  );

  flow(`${at} a notice covers nothing`, async app => {
    await app.page.setViewportSize(size);
    await app.launch({favourites: 'cut of'});
    const notice = await app.byId('notice').boundingBox();
    app
      .expect(await topOf(app, 'star'))
      .toBeGreaterThanOrEqual(notice.y + notice.height);
    await isInSight(app, 'tab-library');
  });
}
