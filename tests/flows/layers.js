import {ALL_LAYERS, LIFETIME, subscriptionUntil} from '../support/storedData';

export default flow => {
  flow(
    'Onboarding suggests the device language, and the base can differ',
    async app => {
      await app.launch({settings: null}, {language: 'tr'});
      await app.tap('base-lang-ja', 'onboarding-continue');
      await app.lists('chip-', ['ja', 'en', 'es']);
      await app.relaunch();
      await app.says('Yemek');
      await app.lacks('onboarding-continue');
    },
  );

  flow(
    'Onboarding asks for two languages, and a third pick replaces the oldest',
    async app => {
      await app.launch({settings: null}, {language: 'tr'});
      await app.tap(
        'learn-lang-es',
        'learn-lang-de',
        'learn-lang-fr',
        'learn-lang-fr',
        'onboarding-continue',
      );
      await app.lists('chip-', ['tr', 'de']);
    },
  );

  flow(
    'Onboarding keeps a sound base and layers when only its own flag is damaged',
    async app => {
      await app.launch({
        settings: {
          baseLang: 'it',
          layers: ['de', 'tr', 'fr'],
          onboarded: 'maybe',
        },
      });
      await app.tap('onboarding-continue');
      await app.stores('settings', {
        baseLang: 'it',
        layers: ['de', 'tr', 'fr'],
        onboarded: true,
      });
    },
  );

  flow('at the free limit, any language can be swapped in', async app => {
    await app.launch();
    await app.tap('add-layer', 'pick-de');
    await app.lists('pick-', ['es', 'ja']);
    await app.tap('pick-es');
    await app.lists('chip-', ['en', 'de', 'ja']);
  });

  flow(
    'comparing lasts across phrases, and never changes the stored stack',
    async app => {
      await app.launch({settings: {layers: ALL_LAYERS}, entitlement: LIFETIME});
      await app.tap('chip-tr', 'compare', 'next');
      await app.lists('chip-', ['en', 'tr']);
      await app.lists('thread-meat-', ['en-tr']);
      await app.reads('count-merges', '1 merge');
      await app.tap('chip-tr', 'pick-de');
      await app.lists('chip-', ['en', 'de']);
      await app.stores('settings', {
        layers: ALL_LAYERS,
        lastPhraseId: 'no-meat',
      });
      await app.tap('end-compare');
      await app.lists('chip-', ['en', ...ALL_LAYERS]);
      await app.tap('chip-tr', 'compare', 'chip-en', 'pick-de');
      await app.lists('chip-', ALL_LAYERS);
      await app.tap('take-offer', 'chip-en', 'layer-swap');
      await app.lists('chip-', ['en', ...ALL_LAYERS]);
    },
  );

  flow(
    'a comparison with a layer that expiry hides comes to an end',
    async app => {
      await app.launch({
        settings: {layers: ALL_LAYERS},
        entitlement: subscriptionUntil('2026-06-16T00:00:00.000Z'),
      });
      await app.tap('chip-tr', 'compare');
      await app.returnAt('2026-06-17T10:00:00Z');
      await app.lists('chip-', ['en', 'de', 'fr']);
      await app.lacks('end-compare');
    },
  );

  flow(
    'Untangle puts like languages together, and can be undone',
    async app => {
      const layers = ['ja', 'de', 'tr'];
      await app.launch({settings: {layers}, entitlement: LIFETIME});
      await app.tap('chip-de', 'untangle');
      await app.eventually(async () =>
        app
          .expect((await app.ids('chip-')).slice(0, 2))
          .toEqual(['chip-en', 'chip-de']),
      );
      await app.tap('take-offer');
      await app.lists('chip-', ['en', ...layers]);
      await app.lacks('offer');
    },
  );

  flow('one tap keeps the old base as a layer', async app => {
    await app.launch({settings: {baseLang: 'it', layers: ['de', 'en']}});
    await app.tap('chip-it', 'pick-de');
    await app.lists('chip-', ['de', 'en']);
    await app.reads('offer', 'Italian has left the stack.');
    await app.tap('take-offer');
    await app.lists('chip-', ['de', 'it', 'en']);
    await app.tap('chip-de', 'pick-tr', 'take-offer', 'pick-en');
    await app.lists('chip-', ['tr', 'it', 'de']);
  });

  flow('a chip’s menu replaces, swaps, moves and removes', async app => {
    await app.launch();
    for (const [taps, langs] of [
      [
        ['chip-es', 'layer-replace', 'pick-tr'],
        ['en', 'tr', 'ja'],
      ],
      [
        ['chip-tr', 'layer-moveDown'],
        ['en', 'ja', 'tr'],
      ],
      [
        ['chip-tr', 'layer-moveUp'],
        ['en', 'tr', 'ja'],
      ],
      [
        ['chip-ja', 'layer-swap'],
        ['ja', 'tr', 'en'],
      ],
      [
        ['chip-tr', 'layer-remove'],
        ['ja', 'en'],
      ],
    ]) {
      await app.tap(...taps);
      await app.lists('chip-', langs);
    }
    await app.lists('thread-coffee-', ['ja-en']);
  });

  flow(
    'a layer that becomes the base leaves the list, and an empty Stage invites one',
    async app => {
      await app.launch();
      await app.tap('chip-en', 'pick-es');
      await app.lists('chip-', ['es', 'ja']);
      await app.tap('chip-es', 'pick-ja');
      await app.lists('chip-', ['ja']);
      await app.says('Add a language to see the threads.');
    },
  );

  flow(
    'a long press drags a row, or opens its menu if released in place',
    async app => {
      await app.launch({settings: {layers: ALL_LAYERS}, entitlement: LIFETIME});
      await app.shows('chip-fr');
      await app.dragChip('fr', 'it');
      await app.lists('chip-', [
        'en',
        'de',
        'pt',
        'es',
        'it',
        'fr',
        'tr',
        'ja',
      ]);
      await app.lacks('layer-remove');
      await app.dragChip('ja', 'en');
      await app.lists('chip-', [
        'en',
        'ja',
        'de',
        'pt',
        'es',
        'it',
        'fr',
        'tr',
      ]);
      await app.dragChip('es', 'es');
      await app.tap('layer-remove');
      await app.lacks('chip-es');
    },
  );

  flow(
    'expiry hides the extra layers, and renewal brings them back',
    async app => {
      await app.launch({
        settings: {layers: ['de', 'fr', 'it', 'tr']},
        entitlement: subscriptionUntil('2026-06-16T00:00:00.000Z'),
      });
      await app.shows('chip-tr');
      await app.returnAt('2026-06-17T10:00:00Z');
      await app.lists('chip-', ['en', 'de', 'fr']);
      await app.tap('chip-fr', 'layer-replace', 'pick-tr');
      await app.lists('chip-', ['en', 'de', 'tr']);
      await app.tap('add-layer', 'open-pro', 'buy-subscription', 'pro-done');
      await app.lists('chip-', ['en', 'de', 'tr', 'it', 'fr']);
    },
  );
};
