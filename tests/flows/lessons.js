import {LIFETIME} from '../support/storedData';

const NO_MEAT = {settings: {lastPhraseId: 'no-meat', layers: ['tr', 'ja']}};
const VERB_LAST = 'In Turkish and Japanese, the verb comes last.';
const NO_SUBJECT =
  'In Japanese, the subject “I” is obvious, so it is left out.';

export default flow => {
  flow(
    'at rest the panel counts and names the causes, and a tap lights one',
    async app => {
      await app.launch(NO_MEAT);
      await app.reads('count-crossings', '3 crossings');
      await app.reads('count-gaps', '1 gap');
      await app.reads('lesson-0', VERB_LAST);
      await app.reads('lesson-2', NO_SUBJECT);
      await app.tap('lesson-2');
      await app.reads('caption', NO_SUBJECT);
      await app.hasOpacity('gap-ja-I', 1);
      await app.hasOpacity('token-en-3', 0.25);
    },
  );

  flow('a count steps through its causes and returns to rest', async app => {
    await app.launch(NO_MEAT);
    await app.tap('count-merges');
    await app.reads('caption', 'In Turkish, endings say “not” and “I” here.');
    await app.tap('next-spot');
    await app.reads('next-spot', '2 of 2');
    await app.reads('caption', 'In Japanese, an ending says “not” here.');
    await app.hasOpacity('thread-I-en-tr', 0.25);
    await app.tap('next-spot');
    await app.shows('count-merges');
  });

  flow(
    'a merged word shows its pieces, its causes and the explanation that quotes it',
    async app => {
      await app.launch(NO_MEAT);
      await app.tap('token-tr-1');
      await app.lists('part-', [0, 1, 2, 3]);
      await app.reads('part-1', 'minot');
      await app.reads('caption', VERB_LAST);
      await app.reads('caption', 'One word holds «ye-»');
    },
  );

  flow(
    'a circle isolates its concept, and says why it is unsaid',
    async app => {
      await app.launch(NO_MEAT);
      await app.tap('gap-ja-I');
      await app.hasOpacity('thread-eat-tr-ja', 0.25);
      await app.hasOpacity('token-tr-1', 1);
      await app.reads('caption', NO_SUBJECT);
    },
  );

  flow(
    '"Another like this" opens the next free phrase with that rule lit',
    async app => {
      await app.launch(NO_MEAT);
      await app.tap('lesson-2', 'another-like');
      await app.stores('settings', {lastPhraseId: 'lost-passport'});
      await app.reads('caption', 'In Japanese, the subject');
    },
  );

  flow('a false friend that is not on show can be swapped in', async app => {
    await app.launch({settings: {lastPhraseId: 'water-is-hot'}});
    await app.reads('lesson-0', 'In Italian, this phrase has a false friend');
    await app.tap('lesson-0', 'show-trap', 'pick-ja');
    await app.lists('chip-', ['en', 'es', 'it']);
    await app.tap('lesson-0');
    await app.reads('caption', 'False friend');
  });

  flow('the key explains circles, arcs and double underlines', async app => {
    await app.launch();
    await app.tap('open-key');
    for (const sign of ['a circle', 'An arc', 'A double underline']) {
      await app.says(sign);
    }
  });

  flow(
    'the Note gives readings, labels, explanations and the same causes',
    async app => {
      await app.launch(NO_MEAT);
      await app.tap('open-note');
      await app.lists('note-', ['en', 'tr', 'ja', 'spots']);
      await app.reads('note-tr', 'meat eat-not-ing-I');
      await app.reads('note-tr', 'One word holds «ye-»');
      await app.reads('note-ja', 'TOPIC marks what the sentence is about.');
      await app.reads('note-spots', VERB_LAST);
      await app.reads('note-spots', NO_SUBJECT);
      app.expect(await app.text('note-en')).not.toContain('Word for word');
    },
  );

  flow('rows with no spot claim no more than that', async app => {
    await app.launch({
      settings: {lastPhraseId: 'work-from-home', layers: ['de']},
    });
    await app.tap('open-note');
    await app.reads('note-spots', 'These rows have no crossing, merge or gap.');
  });

  flow(
    'a paid phrase is glossed and explained in the interface language',
    async app => {
      await app.launch({
        settings: {
          uiLang: 'tr',
          baseLang: 'tr',
          layers: ['ja'],
          lastPhraseId: 'three-years',
          showGlosses: true,
        },
        entitlement: LIFETIME,
      });
      await app.reads('token-ja-2', 'üç-yıl');
      await app.tap('token-ja-2');
      await app.reads('caption', 'Japoncada');
      await app.tap('open-note');
      await app.shows('note-spots');
      app.expect(await app.text()).not.toMatch(/\b(three|years|live|the)\b/);
    },
  );
};
