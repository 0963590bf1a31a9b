import {ALL_LAYERS, LIFETIME} from '../support/storedData';
import {phoneFlow as flow} from './phoneFlow';

const CARD_FILE = 'file:///cache/sentence-map-coffee-please.png';

const billing = () => require('../../src/services/billing').billing;
const never = () => new Promise(() => {});

afterEach(() => {
  global.__DEV__ = true;
  jest.dontMock('../../src/features/note/LessonList');
});

flow(
  'at twice the text size the layout scales the words, and the picture pans',
  async app => {
    await app.launch(
      {settings: {layers: ALL_LAYERS}, entitlement: LIFETIME},
      {window: {fontScale: 2}},
    );
    const word = app.drawn('token-fr-1');
    expect(word.props.allowFontScaling).toBe(false);
    expect(app.styleOf(word).fontSize).toBe(28);
    const last = app.styleOf(app.drawn('token-fr-4'));
    expect(last.left + last.width).toBeGreaterThan(390);
  },
);

flow(
  'words are buttons that carry their language and say their links',
  async app => {
    await app.launch({settings: {lastPhraseId: 'no-meat'}});
    const word = app.ui().screen.getByRole('button', {name: 'carne'});
    expect(word.props.accessibilityHint).toBe('linked to meat, 肉');
    expect(word.props.accessibilityLanguage).toBe('es');
  },
);

flow(
  'eight rows are one view for each word, unless a screen reader needs more',
  async app => {
    const data = {settings: {layers: ALL_LAYERS}, entitlement: LIFETIME};
    await app.launch(data);
    expect(app.drawn('token-fr-1').type).toBe('Text');
    global.phone.beforeLaunch = () =>
      require('react-native').AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(
        true,
      );
    await app.relaunch();
    expect(app.drawn('token-fr-1')).toMatchObject({
      type: 'View',
      props: {accessibilityHint: expect.stringContaining('linked to')},
    });
    await app.tap('token-fr-1');
    await app.hasOpacity('token-fr-3', 0.25);
  },
);

flow('a concept keeps its colour under any base', async app => {
  await app.launch({
    settings: {lastPhraseId: 'no-meat', baseLang: 'tr', layers: ['ja']},
  });
  expect(await app.colour('gap-ja-I', 'borderColor')).toBe('#0096E3');
});

flow('the launch reads one theme, and its neighbours follow', async app => {
  const read = [];
  const beforeLaunch = () => {
    const {PACK_LOADERS} = require('../../src/data/packLoaders');
    for (const [name, load] of Object.entries(PACK_LOADERS)) {
      PACK_LOADERS[name] = () => read.push(name) && load();
    }
  };
  await app.launch({settings: {lastPhraseId: 'raining'}}, {beforeLaunch});
  await app.wait(500);
  expect(read.filter(name => name.includes('/'))).toEqual([
    'phrases/weather',
    'phrases/family',
    'phrases/time',
  ]);
});

flow(
  'a held row renders the picture only when the order changes, and a cancelled hold lets go',
  async app => {
    await app.launch({settings: {layers: ALL_LAYERS}, entitlement: LIFETIME});
    const layOuts = jest.spyOn(
      require('../../src/alignment/gapSlots'),
      'placeGaps',
    );
    const {handlers} =
      require('react-native-gesture-handler/jest-utils').getByGestureTestId(
        'drag-fr',
      );
    const act = step => app.ui().act(async () => step());
    await act(handlers.onStart);
    const afterLifting = layOuts.mock.calls.length;
    for (const translationY of [4, 8, 12, 16]) {
      await act(() => handlers.onUpdate({translationY}));
    }
    expect([afterLifting, layOuts.mock.calls.length]).toEqual([1, 1]);
    await app.shows('lifted-row');
    await act(() => handlers.onFinalize({}, false));
    await app.lacks('lifted-row');
    await app.lists('chip-', ['en', ...ALL_LAYERS]);
  },
);

flow(
  'on a short screen, a row held at the edge scrolls the card',
  async app => {
    await app.launch(
      {settings: {layers: ALL_LAYERS}, entitlement: LIFETIME},
      {window: {width: 360, height: 640}},
    );
    const {handlers} =
      require('react-native-gesture-handler/jest-utils').getByGestureTestId(
        'drag-de',
      );
    await app.ui().act(async () => {
      handlers.onStart();
      handlers.onUpdate({translationY: 300});
    });
    await app.wait(1000);
    await app.ui().act(async () => handlers.onFinalize({}, true));
    await app.lists('chip-', ['en', ...ALL_LAYERS.slice(1), 'de']);
  },
);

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
  jest.doMock('../../src/features/note/LessonList', () => () => {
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
