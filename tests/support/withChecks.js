import {diskWith, keyOf, NOW} from './storedData';

/**
 * Completes a driver (see tests/phone and tests/browser) with the checks that
 * flows use. Each check waits until it holds, and fails if it never does.
 */
export const withChecks = (driver, expect) => {
  const {eventually} = driver;
  const settles = (read, expected) =>
    eventually(async () => expect(await read()).toEqual(expected));
  const stored = async name =>
    JSON.parse((await driver.disk())[keyOf(name)] ?? '{}').state;
  const isShown = async id => (await driver.ids(id)).includes(id);

  return {
    ...driver,
    expect,
    stored,
    launch: (data = {}, device = {}) =>
      driver.start({
        disk: diskWith(data),
        now: NOW,
        language: 'en',
        faults: {},
        ...device,
      }),
    tap: async (...ids) => {
      for (const id of ids) {
        await driver.tap(id);
      }
    },
    shows: id => settles(() => isShown(id), true),
    lacks: id => settles(() => isShown(id), false),
    says: text =>
      eventually(async () => expect(await driver.text()).toContain(text)),
    reads: (id, text) =>
      eventually(async () => expect(await driver.text(id)).toContain(text)),
    lists: (prefix, rest) =>
      settles(
        () => driver.ids(prefix),
        rest.map(each => prefix + each),
      ),
    hasOpacity: (id, opacity) => settles(() => driver.opacity(id), opacity),
    hasLabel: (id, label) => settles(() => driver.label(id), label),
    stores: (name, state) =>
      eventually(async () => expect(await stored(name)).toMatchObject(state)),
  };
};
