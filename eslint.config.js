const {readdirSync} = require('node:fs');
const reactNative = require('@react-native/eslint-config/flat');
const globals = require('globals');

// Each folder may import only from the folders after it.
const LAYERS = [
  ['features'],
  ['components'],
  ['hooks'],
  ['store'],
  ['services', 'lessons', 'rules'],
  ['alignment'],
  ['data', 'strings'],
  ['config', 'utils'],
];

const FEATURES = readdirSync(`${__dirname}/src/features`).join('|');

const oneWayImports = LAYERS.flatMap((folders, depth) =>
  folders.map(folder => {
    const above = LAYERS.slice(0, depth).flat();
    const patterns = [
      folder === 'features'
        ? {
            regex: `^(\\.\\./)+(${FEATURES})/`,
            message: 'Another feature is reached only through its index.',
          }
        : {
            regex: `\\./(${above.join('|')})(/|$)`,
            message: 'Imports run one way.',
          },
    ];
    if (folder === 'alignment') {
      patterns.push({regex: '^[^.]', message: 'The rules need no library.'});
    }
    return {
      files: [`src/${folder}/**`],
      rules: {'no-restricted-imports': ['error', {patterns}]},
    };
  }),
);

const MISSING_ON_PHONES = [
  {property: 'toSorted'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Intl', property: 'Segmenter'},
  {object: 'Intl', property: 'PluralRules'},
  {object: 'Intl', property: 'ListFormat'},
].map(member => ({...member, message: 'Hermes lacks this.'}));

module.exports = [
  {
    ignores: [
      'dist/',
      'dist-phones/',
      'android/',
      'ios/',
      '.expo/',
      'test-results/',
    ],
  },
  ...reactNative,
  {
    rules: {
      'react/react-in-jsx-scope': 'off',
      'no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', varsIgnorePattern: '^_'},
      ],
    },
  },
  ...oneWayImports,
  {
    files: ['App.js', 'src/**'],
    rules: {'no-restricted-properties': ['error', ...MISSING_ON_PHONES]},
  },
  {
    files: ['App.js', 'src/**'],
    ignores: ['**/*.web.js'],
    rules: {
      'no-restricted-globals': [
        'error',
        'document',
        'window',
        'navigator',
        'fetch',
      ],
    },
  },
  {
    files: ['**/*.mjs', '*.config.js', 'tests/**'],
    languageOptions: {ecmaVersion: 'latest', globals: globals.node},
  },
  {files: ['tests/phone/**'], languageOptions: {globals: globals.jest}},
  {
    files: ['**/*.web.js', 'tests/browser/**', 'bench/**'],
    languageOptions: {globals: globals.browser},
  },
];
