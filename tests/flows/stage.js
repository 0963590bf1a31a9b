import THEMES from '../../src/data/themes.json';
import {LIFETIME} from '../support/storedData';

const NO_MEAT = {settings: {lastPhraseId: 'no-meat', layers: ['tr', 'ja']}};

export default flow => {
  flow(
    'a second tap, a control or a new phrase clears the isolation',
    async app => {
      await app.launch(NO_MEAT);
      for (const clearing of [
        ['token-en-0'],
        ['chip-tr', 'close'],
        ['add-layer', 'close'],
        ['open-note', 'close'],
        ['previous'],
      ]) {
        await app.tap('token-en-0');
        await app.hasOpacity('token-en-3', 0.25);
        await app.tap(...clearing);
        await app.hasOpacity('token-en-3', 1);
      }
    },
  );

  flow(
    'a circle isolates its concept, and the caption says why it is unsaid',
    async app => {
      await app.launch(NO_MEAT);
      await app.tap('gap-ja-I');
      await app.hasOpacity('thread-eat-tr-ja', 0.25);
      await app.hasOpacity('token-tr-1', 1);
      await app.reads('caption', 'In Japanese, “I” is left to context.');
    },
  );

  flow('a word with no concept gives its gloss', async app => {
    await app.launch(NO_MEAT);
    await app.tap('token-ja-1');
    await app.reads('caption', 'は = TOPIC');
    await app.hasOpacity('token-ja-0', 0.25);
    await app.hasOpacity('token-ja-1', 1);
  });

  flow('a count steps through its spots and returns to rest', async app => {
    await app.launch(NO_MEAT);
    await app.reads('count-crossings', '3 crossings');
    await app.reads('count-gaps', '1 gap');
    await app.tap('count-merges');
    await app.reads(
      'caption',
      "In Turkish, “yemiyorum” packs “eat”, “don't” and “I” into one word.",
    );
    await app.tap('next-spot');
    await app.reads('caption', 'Merge 2 of 2');
    await app.hasOpacity('thread-I-en-tr', 0.25);
    await app.tap('next-spot');
    await app.shows('count-merges');
  });

  flow('the gloss switch is remembered', async app => {
    await app.launch(NO_MEAT);
    await app.shows('token-tr-1');
    app.expect(await app.text('token-tr-1')).toBe('yemiyorum.');
    await app.tap('gloss-switch');
    await app.relaunch();
    await app.reads('token-tr-1', 'eat-not-ing-I');
  });

  flow(
    'Next and Previous show one tile for locked phrases, and wrap',
    async app => {
      await app.launch();
      await app.tap('next', 'next', 'next');
      await app.reads('more-with-pro', '29 more phrases');
      await app.tap('previous');
      await app.reads('place-in-theme', '3 / 32');
      await app.tap('next', 'next');
      await app.reads('token-en-3', 'station');
      await app.tap(
        'previous',
        'previous',
        'previous',
        'previous',
        'previous',
        'previous',
      );
      await app.stores('settings', {lastPhraseId: THEMES[15].phraseIds[2]});
    },
  );

  flow('with Pro, Next goes from the last phrase to the first', async app => {
    await app.launch({
      settings: {lastPhraseId: THEMES[15].phraseIds[30]},
      entitlement: LIFETIME,
    });
    await app.reads('place-in-theme', '31 / 31');
    await app.tap('next');
    await app.reads('token-en-3', 'coffee');
  });

  flow(
    'the app reopens on a free phrase if the last one is locked',
    async app => {
      await app.launch({settings: {lastPhraseId: THEMES[1].phraseIds[9]}});
      await app.reads('token-en-3', 'station');
    },
  );

  flow(
    'the Note gives readings, explanations and causes for the active rows',
    async app => {
      await app.launch(NO_MEAT);
      await app.tap('open-note');
      await app.lists('note-', ['en', 'tr', 'ja', 'spots']);
      await app.reads('note-tr', 'meat eat-not-ing-I');
      await app.reads('note-tr', 'One word holds «ye-»');
      await app.reads(
        'note-spots',
        '“eat” comes before “meat” in English, but after it in Turkish.',
      );
      await app.reads('note-spots', 'In Japanese, “I” is left to context.');
    },
  );

  flow(
    'explanations are in the interface language, or else in English',
    async app => {
      await app.launch({
        settings: {uiLang: 'de', lastPhraseId: THEMES[0].phraseIds[2]},
        entitlement: LIFETIME,
      });
      await app.tap('previous', 'open-note');
      await app.reads('note-es', 'Endung');
      await app.tap('close', 'next', 'next', 'open-note');
      await app.reads('note-es', 'Hunger is something you have.');
    },
  );
};
