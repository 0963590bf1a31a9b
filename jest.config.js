// A zone with clock changes, for the streak.
process.env.TZ = 'Europe/Berlin';

// These packages ship source that Node cannot load as it is.
const transformIgnorePatterns = [
  '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|make-plural|p-timeout))',
];

// Each launch reloads the test library, which must not add hooks mid-test.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

const phone = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [
    '<rootDir>/tests/phone/*.test.js',
    `<rootDir>/tests/phone/${platform}/*.test.js`,
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/tests/phone/nativeModules.js',
  ],
  transformIgnorePatterns,
});

module.exports = {
  testTimeout: 180000,
  projects: [
    {
      displayName: 'rules',
      testMatch: ['<rootDir>/tests/rules/*.test.js'],
      transformIgnorePatterns,
    },
    phone('ios'),
    phone('android'),
  ],
};
