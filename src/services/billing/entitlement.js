export const FREE_ENTITLEMENT = {
  status: 'free',
  productId: null,
  expiresAt: null,
  lastVerifiedAt: null,
};

export const grantsPro = ({status}) =>
  status === 'pro_subscription' || status === 'pro_lifetime';

/**
 * A subscription as it stands at `now`. This works both ways, so one that a
 * wrong clock has ended comes back when the clock is put right.
 */
export const asOf = (entitlement, now) => {
  const {status, expiresAt} = entitlement;
  if (!expiresAt || (status !== 'pro_subscription' && status !== 'expired')) {
    return entitlement;
  }
  const due = new Date(expiresAt) > now ? 'pro_subscription' : 'expired';
  return due === status ? entitlement : {...entitlement, status: due};
};

/** The entitlement to keep, once the store has given its `answer`. */
export const afterAnswer = (kept, answer) => {
  const hasEnded = answer.status === 'expired';
  const isRefund = hasEnded && answer.productId === kept.productId;
  if (kept.status === 'pro_lifetime' && !isRefund) {
    return kept;
  }
  // What the store itself has ended keeps no date, so no clock brings it back.
  return hasEnded ? {...answer, expiresAt: null} : answer;
};
