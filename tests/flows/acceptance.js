import THEMES from '../../src/data/themes.json';
import {ALL_LAYERS, daysOn, LIFETIME} from '../support/storedData';

export default flow => {
  flow('1. Onboarding defaults', async app => {
    await app.launch({settings: null});
    await app.tap('ui-lang-de', 'onboarding-continue');
    await app.lists('chip-', ['de', 'en', 'ja']);
    await app.reads('token-de-4', 'Kaffee');
    await app.reads('place-in-theme', '1 / 34');
    await app.says('Essen');
    await app.reads('tab-library', 'Bibliothek');
  });

  flow('2. Free layer limit', async app => {
    await app.launch();
    await app.tap('add-layer');
    await app.shows('open-pro');
    await app.tap('pick-de');
    await app.says('Which layer should it replace?');
    await app.tap('close');
    await app.lists('chip-', ['en', 'es', 'ja']);
  });

  flow('3. Pro layers', async app => {
    await app.launch({settings: {layers: []}, entitlement: LIFETIME});
    for (const lang of ALL_LAYERS) {
      await app.tap('add-layer', `pick-${lang}`);
    }
    await app.lists('chip-', ['en', ...ALL_LAYERS]);
    await app.lacks('add-layer');
  });

  flow('4. Word isolation', async app => {
    await app.launch({settings: {lastPhraseId: 'no-meat'}});
    const verb = [
      'thread-eat-en-es',
      'thread-eat-es-ja',
      'token-en-2',
      'token-es-1',
      'token-ja-2',
    ];
    const others = [
      'thread-meat-en-es',
      'thread-I-es-ja',
      'token-en-0',
      'token-ja-1',
      'gap-ja-I',
    ];
    await app.tap('token-en-2');
    for (const id of [...others, ...verb]) {
      await app.hasOpacity(id, verb.includes(id) ? 1 : 0.25);
    }
    await app.tapBlank();
    for (const id of others) {
      await app.hasOpacity(id, 1);
    }
  });

  flow('5. Gap marker', async app => {
    await app.launch({settings: {lastPhraseId: 'no-meat'}});
    await app.lists('gap-', ['ja-I']);
    // The dotted stub lies beneath the solid thread, so it is drawn first.
    await app.lists('thread-I-', ['es-ja', 'en-es']);
  });

  flow('6. Romanization', async app => {
    await app.launch();
    await app.lists('token-ja-', [0, 1, 2, 3]);
    const words = [
      'コーヒーkōhī',
      'をo',
      '一つhitotsu',
      'お願いします。onegai shimasu',
    ];
    for (const [index, word] of words.entries()) {
      await app.reads(`token-ja-${index}`, word);
    }
  });

  flow('7. Practice feedback', async app => {
    await app.launch();
    await app.tap(
      'open-practice',
      'target-es',
      'bank-1',
      'bank-0',
      'bank-2',
      'bank-3',
      'check',
    );
    await app.hasLabel('slot-0', 'un, in the wrong place');
    await app.hasLabel('slot-2', 'café, in the right place');
    app.expect(await app.colour('slot-1', 'borderColor')).toBe('#B3261E');
    app.expect(await app.colour('slot-3', 'borderColor')).toBe('#00704A');
    await app.stores('attempts', {
      attempts: [
        {
          phraseId: 'coffee-please',
          lang: 'es',
          correct: false,
          placedOrder: [1, 0, 2, 3],
        },
      ],
    });
  });

  flow('8. Locked phrases', async app => {
    await app.launch();
    await app.tap(
      'tab-library',
      'theme-travel',
      `phrase-${THEMES[1].phraseIds[3]}`,
    );
    await app.shows('buy-subscription');
  });

  flow('9. Search', async app => {
    await app.launch();
    await app.tap('tab-library');
    await app.type('search-field', 'cafe');
    await app.reads('phrase-coffee-please', "I'd like a coffee, please.");
    await app.reads('phrase-coffee-please', 'café');
    await app.lacks('phrase-no-meat');
  });

  flow('10. Favourites', async app => {
    await app.launch();
    await app.tap('tab-favourites');
    await app.says('Star a phrase on the Stage to keep it here.');
    await app.tap('tab-stage', 'star');
    await app.relaunch();
    await app.tap('tab-favourites');
    await app.lists('phrase-', ['coffee-please']);
  });

  flow('11. Streak: last active yesterday', async app => {
    await app.launch({
      streak: daysOn('2026-06-12', '2026-06-13', '2026-06-14'),
    });
    await app.hasLabel('streak', '4-day streak');
  });

  flow('11. Streak: last active two days ago', async app => {
    await app.launch({
      streak: daysOn('2026-06-11', '2026-06-12', '2026-06-13'),
    });
    await app.hasLabel('streak', '1-day streak');
  });

  flow('12. Share card', async app => {
    await app.launch({settings: {lastPhraseId: 'no-meat'}});
    await app.tap('open-share');
    for (const text of [
      'Food',
      "I don't eat meat.",
      'Et yemiyorum.',
      'No como carne.',
      'Ich esse kein Fleisch.',
      'Je ne mange pas de viande.',
      'Non mangio carne.',
      'Eu não como carne.',
      '肉は食べません。',
      'niku wa tabemasen',
    ]) {
      await app.reads('card', text);
    }
    await app.tap('share-card');
    await app.eventually(async () =>
      app.expect(await app.sharedFiles()).toEqual(['sentence-map-no-meat.png']),
    );
  });
};
