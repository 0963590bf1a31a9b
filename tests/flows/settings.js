import {longHistory} from '../support/longHistory';
import {daysOn, LIFETIME} from '../support/storedData';

export default flow => {
  flow('the interface language leaves the base alone', async app => {
    await app.launch();
    await app.tap('tab-settings', 'change-ui-lang', 'ui-lang-ja');
    await app.reads('tab-settings', '設定');
    await app.stores('settings', {uiLang: 'ja', baseLang: 'en'});
    await app.tap('change-base-lang', 'base-lang-es', 'tab-stage');
    await app.lists('chip-', ['es', 'ja']);
  });

  flow('the theme follows the system until one is chosen', async app => {
    await app.launch({}, {colorScheme: 'dark'});
    await app.shows('stage');
    app.expect(await app.colour('stage', 'backgroundColor')).toBe('#12303F');
    await app.tap('tab-settings', 'theme-mode-light', 'tab-stage');
    app.expect(await app.colour('stage', 'backgroundColor')).toBe('#FFFFFF');
  });

  flow('a reset asks first, clears all progress and keeps Pro', async app => {
    await app.launch({...longHistory('2026-06-14'), entitlement: LIFETIME});
    await app.tap('tab-settings', 'reset', 'close');
    app.expect((await app.stored('favourites')).favourites).toHaveLength(500);
    await app.tap('reset', 'confirm-reset');
    await app.stores('favourites', {favourites: []});
    await app.stores('streak', {days: []});
    await app.stores('attempts', {attempts: []});
    await app.stores('entitlement', LIFETIME);
    app.expect(Object.keys(await app.disk()).join()).not.toContain('attempts:');
  });

  flow(
    'the streak counts dates across a clock change and after midnight',
    async app => {
      await app.launch({}, {now: '2026-03-28T22:30:00Z'});
      await app.hasLabel('streak', '1-day streak');
      await app.returnAt('2026-03-29T21:30:00Z');
      await app.hasLabel('streak', '2-day streak');
      await app.returnAt('2026-03-29T22:05:00Z');
      await app.hasLabel('streak', '3-day streak');
    },
  );

  flow('moving the date back deletes no day', async app => {
    await app.launch({streak: daysOn('2026-06-13', '2026-06-14')});
    await app.hasLabel('streak', '3-day streak');
    await app.returnAt('2026-06-14T10:00:00Z');
    await app.stores('streak', {
      days: [{}, {activityCount: 2}, {date: '2026-06-15'}],
    });
    await app.returnAt('2026-06-16T10:00:00Z');
    await app.hasLabel('streak', '4-day streak');
  });
};
