import FORMAT_1 from '../support/format1.json';
import {longHistory} from '../support/longHistory';
import {
  diskWith,
  favouritesOf,
  keyOf,
  LIFETIME,
  NOW,
} from '../support/storedData';

const USER = {
  settings: {layers: ['tr', 'de']},
  favourites: favouritesOf('thanks'),
};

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
    'from an unknown format': '{"state":{"days":[]},"version":99}',
  })) {
    flow(
      `a value that is ${damage} is set aside, and the others survive`,
      async app => {
        await app.launch({...USER, streak: text});
        await app.says('Some saved data was damaged');
        await app.tap('dismiss-notice', 'tab-favourites');
        await app.lists('phrase-', ['thanks']);
        await app.relaunch();
        await app.lists('chip-', ['en', 'tr', 'de']);
        await app.lacks('dismiss-notice');
        app.expect(await setAside(app)).toEqual([text]);
      },
    );
  }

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
      await app.tap(
        'open-practice',
        'bank-0',
        'bank-1',
        'bank-2',
        'bank-3',
        'check',
      );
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
    await app.reads('token-tr-1', 'eat-not-ing-I');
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
