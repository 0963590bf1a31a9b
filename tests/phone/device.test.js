import {ALL_LAYERS, LIFETIME} from '../support/storedData';
import {phoneFlow as flow} from './phoneFlow';

const CARD_FILE = 'file:///cache/sentence-map-coffee-please.png';

const billing = () => require('../../src/services/billing').billing;
const never = () => new Promise(() => {});

afterEach(() => {
  global.__DEV__ = true;
  jest.dontMock('../../src/features/note/SpotList');
});

flow(
  'at twice the text size the layout scales the words, and the picture pans',
  async app => {
    await app.launch(
      {settings: {layers: ALL_LAYERS}, entitlement: LIFETIME},
      {window: {fontScale: 2}},
    );
    const word = app.ui().within(app.drawn('token-fr-1')).getByText('voudrais');
    expect(word.props.allowFontScaling).toBe(false);
    expect(app.styleOf(word).fontSize).toBe(28);
    expect(app.styleOf(app.drawn('picture')).width).toBeGreaterThan(390);
  },
);

flow(
  'words are buttons that carry their language and say their links',
  async app => {
    await app.launch({settings: {lastPhraseId: 'no-meat'}});
    const word = app
      .ui()
      .screen.getByRole('button', {name: 'carne, linked to meat, 肉'});
    expect(word.props.accessibilityLanguage).toBe('es');
  },
);

flow('a concept keeps its colour under any base', async app => {
  await app.launch({
    settings: {lastPhraseId: 'no-meat', baseLang: 'tr', layers: ['ja']},
  });
  expect(await app.colour('gap-ja-I', 'borderColor')).toBe('#0096E3');
});

for (const [reducesMotion, duration] of [
  [false, 120],
  [true, 0],
]) {
  flow(
    `a fade takes ${duration} ms when reduced motion is ${reducesMotion}`,
    async app => {
      await app.launch({}, {reducesMotion});
      const timing = jest.spyOn(require('react-native').Animated, 'timing');
      await app.tap('token-en-3');
      expect(
        new Set(timing.mock.calls.map(([, fade]) => fade.duration)),
      ).toEqual(new Set([duration]));
    },
  );
}

flow('the Stage reads one theme', async app => {
  const read = [];
  const beforeLaunch = () => {
    const {THEME_LOADERS} = require('../../src/data/themeLoaders');
    for (const [id, load] of Object.entries(THEME_LOADERS)) {
      THEME_LOADERS[id] = () => read.push(id) && load();
    }
  };
  await app.launch({settings: {lastPhraseId: 'raining'}}, {beforeLaunch});
  await app.shows('token-en-1');
  expect(new Set(read)).toEqual(new Set(['weather']));
});

flow('saving adds the card to the photos, also a second time', async app => {
  await app.launch();
  await app.tap('open-share', 'save-card', 'save-card');
  await app.says('Saved to your photos.');
  expect(global.phone.photos).toEqual([CARD_FILE, CARD_FILE]);
  expect(global.phone.files[CARD_FILE]).toEqual({
    content: 'card.png in base64',
    encoding: 'base64',
  });
});

flow(
  'without the photo permission, the app explains and still shares',
  async app => {
    await app.launch({}, {faults: {deniesPhotos: true}});
    await app.tap('open-share', 'save-card');
    await app.says('Saving needs permission');
    await app.tap('share-card');
    expect(global.phone).toMatchObject({photos: [], shared: [CARD_FILE]});
  },
);

flow(
  'the Pro screen shows that it is loading, and a slow purchase is made once',
  async app => {
    await app.launch();
    jest.spyOn(billing(), 'getProducts').mockImplementationOnce(never);
    const purchase = jest
      .spyOn(billing(), 'purchase')
      .mockImplementation(never);
    await app.tap('add-layer', 'open-pro');
    await app.says('Asking the store for prices');
    await app.tap('close', 'add-layer', 'open-pro');
    await app.tapInOneGo(['buy-lifetime', 'buy-lifetime']);
    await app.says('Waiting for the store');
    expect(purchase).toHaveBeenCalledTimes(1);
  },
);

flow('Restore finds a purchase that the store knows of', async app => {
  await app.launch();
  await billing().purchase('pro_lifetime');
  await app.tap(
    'add-layer',
    'open-pro',
    'restore',
    'pro-done',
    'add-layer',
    'pick-de',
  );
  await app.shows('chip-de');
});

flow('the store’s cached receipt is taken at launch', async app => {
  const beforeLaunch = () => {
    billing().getCachedEntitlement = async () => LIFETIME.entitlement;
  };
  await app.launch({settings: {layers: ALL_LAYERS}}, {beforeLaunch});
  await app.lists('chip-', ['en', ...ALL_LAYERS]);
});

flow('a release with no store says so, and sells nothing', async app => {
  const beforeLaunch = () => {
    global.__DEV__ = false;
    billing();
    global.__DEV__ = true;
  };
  await app.launch({}, {beforeLaunch});
  await app.tap('add-layer', 'open-pro');
  await app.says('Purchases are unavailable');
  await app.lacks('buy-lifetime');
  await expect(billing().purchase('pro_lifetime')).rejects.toMatchObject({
    code: 'unavailable',
  });
});

flow('a screen that throws shows a way back', async (app, errors) => {
  jest.doMock('../../src/features/note/SpotList', () => () => {
    throw new Error('unexpected');
  });
  await app.launch();
  await app.tap('open-note');
  await app.says('Something went wrong on this screen.');
  await app.tap('recover');
  await app.shows('token-en-0');
  errors.mockClear();
});

flow('a dotted path is never reused for a solid thread', async app => {
  await app.launch({settings: {layers: ['ja']}});
  const dotted = app.drawn('thread-I-en-ja');
  await app.tap('chip-ja', 'layer-replace', 'pick-de');
  expect(app.drawn('thread-I-en-de') === dotted).toBe(false);
});

flow('a screen reader hears the caption', async app => {
  await app.launch();
  await app.tap('token-es-2');
  expect(
    require('react-native').AccessibilityInfo.announceForAccessibility,
  ).toHaveBeenLastCalledWith(expect.stringContaining('café = coffee'));
});
