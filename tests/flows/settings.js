import {longHistory} from '../support/longHistory';
import {LIFETIME} from '../support/storedData';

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
    app.expect((await app.stored('favourites')).favourites).toHaveLength(544);
    await app.tap('reset', 'confirm-reset');
    await app.stores('favourites', {favourites: []});
    await app.stores('streak', {days: []});
    await app.stores('attempts', {attempts: []});
    await app.stores('entitlement', LIFETIME);
    app.expect(Object.keys(await app.disk()).join()).not.toContain('attempts:');
  });

  flow('About and the offer both lead to the privacy page', async app => {
    await app.launch();
    await app.tap('tab-settings', 'open-privacy');
    await app.says('sends nothing about you to anyone');
    await app.tap('close', 'settings-pro', 'open-privacy');
    await app.says('A subscription renews each month');
  });
};
