const {version} = require('./package.json');

const LANGUAGES = Object.keys(require('./src/data/themes.json')[0].names);
const IDENTIFIER = 'app.sentencemap';
const PAGE = {light: '#DBF6FF', dark: '#081C27'};

const photoReason = lang =>
  require(`./src/strings/${lang}/screens.json`)['share.permission'];

// Each upload to a store needs a higher number: 1.2.3 is build 10203.
const BUILD_NUMBER = version
  .split('.')
  .reduce((number, part) => number * 100 + Number(part), 0);

const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
];

// Only a development build, which loads its code from Metro, gets the network.
const needsNetwork = process.env.APP_VARIANT === 'development';

module.exports = {
  name: 'Sentence Map',
  slug: 'sentence-map',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: {enabled: false},
  locales: Object.fromEntries(
    LANGUAGES.map(lang => [
      lang,
      {
        ios: {
          NSPhotoLibraryAddUsageDescription: photoReason(lang),
          NSPhotoLibraryUsageDescription: photoReason(lang),
        },
      },
    ]),
  ),
  ios: {
    bundleIdentifier: IDENTIFIER,
    buildNumber: String(BUILD_NUMBER),
    config: {usesNonExemptEncryption: false},
    supportsTablet: true,
    infoPlist: {CFBundleAllowMixedLocalizations: true},
  },
  android: {
    package: IDENTIFIER,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      backgroundColor: PAGE.light,
    },
    blockedPermissions: [
      ...UNUSED_PERMISSIONS,
      ...(needsNetwork ? [] : ['INTERNET']),
    ].map(name => `android.permission.${name}`),
  },
  web: {favicon: './assets/icon.png'},
  plugins: [
    // Built with Xcode 27, an app without scenes crashes at launch on iOS 27.
    ['expo-build-properties', {ios: {enableSceneSupport: true}}],
    // A right-to-left phone would mirror the words but not their threads.
    ['expo-localization', {supportsRTL: false}],
    [
      'expo-media-library',
      {
        // Never shown, but the App Store refuses a binary that links the calls
        // for reading photos and gives no reason.
        photosPermission: photoReason('en'),
        savePhotosPermission: photoReason('en'),
        granularPermissions: [],
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 240,
        backgroundColor: PAGE.light,
        dark: {image: './assets/mark-dark.png', backgroundColor: PAGE.dark},
      },
    ],
  ],
};
