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
    'a word with no concept lights alone, and explains its label',
    async app => {
      await app.launch(NO_MEAT);
      await app.tap('token-ja-1');
      await app.reads('caption', 'は = TOPIC');
      await app.reads('caption', 'TOPIC marks what the sentence is about.');
      await app.hasOpacity('token-ja-0', 0.25);
      await app.hasOpacity('token-ja-1', 1);
    },
  );

  flow(
    'the gloss switch is remembered, and no word is glossed with itself',
    async app => {
      await app.launch(NO_MEAT);
      await app.shows('token-tr-1');
      app.expect(await app.text('token-tr-1')).toBe('yemiyorum.');
      await app.tap('gloss-switch');
      await app.relaunch();
      await app.reads('token-tr-1', 'eat-not-ing-I');
      app.expect(await app.text('token-en-3')).toBe('meat.');
    },
  );

  flow('a casual phrase says so, on the Stage and in the Note', async app => {
    await app.launch({settings: {lastPhraseId: 'thanks'}});
    await app.reads('place-in-theme', 'Casual: for friends');
    await app.tap('open-note');
    await app.says('not staff or strangers');
    await app.tap('close', 'previous', 'previous', 'next');
    await app.reads('place-in-theme', '1 / 34');
  });

  flow(
    'Next and Previous show one tile for locked phrases, and wrap',
    async app => {
      await app.launch();
      await app.tap('next', 'next', 'next');
      await app.reads('more-with-pro', '31 more phrases');
      await app.tap('previous');
      await app.reads('place-in-theme', '3 / 34');
      await app.tap('next', 'next');
      await app.reads('token-en-3', 'station');
      await app.tap(...Array(6).fill('previous'));
      await app.stores('settings', {lastPhraseId: THEMES[15].phraseIds[2]});
    },
  );

  flow('with Pro, Next goes from the last phrase to the first', async app => {
    await app.launch({
      settings: {lastPhraseId: THEMES[15].phraseIds[33]},
      entitlement: LIFETIME,
    });
    await app.reads('place-in-theme', '34 / 34');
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

  flow('the second card is the Stage as the user has it', async app => {
    await app.launch({
      settings: {
        ...NO_MEAT.settings,
        layers: ['tr', 'ja', 'de'],
        showGlosses: true,
      },
    });
    await app.tap('token-tr-1', 'open-share');
    await app.reads('card', 'Ich esse kein Fleisch.');
    await app.tap('share-picture');
    await app.reads('card', 'eat-not-ing-I');
    await app.reads('card', 'In Turkish, endings say “not” and “I” here.');
    app.expect(await app.text('card')).not.toContain('Fleisch');
    await app.tap('share-card');
    await app.eventually(async () =>
      app
        .expect(await app.sharedFiles())
        .toEqual(['sentence-map-no-meat-threads.png']),
    );
  });
};
