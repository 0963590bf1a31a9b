// Stand-ins for what only a phone has. They follow each library's installed
// source, and keep their state on `global.phone` so that it outlives a relaunch.

jest.mock('@react-native-async-storage/async-storage', () => {
  const {phone} = global;
  return {
    getItem: async key => {
      const {readDelay = 0, failsReads} = phone.faults;
      if (readDelay) {
        await new Promise(resolve => setTimeout(resolve, readDelay));
      }
      if (failsReads) {
        throw new Error('unreadable');
      }
      return phone.disk[key] ?? null;
    },
    setItem: async (key, text) => {
      const {failsWrites, capacity = Infinity} = phone.faults;
      const after = Object.values({...phone.disk, [key]: text});
      if (failsWrites || after.join('').length > capacity) {
        throw new Error('disk full');
      }
      phone.written.push(text.length);
      phone.disk[key] = text;
    },
    removeItem: async key => delete phone.disk[key],
    multiRemove: async keys => {
      if (phone.faults.failsRemovals) {
        throw new Error('read-only');
      }
      keys.forEach(key => delete phone.disk[key]);
    },
    getAllKeys: async () => Object.keys(phone.disk),
  };
});

jest.mock('expo-localization', () => ({
  getLocales: () => [{languageCode: global.phone.language}],
  getCalendars: () => [{timeZone: global.phone.timeZone}],
}));

jest.mock(
  '../../node_modules/expo-navigation-bar/src/ExpoNavigationBar',
  () => ({
    setStyle: async style => (global.phone.navigationBarIcons = style),
    setHidden: async () => {},
  }),
);

jest.mock('expo-font', () => ({loadAsync: async () => {}}));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Nothing is laid out in Jest, so the list is told the sizes it would measure.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = height => () => ({x: 0, y: 0, width: 374, height});
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: box(640),
    measureFirstChildLayout: box(640),
    measureItemLayout: box(52),
  };
});

jest.mock('react-native-view-shot', () => ({
  captureRef: async (ref, {format, result}) => {
    if (global.phone.faults.failsCapture) {
      throw new Error('Failed to snapshot view tag');
    }
    return `${ref.current.props.testID}.${format} in ${result}`;
  },
}));

jest.mock('expo-file-system', () => ({
  Paths: {cache: {uri: 'file:///cache/'}},
  File: class {
    constructor(folder, name) {
      this.uri = folder.uri + name;
    }
    create({overwrite}) {
      if (this.uri in global.phone.files && !overwrite) {
        throw new Error('the file exists');
      }
    }
    write(content, {encoding}) {
      global.phone.files[this.uri] = {content, encoding};
    }
  },
}));

jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: async writeOnly => {
    global.phone.photoPrompts++;
    return {granted: writeOnly && !global.phone.faults.deniesPhotos};
  },
  Asset: {create: async uri => global.phone.photos.push(uri)},
}));

jest.mock('expo-sharing', () => ({
  shareAsync: async uri => {
    if (global.phone.faults.refusesSharing) {
      throw new Error('Another share request is being processed now.');
    }
    global.phone.shared.push(uri);
  },
}));
