import {withChecks} from '../support/withChecks';
import {createPhoneDriver} from './phoneDriver';

/** Declares one flow as a Jest test, which any console error fails. */
export const phoneFlow = (name, run) =>
  test(name, async () => {
    const driver = createPhoneDriver();
    const errors = jest.spyOn(console, 'error').mockImplementation(() => {});
    try {
      await run(withChecks(driver, expect), errors);
      expect(errors.mock.calls).toEqual([]);
    } finally {
      driver.stop();
      errors.mockRestore();
    }
  });
