import THEMES from '../../src/data/themes.json';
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

const isSound = app =>
  app.eventually(async () =>
    app.expect(await app.page.evaluate(pictureFaults)).toEqual([]),
  );

for (const [width, showGlosses] of [
  [360, true],
  [390, false],
]) {
  flow(
    `every phrase is drawn soundly in eight rows at ${width} pt`,
    async app => {
      await app.page.setViewportSize({width, height: 844});
      await launchEight(app, {showGlosses});
      const faults = [];
      for (const id of PHRASE_IDS) {
        const found = await app.page.evaluate(pictureFaults);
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
    await app.tap('count-gaps', 'gap-ja-I');
    const word = await app
      .byId('token-tr-1')
      .getByText('yemiyorum.')
      .boundingBox();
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

flow(
  'a keyboard isolates a word, with no fade under reduced motion',
  async app => {
    await app.page.emulateMedia({reducedMotion: 'reduce'});
    await app.launch();
    await app.byId('token-en-0').focus();
    await app.page.keyboard.press('Tab');
    await app.page.keyboard.press('Enter');
    await app.reads('caption', 'like = want');
    await app
      .expect(app.page.getByTestId('thread-a-en-es').locator('..'))
      .toHaveCSS('transition-duration', '0s');
    await app.expect(app.byId('token-es-1')).toHaveAttribute('lang', 'es');
    await app.byId('gloss-switch').press('Space');
    await app.stores('settings', {showGlosses: true});
  },
);
