import {expect} from '@playwright/test';
import THEMES from '../../src/data/themes.json';
import {appAt} from './browserDriver';
import {cutOffUntilRetry} from './cutOff';
import {test} from './serveBuild';

test('the last result can be scrolled to, and a new query starts at the top', async ({
  page,
  appUrl,
}) => {
  const app = appAt(page, appUrl);
  const {phraseIds} = THEMES.find(theme => theme.id === 'greetings');
  await app.launch();
  await app.tap('tab-library');
  await app.type('search-field', 'greetings');
  await app.byId('phrase-good-morning').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(app.byId(`phrase-${phraseIds.at(-1)}`)).toBeInViewport({
      timeout: 200,
    });
  }).toPass();

  await app.type('search-field', 'weather');
  await expect(app.byId('phrase-weather-tomorrow')).toBeInViewport();
});

test('search loads only with the Library, says if it cannot, and retries', async ({
  page,
  appUrl,
}) => {
  const app = appAt(page, appUrl);
  let requests = 0;
  const retryUntil = await cutOffUntilRetry(app, (_url, code) => {
    const isSearch = /japaneseWords|fuzzyGet/.test(code);
    requests += Number(isSearch);
    return isSearch;
  });
  await app.launch();
  await app.shows('token-en-0');
  await page.waitForLoadState('networkidle');
  expect(requests).toBe(0);

  await app.tap('tab-library');
  await app.type('search-field', 'the bill');
  await retryUntil('phrase-bring-check');
});
