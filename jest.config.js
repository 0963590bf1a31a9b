// A zone with clock changes, for the streak.
process.env.TZ = 'Europe/Berlin';

const phone = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/phone/*.test.js'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/tests/phone/nativeModules.js',
  ],
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify))',
    '<rootDir>/src/data/.*\\.json$',
  ],
});

module.exports = {
  testTimeout: 120000,
  projects: [
    {displayName: 'rules', testMatch: ['<rootDir>/tests/rules/*.test.js']},
    phone('ios'),
    phone('android'),
  ],
};
