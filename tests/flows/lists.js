import {favouritesOf} from '../support/storedData';

const FINDS = [
  [['cafe', 'CAFÉ', 'ｃａｆｅ', ' cafe '], 'coffee-please'],
  [['istasyon', 'ISTASYON'], 'where-station'],
  [['aciktim', 'j’ai faim', "j'ai faim"], 'hungry'],
  [['heissen'], 'your-name'],
  [['soeur'], 'two-sisters'],
  [['kase', 'kaese'], 'like-cheese'],
  [['kohi', 'koohii', 'kōhī', 'こーひー'], 'coffee-please'],
  [['arigatou'], 'thanks'],
  [['パン'], 'more-bread'],
];

export default flow => {
  flow(
    'search ignores case, accents, width and the spelling of long vowels',
    async app => {
      await app.launch();
      await app.tap('tab-library');
      for (const [queries, phraseId] of FINDS) {
        for (const query of queries) {
          await app.type('search-field', 'qqq');
          await app.lacks(`phrase-${phraseId}`);
          await app.type('search-field', query);
          await app.shows(`phrase-${phraseId}`);
        }
      }
      await app.type('search-field', 'ハン');
      await app.lacks('phrase-more-bread');
    },
  );

  flow('odd input matches nothing, and the button clears it', async app => {
    await app.launch();
    await app.tap('tab-library');
    for (const query of ['(', '\\', '.*', '🙂', 'a'.repeat(10000)]) {
      await app.type('search-field', query);
      await app.says('No phrases match');
      await app.tap('clear-search');
      await app.reads('theme-food', '3/34');
    }
  });

  flow('a result names the language that matched, and a lock', async app => {
    await app.launch();
    await app.tap('tab-library');
    await app.type('search-field', 'aciktim');
    await app.hasLabel(
      'phrase-hungry',
      "I'm hungry., Turkish, Acıktım., Locked",
    );
  });

  flow(
    'a result shows its keyword, and Japanese its romanization',
    async app => {
      await app.launch();
      await app.tap('tab-library');
      await app.type('search-field', 'the bill');
      await app.reads('phrase-bring-check', 'Can you bring the check?');
      await app.reads('phrase-bring-check', 'bill');
      await app.type('search-field', 'えき どこ');
      await app.reads('phrase-where-station', '駅はどこですか');
      await app.reads('phrase-where-station', 'eki wa doko desu ka');
    },
  );

  flow('a phrase in the Library opens on the Stage', async app => {
    await app.launch({settings: {baseLang: 'de'}});
    await app.tap('tab-library', 'theme-food');
    await app.reads('phrase-no-meat', 'Ich esse kein Fleisch.');
    await app.tap('phrase-no-meat');
    await app.reads('token-de-3', 'Fleisch');
  });

  flow(
    'favourites list newest first, keep locked ones and skip those that are gone',
    async app => {
      await app.launch({
        favourites: favouritesOf('hungry', 'withdrawn', 'thanks'),
      });
      await app.tap('star', 'tab-favourites');
      await app.lists('phrase-', ['coffee-please', 'hungry', 'thanks']);
      await app.hasLabel('phrase-hungry', "I'm hungry., Locked");
      await app.stores('favourites', {
        favourites: [{}, {}, {phraseId: 'withdrawn'}, {}],
      });
    },
  );

  flow('Undo puts a removed favourite back in its place', async app => {
    const favourites = favouritesOf('no-meat', 'thanks', 'raining');
    await app.launch({favourites});
    await app.tap('tab-favourites', 'unstar-thanks');
    await app.lists('phrase-', ['no-meat', 'raining']);
    await app.tap('undo');
    await app.stores('favourites', favourites);
    await app.lacks('undo');
    await app.swipe('raining', 180);
    await app.shows('undo');
    await app.tap('tab-stage', 'tab-favourites');
    await app.lacks('undo');
  });

  flow('a favourite goes with a long swipe or with its star', async app => {
    await app.launch({
      favourites: favouritesOf('no-meat', 'thanks', 'raining'),
    });
    await app.tap('tab-favourites');
    await app.shows('phrase-thanks');
    await app.swipe('thanks', 40);
    await app.shows('phrase-thanks');
    await app.swipe('thanks', 180);
    await app.lacks('phrase-thanks');
    await app.tap('unstar-no-meat');
    await app.lists('phrase-', ['raining']);
  });
};
