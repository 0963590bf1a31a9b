export const keyOf = name => `sentence-map:${name}`;

export const NOW = '2026-06-15T10:00:00.000Z';
export const ALL_LAYERS = ['de', 'fr', 'pt', 'es', 'it', 'tr', 'ja'];

const paid = (status, expiresAt) => ({
  entitlement: {status, productId: 'pro', expiresAt, lastVerifiedAt: NOW},
});
export const LIFETIME = paid('pro_lifetime', null);
export const subscriptionUntil = expiresAt =>
  paid('pro_subscription', expiresAt);

export const daysOn = (...dates) => ({
  days: dates.map(date => ({date, activityCount: 1})),
});

export const favouritesOf = (...phraseIds) => ({
  favourites: phraseIds.map(phraseId => ({phraseId, createdAt: NOW})),
});

const ONBOARDED = {
  uiLang: 'en',
  baseLang: 'en',
  layers: ['es', 'ja'],
  onboarded: true,
};

/**
 * The storage of a user who is past Onboarding, unless `settings` is null. A
 * string is stored as it is, and an object as a sound value.
 */
export const diskWith = ({settings = {}, ...others}) => {
  const values = {
    ...(settings && {
      settings:
        typeof settings === 'string' ? settings : {...ONBOARDED, ...settings},
    }),
    ...others,
  };
  return Object.fromEntries(
    Object.entries(values).map(([name, state]) => [
      keyOf(name),
      typeof state === 'string' ? state : JSON.stringify({state, version: 1}),
    ]),
  );
};
