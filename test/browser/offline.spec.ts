import { createRecord } from '../../server/test/support/records';
import { expect, test } from '../support/fixtures';
import { waitForOfflineCopies } from '../support/offline-copy';

test.use({ serviceWorkers: 'allow' });

test.beforeEach(async ({ page, server }) => {
  await createRecord(await server.signInStaff(), 'businesses', { name: 'Corner Bakery' });
  await page.goto('/directory');
  await expect(page.getByText('1 business')).toBeVisible();
  await waitForOfflineCopies(page, ['businesses']);
});

test('Acceptance 11: offline reading', async ({ page, context, server }) => {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);

  await page.goto(server.url);
  await page.reload();
  await page.getByRole('tab', { name: 'Directory' }).click();

  await expect(page.getByText('Corner Bakery')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Offline — last updated');
});

test('a server that does not answer counts as offline until it answers again', async ({ page, server }) => {
  server.faults.isFailing = true;
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('Offline — last updated');

  server.faults.isFailing = false;

  await expect(page.getByRole('alert')).toBeHidden();
});

test('pulling the list down refreshes it', async ({ page, server }) => {
  await createRecord(await server.signInStaff(), 'businesses', { name: 'New Florist' });
  const row = page.getByText('Corner Bakery');

  for (const [type, clientY] of [
    ['touchstart', 300],
    ['touchmove', 500],
    ['touchend', 500],
  ]) {
    const touches = [{ identifier: 0, clientX: 100, clientY }];
    await row.dispatchEvent(type, { touches: type === 'touchend' ? [] : touches, changedTouches: touches });
  }

  await expect(page.getByText('New Florist')).toBeVisible();
});

test('a stored list takes no room from the drafts in localStorage', async ({ page }) => {
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Corner Bakery');
});

test('after a reload, an unchanged list is answered with 304', async ({ page }) => {
  const response = page.waitForResponse('**/api/businesses');

  await page.reload();

  expect((await response).status()).toBe(304);
  await expect(page.getByText('Corner Bakery')).toBeVisible();
});
