import fc from 'fast-check';
import {sample} from '../support/seeded';
import {
  daysOn,
  favouritesOf,
  NOW,
  subscriptionUntil,
} from '../support/storedData';
import {browserFlow as flow} from './browserFlow';
import {test} from './serveBuild';

const ACTIONS = Number(process.env.STRESS_ACTIONS ?? 150);
const DAY = 24 * 60 * 60 * 1000;
const SIZES = [
  [360, 640],
  [390, 844],
  [844, 390],
  [820, 1180],
];
const QUERIES = ['', 'a', 'cafe', 'は', '(', 'wo ist'];

const move = fc.record({
  kind: fc.oneof(
    {weight: 40, arbitrary: fc.constant('tap')},
    {weight: 4, arbitrary: fc.constant('doubleTap')},
    {weight: 5, arbitrary: fc.constantFrom('switchTab', 'switchTab', 'star')},
    {
      weight: 10,
      arbitrary: fc.constantFrom(
        'next',
        'next',
        'next',
        'stage',
        'stage',
        'type',
        'resize',
        'date',
        'reload',
      ),
    },
  ),
  pick: fc.noBias(fc.nat()),
});

/** Runs in the page: one of the controls on top. */
const pickControl = pick => {
  const top = document.querySelector('[aria-modal="true"]') ?? document;
  const controls = [
    ...top.querySelectorAll(
      'button:enabled, [role="tab"], [role="radio"], [role="switch"]',
    ),
  ].filter(
    control =>
      control.checkVisibility() &&
      !control.closest('[aria-hidden="true"]') &&
      control.dataset.testid !== 'confirm-reset',
  );
  return controls[pick % controls.length];
};

/** Runs in the page: where the control is, and the id of what lies there. */
const aimAt = control => {
  control.scrollIntoView({block: 'nearest', inline: 'nearest'});
  const {x, y, width, height} = control.getBoundingClientRect();
  const point = [x + width / 2, y + height / 2];
  const hit = document.elementFromPoint(...point)?.closest('[data-testid]');
  return {point, id: hit?.dataset.testid ?? ''};
};

const idsOf = {
  streak: ({days}) => days.map(day => day.date),
  attempts: ({attempts}) => attempts.map(attempt => attempt.id),
  favourites: ({favourites}) => favourites.map(favourite => favourite.phraseId),
};

flow(
  `${ACTIONS} random actions in two tabs raise no error and lose no data`,
  async first => {
    test.setTimeout(ACTIONS * 1000);
    await first.launch({
      entitlement: subscriptionUntil(
        new Date(Date.parse(NOW) + 20 * DAY).toISOString(),
      ),
      favourites: favouritesOf('thanks', 'hungry'),
      streak: daysOn('2026-06-14'),
      attempts: {attempts: []},
    });
    await first.shows('stage');
    let [app, other] = [first, await first.openSecondTab()];
    await other.shows('stage');
    let now = Date.parse(NOW);

    const tapIfShown = async id => {
      if (
        (await app.ids(id)).includes(id) &&
        !(await app.ids('close')).length
      ) {
        await app.tap(id);
        return id;
      }
    };
    // A move that taps resolves to the id of what it tapped.
    const moves = {
      tap: async pick => {
        const control = await app.page.evaluateHandle(pickControl, pick);
        return control.evaluate(element => {
          const {testid} = element.dataset;
          element.click();
          return testid;
        });
      },
      doubleTap: async pick => {
        const control = await app.page.evaluateHandle(pickControl, pick);
        const {point, id} = await control.evaluate(aimAt);
        await app.doubleTapAt(point, 120 + (pick % 81));
        return id;
      },
      switchTab: async () => {
        // A browser takes a moment to pass one tab's writes to the other.
        await app.eventually(async () =>
          app.expect(await other.disk()).toEqual(await app.disk()),
        );
        [app, other] = [other, app];
        await app.page.bringToFront();
      },
      star: () => tapIfShown('star'),
      next: () => tapIfShown('next'),
      stage: async () => {
        await app.tapInOneGo(['close']);
        await tapIfShown('tab-stage');
      },
      type: async pick => {
        if ((await app.ids('search-field')).length) {
          await app.type('search-field', QUERIES[pick % QUERIES.length]);
        }
      },
      resize: pick => {
        const [width, height] = SIZES[pick % SIZES.length];
        return app.page.setViewportSize({width, height});
      },
      date: pick => app.returnAt((now += [-1, 1, 40][pick % 3] * DAY)),
      reload: async () => {
        const settings = await app.stored('settings');
        await app.relaunch();
        await app.shows(`chip-${settings.baseLang}`);
        app.expect(await app.stored('settings')).toEqual(settings);
      },
    };

    const kept = {};
    let ownsLifetime = false;
    let onStage = 0;
    for (const {kind, pick} of sample(move, ACTIONS)) {
      onStage += (await app.ids('stage')).length;
      const tapped = await moves[kind](pick);
      await app.lacks('recover');
      await app.lacks('retry-save');
      app.expect(Object.keys(await app.disk()).join()).not.toContain('damaged');
      for (const [name, idsIn] of Object.entries(idsOf)) {
        const ids = idsIn(await app.stored(name));
        const lost = (kept[name] ?? []).filter(id => !ids.includes(id));
        const mayLose = name === 'favourites' && /^(un)?star/.test(tapped);
        app.expect(lost.length).toBeLessThanOrEqual(Number(mayLose));
        kept[name] = ids;
      }
      const {status} = (await app.stored('entitlement')).entitlement;
      ownsLifetime ||= status === 'pro_lifetime';
      app.expect(status === 'pro_lifetime').toBe(ownsLifetime);
    }
    app.expect(onStage).toBeGreaterThan(ACTIONS / 2);
  },
);
