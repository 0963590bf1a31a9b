const ISO_TIME = expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/);

const refusedAs = (request, code) =>
  expect(request).rejects.toMatchObject({code});

/**
 * What the app relies on in any Billing. `setUp` resolves to a new account's
 * `{launch, behave}`: `launch()` gives the adapter as a fresh start of the app
 * has it, and `behave(mode)` makes the store behind it `succeed`, `fail`,
 * `cancel`, go `offline` or leave purchases `pending`. A later `succeed`
 * approves a pending purchase, and `cancel` declines it.
 */
export const describeBillingContract = (name, setUp) =>
  describe(`${name} keeps the billing contract`, () => {
    let launch, behave, billing, ids;
    beforeEach(async () => {
      ({launch, behave} = await setUp());
      billing = launch();
      const products = await billing.getProducts();
      ids = Object.fromEntries(products.map(({kind, id}) => [kind, id]));
    });

    const expectNoPro = async () => {
      await behave('succeed');
      expect((await billing.restore()).status).toBe('free');
      expect((await billing.getCachedEntitlement())?.status ?? 'free').toBe(
        'free',
      );
    };

    test('it offers one plan of each kind, with a formatted price', async () => {
      const products = await billing.getProducts();
      expect(products.map(({kind}) => kind).sort()).toEqual([
        'lifetime',
        'subscription',
      ]);
      products.forEach(({price}) => expect(price).toMatch(/\d/));
      await expectNoPro();
    });

    test.each([
      ['subscription', ISO_TIME],
      ['lifetime', null],
    ])(
      'a %s purchase is then restored, and cached for use offline',
      async (kind, expiresAt) => {
        const owned = {
          status: `pro_${kind}`,
          productId: ids[kind],
          expiresAt,
          lastVerifiedAt: ISO_TIME,
        };
        const bought = await billing.purchase(ids[kind]);
        expect(bought).toEqual(owned);
        expect(Date.parse(bought.expiresAt) <= Date.now()).toBe(false);
        expect(await billing.restore()).toEqual(owned);
        await behave('offline');
        expect(await billing.getCachedEntitlement()).toEqual(owned);
      },
    );

    test('lifetime outranks a later subscription', async () => {
      await billing.purchase(ids.lifetime);
      await billing.purchase(ids.subscription);
      expect((await billing.restore()).status).toBe('pro_lifetime');
    });

    test('after a relaunch offline, an owner is never called free', async () => {
      await billing.purchase(ids.lifetime);
      await behave('offline');
      const cached = await launch().getCachedEntitlement();
      expect(cached?.status ?? 'pro_lifetime').toBe('pro_lifetime');
    });

    test.each([
      ['fail', 'error'],
      ['cancel', 'cancelled'],
      ['offline', 'offline'],
    ])(
      'in mode %s a purchase is refused as %s, and sells nothing',
      async (mode, code) => {
        await behave(mode);
        await refusedAs(billing.purchase(ids.lifetime), code);
        await expectNoPro();
      },
    );

    test('offline, the plans and a restore are refused', async () => {
      await behave('offline');
      await refusedAs(billing.getProducts(), 'offline');
      await refusedAs(billing.restore(), 'offline');
    });

    describe('a pending purchase', () => {
      beforeEach(async () => {
        await behave('pending');
        await refusedAs(billing.purchase(ids.lifetime), 'pending');
        billing = launch();
      });

      test('is still reported after a relaunch, and bars another', async () => {
        await refusedAs(billing.restore(), 'pending');
        await refusedAs(billing.purchase(ids.subscription), 'pending');
        await behave('succeed');
        expect((await billing.restore()).status).toBe('pro_lifetime');
      });

      test('that finished while the app was closed is in the cached answer', async () => {
        await behave('succeed');
        expect((await launch().getCachedEntitlement()).status).toBe(
          'pro_lifetime',
        );
      });

      test('that was declined leaves nothing', async () => {
        await behave('cancel');
        await billing.getCachedEntitlement();
        await expectNoPro();
      });
    });
  });
