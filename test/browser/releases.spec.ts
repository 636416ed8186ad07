import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startDatabaseBackend } from '@fingerpost/dev/database/backend';
import { startDevStack } from '@fingerpost/dev/stack';
import { test as baseTest, expect, storeSession } from '../support/fixtures';

baseTest.use({ serviceWorkers: 'allow' });

async function replaceInFile(filePath, pattern, replacement) {
  await writeFile(filePath, (await readFile(filePath, 'utf8')).replace(pattern, replacement));
}

const test = baseTest.extend({
  /** Serves a private copy of the web app, which `publishRelease` changes. */
  server: async ({ server }, provide) => {
    const webDirectory = await mkdtemp(path.join(tmpdir(), 'fingerpost-release-'));
    await cp(new URL('../../dev/dist', import.meta.url), webDirectory, {
      recursive: true,
      filter: (name) => !/\.(br|gz)$/.test(name),
    });
    const stack = await startDevStack(startDatabaseBackend, {
      databaseUrl: server.context.settings.DATABASE_URL,
      webDirectory,
    });
    async function publishRelease() {
      await replaceInFile(path.join(webDirectory, 'index.html'), '<body', '<body data-release="next"');
      await replaceInFile(path.join(webDirectory, 'service-worker.js'), /revision:"\w+"/, 'revision:"next"');
    }
    await provide({ ...server, url: stack.url, publishRelease });
    await stack.stop();
    await rm(webDirectory, { recursive: true });
  },
});

test('an open tab takes a new release and keeps its draft', async ({ page, server }) => {
  await storeSession(page, await server.signInResident());
  await page.goto('/reports/new');
  await page.getByRole('textbox').first().fill('The gutter is blocked.');
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await server.publishRelease();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await page.getByRole('button', { name: 'Update' }).click();

  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
  await expect(page.getByRole('textbox').first()).toHaveValue('The gutter is blocked.');
});

baseTest('a chunk that a release removed offers a reload', async ({ page, context, server }) => {
  await storeSession(page, await server.signInStaff());
  await context.route('**/signedInBundle-*', (route) => route.fulfill({ status: 404 }));
  await page.goto('/staff');
  await expect(page.getByText('could not be loaded')).toBeVisible();
  await context.unrouteAll();

  await page.getByRole('button', { name: 'Reload' }).click();

  await expect(page.getByRole('heading', { name: 'Staff area' })).toBeVisible();
});

baseTest('Chromium finds the app installable', async ({ page, context }) => {
  await page.goto('/');

  const { installabilityErrors } = await (
    await context.newCDPSession(page)
  ).send('Page.getInstallabilityErrors');

  // A test's browser context is incognito, where nothing can be installed.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});
