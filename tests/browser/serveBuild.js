import {once} from 'node:events';
import {createServer} from 'node:http';
import {test as base} from '@playwright/test';
import sirv from 'sirv';

/** Playwright's `test`, with `appUrl`: the web build on a plain static server. */
export const test = base.extend({
  appUrl: [
    async ({browserName: _browserName}, use) => {
      const server = createServer(sirv('dist')).listen(0, '127.0.0.1');
      await once(server, 'listening');
      await use(`http://127.0.0.1:${server.address().port}/`);
      server.close();
    },
    {scope: 'worker'},
  ],
});
