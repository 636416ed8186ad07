import { createRecord } from '../../server/test/support/records';
import { expect, test } from '../support/fixtures';
import { PHONE_VIEWPORT } from '../support/viewports';

const BUSINESS_NAMES = Array.from({ length: 60 }, (_, index) => `Shop ${index + 10}`);

function getRow(page, name) {
  return page.getByTestId('business-card').filter({ hasText: name });
}

async function scrollToLastRow(page) {
  await getRow(page, BUSINESS_NAMES[0]).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getRow(page, BUSINESS_NAMES.at(-1))).toBeInViewport({ timeout: 200 });
  }).toPass();
}

test.beforeEach(async ({ page, server }) => {
  const staff = await server.signInStaff();
  for (const name of BUSINESS_NAMES) await createRecord(staff, 'businesses', { name });
  // After a key press Chromium can withhold idle callbacks until the next frame, so no list may wait for one.
  await page.addInitScript(() => (window.requestIdleCallback = () => 1));
  await page.goto('/directory');
  await page.getByText('60 businesses').waitFor();
});

test('a long list scrolls to its last row', async ({ page }) => {
  await scrollToLastRow(page);

  await expect(page.getByTestId('business-card').last()).toContainText(BUSINESS_NAMES.at(-1));
});

test('the Tab key reaches each row beyond the first screenful', async ({ page }) => {
  await page.getByRole('checkbox', { name: 'Saved' }).focus();

  for (const name of BUSINESS_NAMES.slice(0, 20)) {
    await getRow(page, name).waitFor();
    await page.keyboard.press('Tab');
    await expect(getRow(page, name)).toBeFocused();
  }
});

test('a search renders only the rows that fit in the window', async ({ page }) => {
  await scrollToLastRow(page);

  await page.getByRole('searchbox').fill('shop');

  await expect.poll(() => page.getByTestId('business-card').count()).toBeLessThan(10);
});

test('a search returns a scrolled list to its first result', async ({ page }) => {
  await scrollToLastRow(page);

  await page.getByRole('searchbox').fill('shop');

  await expect(getRow(page, BUSINESS_NAMES[0])).toBeInViewport({ ratio: 1 });
});

test('results fill a tall window again after a search that found nothing', async ({ page }) => {
  await page.setViewportSize({ ...PHONE_VIEWPORT, height: 1600 });
  await page.getByRole('searchbox').fill('xylophone');
  await page.getByText('No businesses match').waitFor();

  await page.getByRole('searchbox').fill('shop');

  await expect(getRow(page, BUSINESS_NAMES[11])).toBeInViewport();
});

test('rows behind the on-screen keyboard are not rendered', async ({ page }) => {
  await page.setViewportSize({ ...PHONE_VIEWPORT, height: 500 });

  await page.getByRole('searchbox').fill('shop');

  await expect(page.getByTestId('business-card')).toHaveCount(3);
});
