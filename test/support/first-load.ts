import { request } from 'node:http';
import { startHttpServer } from '@fingerpost/server/http-server';
import { PHONE_VIEWPORT } from './viewports';

// What the app downloads after Home has shown, for the other tabs and for offline use.
const BACKGROUND_PATH = /guideBundle|service-worker|index\.html|parking-patterns|directory-preview/;

function sumKilobytes(transfers) {
  return transfers.reduce((total, { byteCount }) => total + byteCount, 0) / 1000;
}

/**
 * Opens Home in a new profile through a counting proxy, which also sees the service worker's requests.
 * Returns the paths, and the size of their compressed bodies and headers. Listing pictures are omitted.
 */
export async function recordFirstLoad(browser, serverUrl) {
  const transfers = [];
  const proxy = await startHttpServer(
    ({ url, headers }, response) =>
      request(serverUrl + url, { headers }, (reply) => {
        const transfer = { path: url, byteCount: reply.rawHeaders.join(': ').length };
        transfers.push(transfer);
        reply
          .on('data', (chunk) => (transfer.byteCount += chunk.length))
          .pipe(response.writeHead(reply.statusCode, reply.headers));
      }).end(),
    0,
    '127.0.0.1',
  );
  const context = await browser.newContext({ viewport: PHONE_VIEWPORT, serviceWorkers: 'allow' });
  const page = await context.newPage();
  await page.goto(`http://127.0.0.1:${proxy.port}`, { waitUntil: 'networkidle' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.close();
  await proxy.stop();

  const countedTransfers = transfers.filter(({ path }) => !path.startsWith('/api/pictures/'));
  return {
    paths: countedTransfers.map(({ path }) => path),
    kilobytes: sumKilobytes(countedTransfers),
    homeKilobytes: sumKilobytes(countedTransfers.filter(({ path }) => !BACKGROUND_PATH.test(path))),
  };
}
