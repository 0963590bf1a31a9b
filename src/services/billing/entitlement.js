export const STATUSES = ['free', 'pro_subscription', 'pro_lifetime', 'expired'];

export const FREE_ENTITLEMENT = {
  status: 'free',
  productId: null,
  expiresAt: null,
  lastVerifiedAt: null,
};

export const grantsPro = ({status}) =>
  status === 'pro_subscription' || status === 'pro_lifetime';

export const afterExpiry = (entitlement, now) =>
  entitlement.status === 'pro_subscription' &&
  entitlement.expiresAt !== null &&
  new Date(entitlement.expiresAt) <= now
    ? {...entitlement, status: 'expired'}
    : entitlement;
