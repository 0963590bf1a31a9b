import {expect} from '@playwright/test';
import {appAt} from './browserDriver';
import {test} from './serveBuild';

/**
 * Declares one flow as a browser test. Every other origin is blocked, and a
 * console error or a request beyond the app's own files fails the test.
 */
export const browserFlow = (name, run) =>
  test(name, async ({page, appUrl}) => {
    const troubles = [];
    page.context().on('weberror', event => troubles.push(event.error().stack));
    page.context().on('console', message => {
      if (message.type() === 'error') {
        troubles.push(message.text());
      }
    });
    await page.context().route(
      url => !url.href.startsWith(appUrl),
      route => {
        troubles.push(`request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await run(appAt(page, appUrl));
    expect(troubles).toEqual([]);
  });
