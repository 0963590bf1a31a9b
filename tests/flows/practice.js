import {daysOn} from '../support/storedData';

const practise = async (app, lastPhraseId, layers) => {
  await app.launch({
    settings: {lastPhraseId, layers},
    streak: daysOn('2026-06-14'),
  });
  await app.tap('open-practice');
};

export default flow => {
  flow('either copy of a repeated word is right in either slot', async app => {
    await practise(app, 'your-name', ['fr']);
    await app.tap('bank-0', 'bank-3');
    await app.hasLabel('slot-2', 'Empty slot 3');
    await app.tap('bank-2', 'bank-1', 'check');
    await app.stores('attempts', {
      attempts: [{correct: true, placedOrder: [0, 3, 2, 1]}],
    });
  });

  flow(
    'a wrong order is called not this phrase’s, and can be put right',
    async app => {
      await practise(app, 'where-station', ['es']);
      await app.hasLabel('bank-0', 'dónde');
      await app.hasLabel('bank-3', 'estación');
      await app.tap('bank-1', 'bank-0', 'bank-2');
      app.expect(await app.isDisabled('check')).toBe(true);
      await app.tap('bank-3', 'check');
      await app.says("not this phrase's order");
      await app.tap('slot-0', 'slot-1', 'bank-0', 'bank-1', 'check');
      await app.says("That's it!");
      await app.stores('attempts', {
        attempts: [{correct: false}, {correct: true}],
      });
    },
  );

  flow('twenty quick taps neither double nor lose a chip', async app => {
    await practise(app, 'where-station', ['es']);
    await app.shows('bank-2');
    await app.tapInOneGo(
      Array(5).fill(['bank-2', 'bank-2', 'slot-0', 'slot-0']).flat(),
    );
    await app.tap('bank-0', 'bank-1', 'bank-2', 'bank-3', 'check');
    await app.stores('attempts', {attempts: [{placedOrder: [0, 1, 2, 3]}]});
  });

  flow('Reveal shows the answer and stores no attempt', async app => {
    await practise(app, 'where-station', ['es', 'ja']);
    await app.tap('target-ja');
    await app.reads('bank-0', '駅eki');
    await app.tap('reveal');
    await app.says('駅はどこですか。');
    await app.lacks('check');
    app.expect(await app.stored('attempts')).toBeUndefined();
  });

  flow('the chosen language carries on to the next phrase', async app => {
    await practise(app, 'coffee-please', ['es', 'ja']);
    await app.tap('target-ja', 'close', 'next', 'open-practice');
    await app.reads('bank-0', '肉');
  });

  flow('one word leaves nothing to rebuild', async app => {
    await practise(app, 'thanks', ['de']);
    await app.says('Nothing to rebuild.');
  });

  flow('with no layer, Practice says how to get one', async app => {
    await practise(app, 'thanks', []);
    await app.says('Add a layer on the Stage');
  });

  flow('an attempt counts its day for the streak', async app => {
    await practise(app, 'where-station', ['tr']);
    await app.returnAt('2026-06-16T10:00:00Z');
    app.expect((await app.stored('streak')).days).toHaveLength(2);
    await app.tap('bank-0', 'bank-1', 'check');
    await app.stores('streak', {days: [{}, {}, {date: '2026-06-16'}]});
  });
};
