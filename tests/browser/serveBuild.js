import {once} from 'node:events';
import {createServer} from 'node:http';
import {test as base} from '@playwright/test';
import sirv from 'sirv';

/** A web build on a plain static server: its `url`, and how to `close` it. */
export const serve = async (folder, options) => {
  const server = createServer(sirv(folder, options)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}/`,
    close: () => server.close().closeAllConnections(),
  };
};

/** Playwright's `test`, with `appUrl`: the address of the web build. */
export const test = base.extend({
  appUrl: [
    async ({browserName: _browserName}, use) => {
      const {url, close} = await serve('dist');
      await use(url);
      close();
    },
    {scope: 'worker'},
  ],
});
