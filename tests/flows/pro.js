import {LIFETIME, NOW, subscriptionUntil} from '../support/storedData';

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
      await app.tap('add-layer', 'pick-tr', 'open-pro');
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

  flow('a subscription outlives a launch with the clock in 2037', async app => {
    await app.launch(
      {entitlement: subscriptionUntil('2026-07-10T10:00:00.000Z')},
      {now: '2037-01-01T10:00:00Z'},
    );
    await app.stores('entitlement', {entitlement: {status: 'expired'}});
    await app.setTime(NOW);
    await app.relaunch();
    await app.tap('tab-settings');
    await app.reads('pro-status', 'Pro subscription');
    await app.says('Renews on July 10, 2026');
    await app.lacks('notice');
  });

  flow('the end of a subscription is announced once', async app => {
    await app.launch({
      entitlement: subscriptionUntil('2026-06-16T00:00:00.000Z'),
    });
    await app.shows('stage');
    await app.lacks('notice');
    await app.returnAt('2026-06-17T10:00:00Z');
    await app.reads('notice', 'Your subscription has ended');
    await app.tap('dismiss-notice');
    await app.returnAt('2026-06-18T10:00:00Z');
    await app.lacks('notice');
    await app.relaunch();
    await app.shows('stage');
    await app.lacks('notice');
  });

  flow(
    'a pending purchase says so, bars the other plan, and can finish while the app is closed',
    async app => {
      await app.launch({'test-store-mode': 'pending'});
      await app.tap('add-layer', 'open-pro', 'buy-lifetime');
      await app.reads('store-answer', 'waiting for approval');
      await app.tap('close', 'add-layer', 'open-pro');
      await app.reads('store-answer', 'waiting for approval');
      await app.tap('restore');
      await app.reads('store-answer', 'waiting for approval');
      app.expect(await app.isDisabled('buy-subscription')).toBe(true);
      await app.setStoreMode('succeed');
      await app.relaunch();
      await app.tap('tab-settings');
      await app.reads('pro-status', 'Pro, for good');
    },
  );

  flow(
    'once a pending purchase is declined, both plans are on offer again',
    async app => {
      await app.launch({'test-store-mode': 'pending'});
      await app.tap('add-layer', 'open-pro', 'buy-lifetime');
      await app.reads('store-answer', 'waiting for approval');
      await app.setStoreMode('cancel');
      await app.tap('restore');
      await app.reads('store-answer', 'Cancelled.');
      app.expect(await app.isDisabled('buy-subscription')).toBe(false);
    },
  );

  flow(
    'Restore does not contradict Pro, and Settings drops stale messages',
    async app => {
      await app.launch({entitlement: LIFETIME});
      await app.tap('tab-settings', 'settings-restore');
      await app.reads('store-answer', 'Pro is already active');
      await app.tap('reset', 'confirm-reset');
      await app.says('Your progress was reset.');
      await app.tap('tab-stage', 'tab-settings');
      await app.lacks('store-answer');
      app.expect(await app.text()).not.toContain('Your progress was reset.');
    },
  );

  flow(
    'after a purchase, the cross also leads to what was locked',
    async app => {
      await app.launch();
      await app.tap(
        'tab-library',
        'theme-food',
        'phrase-hungry',
        'buy-subscription',
      );
      await app.shows('pro-done');
      await app.tap('close');
      await app.reads('token-en-1', 'hungry');

      await app.returnAt('2026-08-01T10:00:00Z');
      await app.tap(
        'dismiss-notice',
        'add-layer',
        'pick-tr',
        'open-pro',
        'buy-lifetime',
      );
      await app.shows('pro-done');
      await app.tap('close');
      await app.lists('chip-', ['en', 'es', 'ja', 'tr']);
    },
  );
};
