import THEMES from '../../src/data/themes.json';
import {loadPhrase} from '../support/library';
import {ALL_LAYERS, LIFETIME} from '../support/storedData';
import {browserFlow as flow} from './browserFlow';
import {pictureFaults} from './pictureFaults';

const PHRASE_IDS = THEMES.flatMap(theme => theme.phraseIds);

const launchEight = async (app, settings) => {
  await app.launch({
    settings: {layers: ALL_LAYERS, ...settings},
    entitlement: LIFETIME,
  });
  await app.shows('token-ja-0');
};

// With all eight rows on show, every concept runs through every band.
const threadsOf = phraseId =>
  loadPhrase(phraseId).concepts.flatMap(({id}) =>
    ALL_LAYERS.map(
      (lower, above) => `thread-${id}-${['en', ...ALL_LAYERS][above]}-${lower}`,
    ),
  );

const faultsIn = (app, phraseId) =>
  app.page.evaluate(pictureFaults, threadsOf(phraseId));

const isSound = app =>
  app.eventually(async () =>
    app.expect(await faultsIn(app, 'three-years')).toEqual([]),
  );

for (const [width, showGlosses, uiLang] of [
  [360, true, 'en'],
  [360, true, 'ja'],
  [390, false, 'en'],
]) {
  flow(
    `every phrase is drawn soundly in eight rows at ${width} pt in ${uiLang}`,
    async app => {
      await app.page.setViewportSize({width, height: 844});
      await launchEight(app, {showGlosses, uiLang});
      const faults = [];
      for (const id of PHRASE_IDS) {
        await app.byId('picture').waitFor();
        const found = await faultsIn(app, id);
        faults.push(...found.map(fault => `${id}: ${fault}`));
        await app.tapInOneGo(['next']);
      }
      app.expect(faults).toEqual([]);
      await app.stores('streak', {
        days: [{activityCount: PHRASE_IDS.length + 1}],
      });
    },
  );
}

flow(
  'threads stay joined through rotation, resizing and glosses',
  async app => {
    await launchEight(app, {lastPhraseId: 'three-years'});
    for (const [width, height] of [
      [844, 390],
      [820, 1180],
      [360, 640],
    ]) {
      await app.page.setViewportSize({width, height});
      await isSound(app);
      await app.tap('gloss-switch');
      await isSound(app);
    }
  },
);

flow('eight rows fit 390×844, and a caption does not move them', async app => {
  await launchEight(app);
  const boxOf = id => app.byId(id).boundingBox();
  const [card, picture, word] = await Promise.all(
    ['stage', 'picture', 'token-ja-0'].map(boxOf),
  );
  app.expect(picture.height).toBeLessThanOrEqual(card.height);
  await app.tap('token-es-0');
  await app.shows('caption');
  app.expect(await boxOf('token-ja-0')).toEqual(word);
});

flow(
  'on a short screen, stepping to a spot scrolls it into view',
  async app => {
    await app.page.setViewportSize({width: 360, height: 640});
    await launchEight(app);
    await app.expect(app.byId('gap-ja-I')).not.toBeInViewport();
    await app.tap('count-gaps');
    await app.expect(app.byId('gap-ja-I')).toBeInViewport();
    await app.tap('next');
    await app.expect(app.byId('token-en-0')).toBeInViewport();
  },
);

flow('a small phone on its side still shows three rows', async app => {
  await app.page.setViewportSize({width: 640, height: 360});
  await app.launch();
  await app.expect(app.byId('token-ja-0')).toBeInViewport({ratio: 1});
});

flow(
  'in a merged word, only the piece that carries the concept is marked',
  async app => {
    await app.launch({
      settings: {baseLang: 'tr', layers: ['ja'], lastPhraseId: 'no-meat'},
    });
    await app.tap('gap-ja-I');
    const word = await app.byId('token-tr-1').evaluate(element => {
      const range = document.createRange();
      range.selectNodeContents(element);
      return range.getBoundingClientRect().toJSON();
    });
    const isMarkedAt = share =>
      app.page
        .getByTestId('marks-I')
        .evaluate(
          (path, [x, y]) =>
            path.isPointInFill(
              new DOMPoint(x, y).matrixTransform(path.getScreenCTM().inverse()),
            ),
          [word.x + share * word.width, word.y + word.height / 2],
        );
    app
      .expect([await isMarkedAt(0.1), await isMarkedAt(0.85)])
      .toEqual([false, true]);
  },
);

flow('a keyboard isolates a word', async app => {
  await app.launch();
  await app.byId('token-en-0').focus();
  await app.page.keyboard.press('Tab');
  await app.page.keyboard.press('Enter');
  await app.reads('caption', 'like');
  await app.hasOpacity('thread-a-en-es', 0.25);
  await app.expect(app.byId('token-es-1')).toHaveAttribute('lang', 'es');
  await app.byId('gloss-switch').press('Space');
  await app.stores('settings', {showGlosses: true});
});

flow(
  'the picture check misses neither a thread nor a word out of place',
  async app => {
    await launchEight(app, {lastPhraseId: 'three-years'});
    await app.page
      .getByTestId('thread-here-de-fr')
      .evaluate(path => path.remove());
    await app
      .byId('token-es-1')
      .evaluate(word => (word.style.marginLeft = '30px'));
    app
      .expect(await faultsIn(app, 'three-years'))
      .toEqual(
        app.expect.arrayContaining([
          '41 threads are drawn, and not the 42 that are due',
          'token-es-1 touches its neighbour',
        ]),
      );
  },
);

flow(
  'dotted threads are thinner than solid ones, and pass beneath them',
  async app => {
    await app.launch({settings: {lastPhraseId: 'bring-check'}});
    await app.shows('token-ja-0');
    const threads = await app.page
      .locator('[data-testid^="thread-"]')
      .evaluateAll(paths =>
        paths.map(path => ({
          isDotted: path.hasAttribute('stroke-dasharray'),
          width: Number(path.getAttribute('stroke-width')),
        })),
      );
    const firstSolid = threads.findIndex(thread => !thread.isDotted);
    app
      .expect(threads.findLastIndex(thread => thread.isDotted))
      .toBe(firstSolid - 1);
    app.expect(threads[0].width).toBeLessThan(threads[firstSolid].width);
  },
);

flow('a caption that does not fit its strip opens in full', async app => {
  await app.page.setViewportSize({width: 360, height: 640});
  await launchEight(app, {lastPhraseId: 'hungry'});
  await app.tap('token-en-0', 'lesson-more');
  app
    .expect(await app.text('full-caption'))
    .toBe(await app.page.getByTestId('caption').textContent());
  await app
    .expect(app.byId('full-caption').getByText('is two words run together'))
    .toBeInViewport({ratio: 1});
});

flow('on a short screen, the card scrolls with a dragged row', async app => {
  await app.page.setViewportSize({width: 360, height: 640});
  await launchEight(app);
  const {mouse} = app.page;
  const [x, y] = await app.centreOf('chip-de');
  await mouse.move(x, y);
  await mouse.down();
  await app.shows('lifted-row');
  await mouse.move(x, 600, {steps: 8});
  await app.expect(app.byId('token-de-0')).toBeInViewport();
  await app.eventually(async () => {
    const [held, last] = await Promise.all(
      ['token-de-0', 'token-ja-0'].map(app.centreOf),
    );
    app.expect(held[1]).toBeGreaterThan(last[1]);
  });
  await app.expect(app.byId('lifted-chip')).toBeInViewport();
  await mouse.up();
  await app.lists('chip-', ['en', ...ALL_LAYERS.slice(1), 'de']);
});
