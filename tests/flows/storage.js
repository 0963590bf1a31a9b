import FORMAT_1 from '../support/format1.json';
import {longHistory} from '../support/longHistory';
import {
  diskWith,
  favouritesOf,
  keyOf,
  LIFETIME,
  NOW,
  subscriptionUntil,
} from '../support/storedData';

const USER = {
  settings: {layers: ['tr', 'de']},
  favourites: favouritesOf('thanks'),
};

const makeAttempt = app =>
  app.tap('open-practice', 'bank-0', 'bank-1', 'bank-2', 'bank-3', 'check');

const setAside = async app =>
  Object.entries(await app.disk())
    .filter(([key]) => key.startsWith(keyOf('damaged:')))
    .map(([, text]) => text);

export default flow => {
  flow(
    'slow storage is waited for, and Onboarding does not flash',
    async app => {
      await app.launch(USER, {faults: {readDelay: 500}});
      let flashed = false;
      await app.eventually(async () => {
        const [onboarding, stage] = [
          await app.ids('onboarding'),
          await app.ids('stage'),
        ];
        flashed ||= onboarding.length > 0;
        app.expect(stage).toEqual(['stage']);
      });
      app.expect(flashed).toBe(false);
      await app.lists('chip-', ['en', 'tr', 'de']);
      app.expect(await app.disk()).toMatchObject(diskWith(USER));
    },
  );

  flow(
    'a failed read overwrites nothing, and can be tried again',
    async app => {
      await app.launch(USER, {faults: {failsReads: true}});
      await app.says('Your saved data could not be read.');
      await app.returnAt(NOW);
      app.expect(await app.disk()).toEqual(diskWith(USER));
      await app.setFaults({});
      await app.tap('recover');
      await app.lists('chip-', ['en', 'tr', 'de']);
    },
  );

  for (const [damage, text] of Object.entries({
    'cut off': '{"state":{"days":[{"date":"2026-',
    'of the wrong shape': '{"state":{"days":7},"version":1}',
    'without a version': '{"state":{"days":[]}}',
  })) {
    flow(
      `a value that is ${damage} is set aside, and the others survive`,
      async app => {
        await app.launch({...USER, streak: text});
        await app.says('damaged and has been set aside: streak days.');
        await app.tap('dismiss-notice', 'tab-favourites');
        await app.lists('phrase-', ['thanks']);
        await app.relaunch();
        await app.lists('chip-', ['en', 'tr', 'de']);
        await app.lacks('dismiss-notice');
        app.expect(await setAside(app)).toEqual([text]);
      },
    );
  }

  flow(
    'data of a newer format is left untouched, and asks for an update',
    async app => {
      const data = {
        ...USER,
        streak: '{"state":{"runs":[]},"version":2}',
        attempts: 'cut of',
      };
      await app.launch(data);
      await app.says('Update the app to open it.');
      await app.returnAt(NOW);
      await app.tap('recover');
      await app.lacks('stage');
      app.expect(await app.disk()).toEqual(diskWith(data));
    },
  );

  flow('a field that a later release added is kept', async app => {
    await app.launch({settings: {voice: 'slow'}});
    await app.tap('next');
    await app.stores('settings', {voice: 'slow', lastPhraseId: 'no-meat'});
    await app.lacks('notice');
  });

  flow(
    'damage to `onboarded` alone keeps the base and the layers',
    async app => {
      const sound = {baseLang: 'fr', layers: ['tr', 'de']};
      await app.launch({settings: {...sound, onboarded: 'yes'}});
      await app.says('set aside: settings.');
      await app.stores('settings', {...sound, onboarded: false});
    },
  );

  flow(
    'damage to a time or a count costs no purchase, favourite or day',
    async app => {
      await app.launch({
        entitlement: {
          entitlement: {...LIFETIME.entitlement, lastVerifiedAt: 'x'},
        },
        favourites: {favourites: [{phraseId: 'thanks', createdAt: 7}]},
        streak: {days: [{date: '2026-06-14', activityCount: null}]},
      });
      await app.hasLabel('streak', '2-day streak');
      await app.tap('tab-favourites');
      await app.lists('phrase-', ['thanks']);
      await app.tap('tab-settings');
      await app.reads('pro-status', 'Pro, for good');
      await app.lacks('notice');
    },
  );

  flow(
    'a subscription with a damaged end is dropped, and the notice points to Restore',
    async app => {
      await app.launch({
        entitlement: subscriptionUntil('soon'),
        favourites: '[',
      });
      await app.reads('notice', 'Pro status and favourites');
      await app.reads('notice', 'Restore purchases in Settings');
      await app.tap('tab-settings');
      await app.reads('pro-status', 'Free version');
    },
  );

  flow(
    'a reset frees a full storage, and deletes damaged copies of progress',
    async app => {
      await app.launch({
        ...longHistory('2026-06-14'),
        'damaged:favourites:1': 'old favourites',
        'damaged:streak:earlier:1': 'old days',
        'damaged:settings:1': 'old settings',
      });
      await app.stores('streak:earlier', {});
      const capacity = Object.values(await app.disk()).join('').length;
      await app.setFaults({capacity});
      await makeAttempt(app);
      await app.says('Your latest changes are not saved yet.');
      await app.tap(
        'close',
        'tab-settings',
        'theme-mode-dark',
        'reset',
        'confirm-reset',
      );
      await app.says('Your progress was reset.');
      await app.lacks('notice');
      await app.stores('settings', {themeMode: 'dark'});
      app.expect(await setAside(app)).toEqual(['old settings']);
      app
        .expect(Object.values(await app.disk()).join('').length)
        .toBeLessThan(600);
      await app.tap('tab-stage');
      await app.hasLabel('streak', '1-day streak');
    },
  );

  flow(
    'a reset that fails says so, and the progress still shows',
    async app => {
      await app.launch(USER, {faults: {failsRemovals: true}});
      await app.tap('tab-settings', 'reset', 'confirm-reset');
      await app.says('Not all of your progress could be deleted.');
      await app.tap('tab-favourites');
      await app.lists('phrase-', ['thanks']);
    },
  );

  flow('one bad field or entry costs only itself', async app => {
    await app.launch({
      settings: {layers: ['tr', 4], themeMode: 'sepia'},
      favourites: {favourites: [null, ...favouritesOf('thanks').favourites]},
    });
    await app.lists('chip-', ['en', 'tr']);
    await app.stores('favourites', favouritesOf('thanks'));
    app.expect(await setAside(app)).toHaveLength(2);
  });

  flow('a phrase or language that no longer exists is skipped', async app => {
    await app.launch({
      settings: {
        uiLang: 'xx',
        layers: ['xx', 'tr', 'en', 'tr'],
        lastPhraseId: 'gone',
      },
    });
    await app.lists('chip-', ['en', 'tr']);
    await app.reads('token-en-3', 'coffee');
    await app.lacks('dismiss-notice');
  });

  flow('a failed write is shown, and goes in with the next one', async app => {
    await app.launch();
    await app.stores('streak', {days: [{}]});
    await app.setFaults({failsWrites: true});
    await app.tap('star');
    await app.says('Your latest changes are not saved yet.');
    await app.setFaults({});
    await app.tap('next');
    await app.stores('favourites', {favourites: [{phraseId: 'coffee-please'}]});
    await app.lacks('dismiss-notice');
  });

  flow(
    'damaged text is not overwritten until its copy is stored',
    async app => {
      await app.launch({streak: 'cut of'}, {faults: {failsWrites: true}});
      await app.shows('stage');
      await app.setFaults({});
      await app.tap('next');
      await app.stores('streak', {days: [{date: '2026-06-15'}]});
      app.expect(await setAside(app)).toEqual(['cut of']);
    },
  );

  flow(
    'ten years of use stay within Android’s limits, and no attempt is lost',
    async app => {
      await app.launch({...longHistory('2026-06-14'), entitlement: LIFETIME});
      await app.hasLabel('streak', '3654-day streak');
      await makeAttempt(app);
      await app.stores('attempts', {attempts: [{correct: true}]});
      const texts = Object.values(await app.disk());
      app
        .expect(texts.flatMap(text => JSON.parse(text).state.attempts ?? []))
        .toHaveLength(10001);
      app
        .expect(Math.max(...texts.map(text => text.length)))
        .toBeLessThan(200e3);
      app.expect(texts.join('').length).toBeLessThan(2e6);
    },
  );

  flow('data stored in format 1 opens whole', async app => {
    await app.launch({}, {disk: {...FORMAT_1}, now: '2027-01-06T12:00:00Z'});
    await app.lists('chip-', ['de', 'ja', 'en', 'tr']);
    await app.reads('token-tr-1', 'esse-nicht-ich');
    await app.reads('streak', '2');
    app.expect(await app.colour('stage', 'backgroundColor')).toBe('#12303F');
    await app.tap(
      'open-practice',
      'bank-0',
      'bank-1',
      'bank-2',
      'check',
      'close',
      'tab-favourites',
    );
    await app.lists('phrase-', ['no-meat', 'coffee-please']);
    await app.reads('tab-library', 'Bibliothek');
    await app.stores('attempts', {
      attempts: [{lang: 'ja', placedOrder: [1, 0, 2]}, {correct: true}],
    });
    app.expect(await setAside(app)).toEqual([]);
  });
};
