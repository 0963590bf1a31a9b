import {longHistory} from '../support/longHistory';
import {daysOn, LIFETIME} from '../support/storedData';

export default flow => {
  flow(
    'the streak counts dates across a clock change and after midnight',
    async app => {
      await app.launch({}, {now: '2026-03-28T22:30:00Z'});
      await app.hasLabel('streak', '1-day streak');
      await app.returnAt('2026-03-29T21:30:00Z');
      await app.hasLabel('streak', '2-day streak');
      await app.returnAt('2026-03-29T22:05:00Z');
      await app.hasLabel('streak', '3-day streak');
    },
  );

  flow('moving the date back deletes no day', async app => {
    await app.launch({streak: daysOn('2026-06-13', '2026-06-14')});
    await app.hasLabel('streak', '3-day streak');
    await app.returnAt('2026-06-14T10:00:00Z');
    await app.stores('streak', {
      days: [{}, {activityCount: 2}, {date: '2026-06-15'}],
    });
    await app.returnAt('2026-06-16T10:00:00Z');
    await app.hasLabel('streak', '4-day streak');
  });

  for (const [use, act] of Object.entries({
    'a tap on a word': app => app.tap('token-en-0'),
    'a touch that changes nothing': app => app.touchStage(),
  })) {
    flow(`after midnight, ${use} counts the day`, async app => {
      await app.launch({}, {now: '2026-06-15T21:59:00Z'});
      await app.hasLabel('streak', '1-day streak');
      await app.setTime('2026-06-15T22:01:00Z');
      await act(app);
      await app.hasLabel('streak', '2-day streak');
      await app.stores('streak', daysOn('2026-06-15', '2026-06-16'));
    });
  }

  flow(
    'at ten years a step writes under 2 KB, a tap nothing, and no day is lost',
    async app => {
      await app.launch({...longHistory('2026-06-14'), entitlement: LIFETIME});
      await app.hasLabel('streak', '3654-day streak');
      await app.takeWriteSizes();
      await app.tap('token-en-0');
      app.expect(await app.takeWriteSizes()).toEqual([]);

      await app.setTime('2026-06-16T10:00:00Z');
      await app.tap('next');
      await app.hasLabel('streak', '3655-day streak');
      app.expect(Math.max(...(await app.takeWriteSizes()))).toBeLessThan(2000);

      await app.relaunch();
      await app.hasLabel('streak', '3655-day streak');
      const earlier = await app.stored('streak:earlier');
      const recent = await app.stored('streak');
      app
        .expect([...earlier.days, ...recent.days].slice(0, -2))
        .toEqual(longHistory('2026-06-14').streak.days);
    },
  );

  flow(
    'old days stay where they are until their new key is written',
    async app => {
      const {streak} = longHistory('2026-06-14');
      await app.launch({streak}, {faults: {capacity: 200e3}});
      await app.says('Your latest changes are not saved yet.');
      await app.hasLabel('streak', '3654-day streak');
      app.expect(await app.stored('streak')).toEqual(streak);
    },
  );
};
