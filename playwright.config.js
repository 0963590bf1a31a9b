const {findBrowser} = require('./scripts/findBrowser');

const isBench = process.env.npm_lifecycle_event === 'bench';

module.exports = {
  testDir: isBench ? 'bench' : 'tests/browser',
  fullyParallel: !isBench,
  workers: isBench ? 1 : 2,
  timeout: isBench ? 0 : 120000,
  reporter: 'list',
  forbidOnly: true,
  use: {
    launchOptions: {executablePath: findBrowser()},
    viewport: {width: 390, height: 844},
    timezoneId: 'Europe/Berlin',
    // Only the offline tests need it, and it would copy the app for every test.
    serviceWorkers: 'block',
    actionTimeout: 15000,
  },
};
