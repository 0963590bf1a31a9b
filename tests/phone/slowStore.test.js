import {ALL_LAYERS, LIFETIME, subscriptionUntil} from '../support/storedData';
import {phoneFlow as flow} from './phoneFlow';

const PATIENCE_MS = 15000;
const FREE = {
  status: 'free',
  productId: null,
  expiresAt: null,
  lastVerifiedAt: null,
};
const MONTHLY = subscriptionUntil('2026-07-10T10:00:00.000Z');

const billing = () => require('../../src/services/billing').billing;

/** Makes the next such call hang, until the test calls `answer` on the spy. */
const hold = call => {
  const spy = jest.spyOn(billing(), call);
  return spy.mockImplementationOnce(
    () => new Promise(resolve => (spy.answer = resolve)),
  );
};

const answerWith = async (app, spy, answer) => {
  await app.ui().act(async () => spy.answer(answer));
  await app.wait(200);
};

flow(
  'the app opens at once on the kept entitlement when the store is silent',
  async app => {
    await app.launch(
      {settings: {layers: ALL_LAYERS}, entitlement: LIFETIME},
      {beforeLaunch: () => hold('getCachedEntitlement')},
    );
    expect(await app.ids('chip-')).toHaveLength(8);
  },
);

flow('a late cached answer does not undo a purchase', async app => {
  let cached;
  await app.launch(
    {},
    {beforeLaunch: () => (cached = hold('getCachedEntitlement'))},
  );
  await app.tap('add-layer', 'open-pro', 'buy-subscription');
  await answerWith(app, cached, FREE);
  await app.stores('entitlement', {entitlement: {status: 'pro_subscription'}});
});

flow(
  'plans, a restore and a purchase that get no answer each end in a retry',
  async app => {
    await app.launch();
    ['getProducts', 'restore', 'purchase'].forEach(hold);
    await app.tap('add-layer', 'open-pro');
    for (const retry of ['reload-plans', 'restore', 'buy-lifetime']) {
      if (retry !== 'reload-plans') {
        await app.tap(retry);
      }
      await app.wait(PATIENCE_MS);
      await app.reads('store-answer', 'The store has not answered.');
      await app.tap(retry);
    }
    await app.shows('pro-done');
  },
);

flow(
  'a slow purchase bars the other plan on a reopened screen, and counts however late',
  async app => {
    await app.launch();
    const purchase = hold('purchase');
    await app.tap('add-layer', 'open-pro', 'buy-lifetime', 'close');
    await app.tap('add-layer', 'open-pro', 'buy-subscription');
    await app.reads('store-answer', 'Waiting for the store');
    await app.wait(PATIENCE_MS);
    await app.tap('buy-subscription');
    expect(purchase).toHaveBeenCalledTimes(1);
    await answerWith(app, purchase, LIFETIME.entitlement);
    await app.shows('pro-done');
  },
);

flow('a purchase that comes back without Pro is called waiting', async app => {
  await app.launch();
  jest.spyOn(billing(), 'purchase').mockResolvedValue(FREE);
  await app.tap('add-layer', 'open-pro', 'buy-lifetime');
  await app.reads('store-answer', 'waiting for approval');
});

for (const [answer, receipt, kept, status] of [
  ['a subscription', MONTHLY.entitlement, LIFETIME, 'pro_lifetime'],
  ['free', FREE, LIFETIME, 'pro_lifetime'],
  [
    'another product has ended',
    {...FREE, status: 'expired', productId: 'monthly'},
    LIFETIME,
    'pro_lifetime',
  ],
  [
    'it was refunded',
    {...LIFETIME.entitlement, status: 'expired'},
    LIFETIME,
    'expired',
  ],
  [
    'it was refunded early',
    {...MONTHLY.entitlement, status: 'expired'},
    MONTHLY,
    'expired',
  ],
]) {
  flow(
    `${kept.entitlement.status} is ${status} after the store answers: ${answer}`,
    async app => {
      let cached;
      await app.launch(
        {entitlement: kept},
        {beforeLaunch: () => (cached = hold('getCachedEntitlement'))},
      );
      await answerWith(app, cached, receipt);
      await app.relaunch();
      await app.stores('entitlement', {entitlement: {status}});
    },
  );
}
