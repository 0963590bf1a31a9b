import {billingError} from './billingError';

const unavailable = () => Promise.reject(billingError('unavailable'));

/** The Billing of a phone release that has no store adapter: it sells nothing. */
export const noStore = {
  getProducts: unavailable,
  purchase: unavailable,
  restore: unavailable,
  getCachedEntitlement: async () => null,
};
