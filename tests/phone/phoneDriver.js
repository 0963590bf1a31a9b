import {keyOf} from '../support/storedData';

const testIdOf = node => node.props.testID;

const textOf = node =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');

/** Drives the app under a phone preset. Each launch loads it afresh. */
export const createPhoneDriver = () => {
  let ui, native, gestures;
  let foregroundListeners;

  const wait = ms => ui.act(() => jest.advanceTimersByTimeAsync(ms));
  const settle = () => wait(200);
  const find = id => ui.screen.findByTestId(id);
  const stop = () => ui?.cleanup();

  const relaunch = async () => {
    stop();
    const now = Date.now();
    jest.resetModules();
    ui = require('@testing-library/react-native');
    // Loading the test library resets the fake clock.
    jest.setSystemTime(now);
    native = require('react-native');
    gestures = require('react-native-gesture-handler/jest-utils');
    const window = {
      width: 390,
      height: 844,
      scale: 3,
      fontScale: 1,
      ...global.phone.window,
    };
    native.Dimensions.set({window, screen: window});
    native.useColorScheme.mockReturnValue(global.phone.colorScheme);
    foregroundListeners = new Set();
    native.AppState.addEventListener.mockImplementation((_type, listener) => {
      foregroundListeners.add(listener);
      return {remove: () => foregroundListeners.delete(listener)};
    });
    global.phone.beforeLaunch?.();
    const App = require('../../App').default;
    ui.render(require('react').createElement(App));
    await settle();
  };

  const pan = async (id, translation) => {
    await ui.act(async () =>
      gestures.fireGestureHandler(gestures.getByGestureTestId(id), [
        {state: 2},
        {state: 4},
        {state: 4, ...translation},
        {state: 5, ...translation},
      ]),
    );
    await settle();
  };

  const styleOf = node => native.StyleSheet.flatten(node.props.style) ?? {};

  const hostsFrom = node =>
    node
      ? [
          ...(typeof node.type === 'string' ? [node] : []),
          ...hostsFrom(node.parent),
        ]
      : [];

  // Threads are hidden from screen readers, but not from the eye.
  const drawn = id =>
    ui.screen.getAllByTestId(id, {includeHiddenElements: true})[0];

  const topOf = node =>
    hostsFrom(node).reduce((top, host) => top + (styleOf(host).top ?? 0), 0);

  return {
    stop,
    relaunch,
    drawn,
    styleOf,
    ui: () => ui,
    start: async ({now, ...device}) => {
      jest.useFakeTimers({now: new Date(now)});
      global.phone = {
        files: {},
        photos: [],
        photoPrompts: 0,
        shared: [],
        written: [],
        timeZone: 'Europe/Berlin',
        colorScheme: 'light',
        ...device,
      };
      await relaunch();
    },
    eventually: check => ui.waitFor(check, {timeout: 3000}),
    tap: async id => {
      ui.fireEvent.press(await find(id));
      await settle();
    },
    // Jest lays nothing out, so the flow names what comes under the finger.
    doubleTap: async (id, idBeneath = id) => {
      const event = {nativeEvent: {pageX: 200, pageY: 400}};
      ui.fireEvent.press(await find(id), event);
      await wait(150);
      ui.fireEvent.press(await find(idBeneath), event);
      await wait(500);
    },
    back: async () => {
      const [modal] = ui.screen.UNSAFE_queryAllByType(native.Modal);
      await ui.act(async () =>
        modal
          ? modal.props.onRequestClose()
          : native.DeviceEventEmitter.emit('hardwareBackPress'),
      );
      await settle();
    },
    touchStage: async () => {
      const root = hostsFrom(await find('stage')).findLast(
        host => host.props.onStartShouldSetResponderCapture,
      );
      await ui.act(async () => root.props.onStartShouldSetResponderCapture());
    },
    wait,
    setTime: async moment => jest.setSystemTime(new Date(moment)),
    takeWriteSizes: async () => global.phone.written.splice(0),
    tapInOneGo: async ids => {
      for (const id of ids) {
        ui.fireEvent.press(ui.screen.getByTestId(id));
      }
      await settle();
    },
    tapBlank: async () => {
      ui.fireEvent.press(await find('picture'));
      await settle();
    },
    type: async (id, text) => {
      ui.fireEvent.changeText(await find(id), text);
      await settle();
    },
    dragChip: (lang, ontoLang) =>
      pan(`drag-${lang}`, {
        translationY:
          topOf(drawn(`chip-${ontoLang}`)) - topOf(drawn(`chip-${lang}`)),
      }),
    swipe: (phraseId, distance) =>
      pan(`swipe-${phraseId}`, {translationX: -distance}),
    ids: async prefix =>
      ui.screen
        .queryAllByTestId(new RegExp(`^${prefix}`), {
          includeHiddenElements: prefix.startsWith('thread'),
        })
        .map(testIdOf),
    text: async id =>
      id
        ? textOf(ui.screen.getByTestId(id))
        : ui.screen.queryAllByText(/./).map(textOf).join('\n'),
    label: async id => {
      const {props} = ui.screen.getByTestId(id);
      const name = props.accessibilityLabel ?? props['aria-label'];
      const value = props.accessibilityValue?.text;
      return value ? `${name}, ${value}` : name;
    },
    isDisabled: async id =>
      Boolean(ui.screen.getByTestId(id).props.accessibilityState.disabled),
    opacity: async id =>
      hostsFrom(drawn(id)).reduce(
        (total, host) =>
          total * (styleOf(host).opacity ?? host.props.strokeOpacity ?? 1),
        1,
      ),
    colour: async (id, property) => styleOf(drawn(id))[property],
    disk: async () => ({...global.phone.disk}),
    setFaults: async faults => {
      global.phone.faults = faults;
    },
    setStoreMode: async mode => {
      global.phone.disk[keyOf('test-store-mode')] = mode;
    },
    returnAt: async moment => {
      jest.setSystemTime(new Date(moment));
      await ui.act(async () =>
        foregroundListeners.forEach(listener => listener('active')),
      );
      await settle();
    },
    sharedFiles: async () =>
      global.phone.shared.map(uri => uri.split('/').pop()),
  };
};
