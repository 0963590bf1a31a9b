import {appendFileSync, cpSync, readFileSync, writeFileSync} from 'node:fs';
import {expect} from '@playwright/test';
import THEMES from '../../src/data/themes.json';
import {LIFETIME} from '../support/storedData';
import {appAt} from './browserDriver';
import {cutOffUntilRetry} from './cutOff';
import {serve, test} from './serveBuild';

test('a theme that cannot load says so, and a retry brings it', async ({
  page,
  appUrl,
}) => {
  const app = appAt(page, appUrl);
  const retryUntil = await cutOffUntilRetry(app, url =>
    url.includes('/travel-'),
  );
  await app.launch({settings: {lastPhraseId: 'where-station'}});
  await retryUntil('token-en-3');
});

test('a screen that cannot load says so, and a retry brings it', async ({
  page,
  appUrl,
}) => {
  const app = appAt(page, appUrl);
  const retryUntil = await cutOffUntilRetry(app, (_url, code) =>
    code.includes('note-spots'),
  );
  await app.launch();
  await app.tap('open-note');
  await retryUntil('note-spots');
});

test('the launch reads one theme in one language, and not the large font', async ({
  page,
  appUrl,
}) => {
  const app = appAt(page, appUrl);
  const files = [];
  page.on('request', request => files.push(request.url()));
  await app.launch({settings: {uiLang: 'de', lastPhraseId: 'raining'}});
  await app.shows('token-en-0');
  await page.waitForLoadState('networkidle');
  const isContent = file => THEMES.some(({id}) => file.includes(`/${id}-`));
  expect(files.filter(isContent).slice(0, 2)).toEqual(
    Array(2).fill(expect.stringContaining('/weather-')),
  );
  // Only the two neighbouring themes may follow.
  expect(files.filter(isContent).length).toBeLessThanOrEqual(6);
  expect(files.join()).not.toContain('NotoSansJP-Full');
});

test.describe('with its service worker', () => {
  test.use({serviceWorkers: 'allow'});

  const launchAndKeep = async (page, url) => {
    const app = appAt(page, url);
    await app.launch({settings: {uiLang: 'ja'}, entitlement: LIFETIME});
    await page.waitForFunction(() => navigator.serviceWorker.controller, null, {
      timeout: 60000,
    });
    return app;
  };

  test('the app reloads and opens every theme with the server gone', async ({
    page,
  }) => {
    const {url, close} = await serve('dist');
    const app = await launchAndKeep(page, url);
    close();
    await page.context().setOffline(true);
    await app.relaunch();
    await app.shows('token-en-0');
    for (const {id, phraseIds, names} of [...THEMES.slice(1), THEMES[0]]) {
      await app.tapInOneGo(phraseIds.map(() => 'next'));
      await app.says(names.ja);
      await app.shows('token-en-0');
      await app.stores('settings', {
        lastPhraseId: THEMES.find(theme => theme.id === id).phraseIds[0],
      });
    }
    await app.tap('tab-library');
    await app.shows('theme-food');
  });

  test('a new release replaces the kept one', async ({page}, testInfo) => {
    const folder = testInfo.outputPath('release');
    cpSync('dist', folder, {recursive: true});
    const {url, close} = await serve(folder, {dev: true});
    const app = await launchAndKeep(page, url);

    const worker = readFileSync(`${folder}/sw.js`, 'utf8');
    appendFileSync(`${folder}/index.html`, '<i id="next-release"></i>');
    writeFileSync(
      `${folder}/sw.js`,
      worker.replace(/(url:"index\.html",revision:")/, '$1next'),
    );
    await app.relaunch();
    await expect(page.locator('#next-release')).toBeAttached({timeout: 60000});
    await app.shows('token-en-0');
    close();
  });
});
