import { createRecord } from '../../server/test/support/records';
import { expect, test } from '../support/fixtures';
import { waitForOfflineCopies } from '../support/offline-copy';

async function createShops(server, shopCount) {
  const staff = await server.signInStaff();
  for (let number = 1; number <= shopCount; number++)
    await createRecord(staff, 'businesses', { name: `Shop ${number}` });
}

test('Search finds every kind of record offline, despite a typo', async ({ page, context, server }) => {
  const staff = await server.signInStaff();
  const { id } = await createRecord(staff, 'businesses', { name: 'Harbour Books' });
  await createRecord(staff, 'offers', { business_id: id, title: 'Harbour cruise deal' });
  await createRecord(staff, 'services', { name: 'Harbour shuttle', eligibility: 'Residents over 65' });
  await createRecord(staff, 'events', { title: 'Harbour swim' });
  await createRecord(staff, 'grounds', { name: 'Harbour Oval' });
  await createRecord(staff, 'contacts', { label: 'Harbour master' });
  await page.goto('/search?q=harbour');
  await expect(page.getByText('6 results')).toBeVisible();
  await waitForOfflineCopies(page, ['businesses', 'offers', 'services', 'events', 'grounds', 'contacts']);
  await context.route('**/api/**', (route) => route.abort());
  await page.goto('/');

  await page.getByRole('button', { name: /^Search/ }).click();
  await page.getByRole('searchbox').fill('habrour');

  await expect(page.getByText('6 results')).toBeVisible();
  await page.getByRole('button', { name: 'Harbour shuttle' }).click();
  await expect(page.getByText('Residents over 65')).toBeVisible();
});

test('Search offers a task, and the same words to the library', async ({ page }) => {
  await page.goto('/search');

  await page.getByRole('searchbox').fill('mattress');
  await expect(page.getByRole('heading', { name: 'In this app' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Book a cleanup' })).toBeVisible();
  await page.getByRole('button', { name: 'Search the library for “mattress”' }).click();

  await expect(page).toHaveURL('/library?q=mattress');
});

test('a saved business and event are listed in Search after a reload', async ({ page, server }) => {
  const staff = await server.signInStaff();
  const business = await createRecord(staff, 'businesses');
  const event = await createRecord(staff, 'events');
  await createRecord(staff, 'businesses', { name: 'Wharf Espresso' });
  for (const path of [`/directory/${business.id}`, `/events/${event.id}`]) {
    await page.goto(path);
    await page.getByRole('button', { name: /^Save / }).click();
    await expect(page.getByRole('button', { name: /from saved$/ })).toBeVisible();
  }

  await page.goto('/search');

  await expect(page.getByRole('button', { name: /Night market|Corner Bakery/ })).toHaveCount(2);
  await expect(page.getByText('Wharf Espresso')).toBeHidden();
});

test('a mistyped word finds its business before the word is finished', async ({ page, server }) => {
  await createRecord(await server.signInStaff(), 'businesses', { name: 'Cove Pharmacy' });
  await page.goto('/search');

  await page.getByRole('searchbox').pressSequentially('pharam');

  await expect(page.getByRole('button', { name: 'Cove Pharmacy' })).toBeVisible();
});

test('Show more lists the rest of a group and leaves the focus on the first of them', async ({
  page,
  server,
}) => {
  await createShops(server, 5);
  await page.goto('/search?q=shop');

  await page.getByRole('button', { name: 'Show more 2 more under “Businesses”' }).press('Enter');

  await expect(page.getByRole('button', { name: /^Shop/ })).toHaveCount(5);
  await expect(page.getByRole('button', { name: 'Shop 4' })).toBeFocused();
});

test('a new search collapses an expanded group', async ({ page, server }) => {
  await createShops(server, 5);
  await page.goto('/search?q=shop');
  await page.getByRole('button', { name: 'Show more' }).click();
  await page.getByRole('button', { name: 'Shop 5' }).waitFor();

  await page.getByRole('searchbox').fill('sho');

  await expect(page.getByRole('button', { name: /^Shop/ })).toHaveCount(3);
});

test('a reload keeps the search text', async ({ page }) => {
  await page.goto('/search');
  await page.getByRole('searchbox').pressSequentially('mattress');
  await page.waitForURL('/search?q=mattress');

  await page.reload();

  await expect(page.getByRole('searchbox')).toHaveValue('mattress');
});

test('the same text can be searched again after Clear search', async ({ page }) => {
  await page.goto('/search?q=mattress');
  await page.getByRole('button', { name: 'Clear search' }).click();
  await expect(page.getByRole('searchbox')).toHaveValue('');

  await page.getByRole('searchbox').fill('mattress');

  await expect(page.getByText('1 result')).toBeVisible();
});

test('the count is marked as incomplete while the directory downloads', async ({ page, context }) => {
  await context.route('**/api/businesses', () => {});

  await page.goto('/search?q=mattress');

  await expect(page.getByText('1 result so far')).toBeVisible();
});
