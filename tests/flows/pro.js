import {LIFETIME, subscriptionUntil} from '../support/storedData';

export default flow => {
  flow(
    'a purchase leads on to the locked phrase, and outlasts a relaunch offline',
    async app => {
      await app.launch();
      await app.tap('tab-library', 'theme-food', 'phrase-hungry');
      await app.says('This is a test store. Nothing is charged.');
      await app.reads('buy-lifetime', '$24.99');
      await app.tap('buy-lifetime', 'pro-done');
      await app.reads('token-en-1', 'hungry');
      await app.setStoreMode('offline');
      await app.relaunch();
      await app.reads('token-en-1', 'hungry');
    },
  );

  flow(
    'a purchase adds the locked layer, and a double tap does no harm',
    async app => {
      await app.launch();
      await app.tap('add-layer', 'pick-tr');
      await app.shows('buy-subscription');
      await app.tapInOneGo(['buy-subscription', 'buy-lifetime']);
      await app.tap('pro-done');
      await app.lists('chip-', ['en', 'es', 'ja', 'tr']);
      await app.stores('entitlement', {
        entitlement: {status: 'pro_subscription'},
      });
    },
  );

  flow('a refusal is shown and changes nothing', async app => {
    await app.launch();
    await app.tap('add-layer', 'open-pro');
    await app.shows('buy-lifetime');
    for (const [mode, button, message] of [
      ['fail', 'buy-lifetime', 'The store could not finish that.'],
      ['cancel', 'buy-subscription', 'Cancelled. Nothing was charged.'],
      ['offline', 'restore', 'Connect to buy or restore.'],
      ['succeed', 'restore', 'The store found no purchase to restore.'],
    ]) {
      await app.setStoreMode(mode);
      await app.tap(button);
      await app.says(message);
    }
    app.expect(await app.stored('entitlement')).toBeUndefined();
  });

  flow(
    'offline, the Pro screen asks to connect and can try again',
    async app => {
      await app.launch({'test-store-mode': 'offline'});
      await app.tap('add-layer', 'open-pro');
      await app.says('Connect to buy or restore.');
      await app.setStoreMode('succeed');
      await app.tap('reload-plans');
      await app.shows('buy-lifetime');
    },
  );

  flow('a subscription that ran out is expired at launch', async app => {
    await app.launch({
      settings: {layers: ['de', 'fr', 'it']},
      entitlement: subscriptionUntil('2026-06-01T00:00:00.000Z'),
    });
    await app.lists('chip-', ['en', 'de', 'fr']);
    await app.tap('tab-settings');
    await app.reads('pro-status', 'Your subscription has ended.');
  });

  flow(
    'a lifetime purchase never expires, and a failed restore keeps it',
    async app => {
      await app.launch(
        {entitlement: LIFETIME, 'test-store-mode': 'offline'},
        {now: '2076-01-01T10:00:00Z'},
      );
      await app.tap('tab-settings', 'settings-restore');
      await app.says('Connect to buy or restore.');
      await app.reads('pro-status', 'Pro, for good');
    },
  );
};
