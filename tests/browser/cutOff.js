/**
 * Fails the requests for scripts that `isWanted(url, code)` picks, until the
 * returned function taps the retry. The app also tries again by itself.
 */
export const cutOffUntilRetry = async (app, isWanted) => {
  const {page} = app;
  await page.addInitScript(() =>
    addEventListener(
      'click',
      ({target}) =>
        (window.hasRetried ||= Boolean(
          target.closest('[data-testid="retry-load"]'),
        )),
      true,
    ),
  );
  await page.route(/\.js$/, async route => {
    const response = await route.fetch();
    const isCutOff =
      isWanted(route.request().url(), await response.text()) &&
      !(await page.evaluate(() => window.hasRetried));
    await (isCutOff ? route.abort() : route.fulfill({response}));
  });
  return async loadedId => {
    await app.says('could not be loaded');
    await app.byId('retry-load').click();
    await app.shows(loadedId);
    await page.unrouteAll({behavior: 'ignoreErrors'});
  };
};
