import {longHistory} from '../support/longHistory';
import {favouritesOf, keyOf} from '../support/storedData';
import {browserFlow as flow} from './browserFlow';

const MONTH = {days: longHistory('2026-06-14').streak.days.slice(-30)};

// A browser tells a frozen tab nothing of what the others have stored.
const deafen = app =>
  app.page.addInitScript(() =>
    addEventListener('storage', event => event.stopImmediatePropagation()),
  );

for (const isFrozen of [false, true]) {
  flow(
    `a tab that was left ${isFrozen ? 'frozen' : 'open'} undoes nothing done in another`,
    async app => {
      if (isFrozen) {
        await deafen(app);
      }
      await app.launch({streak: MONTH});
      await app.hasLabel('streak', '31-day streak');

      await app.setTime('2026-06-16T10:00:00Z');
      const second = await app.openSecondTab();
      await second.tap('next', 'star', 'next', 'star', 'gloss-switch');
      await app.stores('settings', {showGlosses: true});

      await app.setTime('2026-06-17T10:00:00Z');
      await app.reads('place-in-theme', '1 / 34');
      await app.tap('star', 'next');
      await app.hasLabel('streak', '33-day streak');
      await app.stores('favourites', {
        favourites: [{phraseId: 'coffee-please'}, {}, {phraseId: 'no-meat'}],
      });
      await app.stores('settings', {
        showGlosses: true,
        lastPhraseId: 'no-meat',
      });
    },
  );
}

flow('a purchase and a reset in one tab show in the other', async app => {
  await app.launch({favourites: favouritesOf('thanks')});
  await app.tap('tab-favourites');
  const second = await app.openSecondTab();
  await second.tap('tab-settings', 'reset', 'confirm-reset');
  await app.lacks('phrase-thanks');
  await second.tap('settings-pro', 'buy-lifetime');
  await app.tap('tab-settings');
  await app.reads('pro-status', 'Pro, for good');
  await app.tap('tab-stage', 'star');
  await app.stores('favourites', {favourites: [{phraseId: 'coffee-please'}]});
});

flow(
  'what a newer release stores in another tab is never replaced',
  async app => {
    const newer = [keyOf('favourites'), '{"state":{},"version":2}'];
    await app.launch();
    await app.shows('stage');
    await app.page.evaluate(entry => localStorage.setItem(...entry), newer);
    await app.tap('star');
    await app.reads('notice', 'Update the app');
    app.expect((await app.disk())[newer[0]]).toBe(newer[1]);
  },
);
