import {favouritesOf} from '../support/storedData';
import {browserFlow as flow} from './browserFlow';

const focusedId = app =>
  app.page.evaluate(() => document.activeElement.dataset.testid);

flow(
  'Escape closes a dialog, then the screen beneath, and never a tab',
  async app => {
    const escape = () => app.page.keyboard.press('Escape');
    await app.launch();
    await app.tap('tab-settings', 'settings-pro', 'open-privacy');
    await app.page.getByRole('dialog').waitFor();
    await escape();
    await app.lacks('backdrop');
    await app.shows('buy-lifetime');
    await escape();
    await app.lacks('buy-lifetime');
    await escape();
    await app.shows('settings-pro');
  },
);

flow('with nothing left to close, one Back leaves the app', async app => {
  await app.launch();
  await app.tap('tab-settings', 'settings-pro', 'close', 'tab-stage');
  await app.page.evaluate(() => history.back());
  await app.page.waitForURL('about:blank');
});

flow(
  'focus moves into a screen, stays off those beneath, and returns',
  async app => {
    const {keyboard} = app.page;
    await app.launch();
    await app.byId('open-share').focus();
    await keyboard.press('Enter');
    await app.shows('card');
    await keyboard.press('Tab');
    app.expect(await focusedId(app)).toBe('close');
    await keyboard.press('Enter');
    await app.eventually(async () =>
      app.expect(await focusedId(app)).toBe('open-share'),
    );

    await app.byId('tab-library').focus();
    await keyboard.press('Enter');
    await app.shows('search-field');
    await keyboard.press('Tab');
    app.expect(await focusedId(app)).toBe('search-field');
  },
);

flow('with the network really off, Pro asks to connect', async app => {
  await app.launch();
  await app.tap('add-layer', 'open-pro');
  await app.shows('buy-lifetime');
  // The app's own files still arrive, as they would from its service worker.
  await app.page.route(/\.js$/, route =>
    route.fulfill({path: `dist${new URL(route.request().url()).pathname}`}),
  );
  await app.page.context().setOffline(true);
  await app.tap('buy-lifetime');
  await app.says('Connect to buy or restore.');
  await app.tap('close', 'add-layer', 'open-pro');
  await app.shows('reload-plans');
  app.expect(await app.stored('entitlement')).toBeUndefined();
});

flow('a share sheet that the browser refuses is reported', async app => {
  await app.launch({}, {faults: {refusesSharing: true}});
  await app.tap('open-share', 'share-card');
  await app.says('Sharing could not be opened.');
});

for (const gap of [120, 200]) {
  flow(
    `two taps ${gap} ms apart, right over the dialog's button, delete nothing`,
    async app => {
      await app.page.setViewportSize({width: 412, height: 915});
      await app.launch({favourites: favouritesOf('thanks')});
      await app.tap('tab-settings', 'reset');
      const [x, y] = await app.centreOf('confirm-reset');
      await app.tap('close');
      await app.byId('reset').evaluate((button, wanted) => {
        const {top, height} = button.getBoundingClientRect();
        button.style.translate = `0 ${wanted - top - height / 2}px`;
        button.parentElement.style.zIndex = 1;
      }, y);
      await app.doubleTapAt([x, y], gap);
      await app.shows('confirm-reset');
      await app.stores('favourites', favouritesOf('thanks'));
    },
  );
}

flow('two taps on a locked phrase, right over Buy, buy nothing', async app => {
  await app.launch();
  await app.tap('tab-library', 'theme-food', 'phrase-hungry');
  const point = await app.centreOf('buy-lifetime');
  await app.tap('close');
  await app.doubleTapAt(point);
  await app.shows('buy-lifetime');
  app.expect(await app.stored('entitlement')).toBeUndefined();
});

for (const [width, height] of [
  [360, 640],
  [375, 667],
  [390, 844],
  [412, 915],
  [844, 390],
  [1280, 720],
]) {
  flow(
    `at ${width}×${height}, a tool that taps the stable ids without a pause loses no tap`,
    async app => {
      await app.page.setViewportSize({width, height});
      await app.launch({settings: null});
      for (const id of [
        'ui-lang-en',
        'base-lang-en',
        'onboarding-continue',
        'add-layer',
        'open-pro',
        'buy-lifetime',
        'pro-done',
        ...['de', 'fr', 'pt', 'it', 'tr'].flatMap(lang => [
          'add-layer',
          `pick-${lang}`,
        ]),
        'next',
        'next',
        'next',
        'previous',
        'tab-library',
      ]) {
        await app.byId(id).click();
      }
      await app.shows('search-field');
      await app.tap('tab-stage');
      await app.reads('place-in-theme', '3 / 34');
    },
  );
}
