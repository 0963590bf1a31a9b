import {describeBillingContract} from './billingContract';
import {keyOf} from '../support/storedData';

describeBillingContract('The test store', async () => {
  jest.resetModules();
  global.phone = {disk: {}, faults: {}, written: []};
  return {
    launch: require('../../src/services/billing/createTestStore')
      .createTestStore,
    behave: async mode => (global.phone.disk[keyOf('test-store-mode')] = mode),
  };
});
