import { expect, test } from '../support/fixtures';

async function searchCatalogue(page, query) {
  await page.goto('/library');
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('button', { name: 'Search', exact: true }).click();
}

test('Acceptance 12: library timeout', async ({ page, server }) => {
  server.faults.catalogueDelayMs = 10_000;

  await searchCatalogue(page, 'gardening');

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(page.getByText('Catalogue unavailable, try later')).toBeVisible();

  server.faults.catalogueDelayMs = 0;
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await expect(page.getByText('Gardening basics')).toBeVisible();
});

test('a result shows its availability and opens the catalogue in a new tab', async ({ page, context }) => {
  await searchCatalogue(page, 'birds');
  const result = page.getByRole('button', { name: 'Birds of the harbour' });
  await expect(result).toContainText(/Oduya, Peter · Book.*Available/);

  const [cataloguePage] = await Promise.all([context.waitForEvent('page'), result.click()]);

  await expect(cataloguePage.getByRole('heading')).toHaveText('Birds of the harbour');
});
