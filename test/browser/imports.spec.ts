import { readFile } from 'node:fs/promises';
import { buildCalendar } from '../../server/test/support/import-files';
import { createRecord } from '../../server/test/support/records';
import { chooseFile } from '../support/file-chooser';
import { expect, storeSession, test } from '../support/fixtures';
import { DESK_VIEWPORT } from '../support/viewports';

test.use({ viewport: DESK_VIEWPORT });

async function openImport(page, server, listName) {
  const staff = await server.signInStaff();
  await storeSession(page, staff);
  await page.goto(`/staff/imports/${listName}`);
  return staff;
}

test('staff match a column, fill a missing one, import, and go on to Needs a pin', async ({
  page,
  server,
}) => {
  const staff = await openImport(page, server, 'businesses');
  await chooseFile(
    page,
    'Choose a file',
    'traders.csv',
    'Trader,Address,Phone\nTea Room,2 Main Street,02 5550 0101',
  );
  await expect(page.getByTestId('import-row')).toContainText('It has no value for Name.');

  await page.getByRole('button', { name: 'Trader: Left out' }).click();
  await page.getByRole('radio', { name: 'Name' }).click();
  await page.getByRole('textbox', { name: 'Category' }).pressSequentially('Cafés');
  await page.getByRole('button', { name: 'Import 1 business' }).click();
  await page.getByRole('button', { name: 'Place pins' }).click();

  await expect(page).toHaveURL('/staff/needs-a-pin');
  expect((await staff.get('/api/staff/businesses')).body).toMatchObject([
    { name: 'Tea Room', category: 'Cafés' },
  ]);
});

test('ambiguous dates wait for the date order', async ({ page, server }) => {
  await openImport(page, server, 'events');
  await chooseFile(page, 'Choose a file', 'events.csv', 'Title,Date\nFair,3/4/2098');
  await expect(page.getByTestId('import-row')).toContainText('could be 3 Apr or 4 Mar');

  await page.getByRole('radio', { name: 'Day first' }).click();

  await expect(page.getByTestId('import-row')).toContainText('3 April 2098, all day');
});

test('a calendar that is past the limit imports once its dates are narrowed', async ({ page, server }) => {
  const calendar = buildCalendar([
    ['SUMMARY:Tour', 'DTSTART:20200101T000000Z', 'DURATION:PT20M', 'RRULE:FREQ=MINUTELY;INTERVAL=30'],
  ]);
  await openImport(page, server, 'events');
  await chooseFile(page, 'Choose a file', 'tours.ics', calendar);
  await expect(page.getByText('at most 10,000 occurrences')).toBeVisible();

  await page.getByLabel('Last day').fill('2021-06-06');
  // Key by key, since a leading 0 empties the field for a moment.
  await page.getByLabel('First day').pressSequentially('06062021');

  await expect(page.getByLabel('First day')).toHaveValue('2021-06-06');
  await expect(page.getByRole('button', { name: 'Import 48 events' })).toBeEnabled();
});

test('a preview of 1,000 rows draws few of them, and filters to the skipped one', async ({
  page,
  server,
}) => {
  const lines = Array.from({ length: 999 }, (_, index) => `Service ${index},Health`);
  await openImport(page, server, 'services');
  await chooseFile(page, 'Choose a file', 'services.csv', ['Name,Category', ...lines, lines[0]].join('\n'));
  await page.getByRole('radio', { name: 'New (999)' }).click();
  expect(await page.getByTestId('import-row').count()).toBeLessThan(200);

  await page.getByRole('radio', { name: 'Skipped (1)' }).click();

  await expect(page.getByTestId('import-row')).toHaveText([/duplicate of the service in row 2/]);
});

test('a refused file names the cause and can be replaced', async ({ page, server }) => {
  await openImport(page, server, 'services');
  await chooseFile(page, 'Choose a file', 'services.csv', '');
  await expect(page.getByText('This file is empty.')).toBeVisible();

  await chooseFile(page, 'Choose another file', 'services.csv', 'Name,Category\nCommunity bus,Transport');

  await expect(page.getByRole('button', { name: 'Import 1 service' })).toBeEnabled();
});

test('an import shows progress, and keeps its preview when the connection fails', async ({
  page,
  context,
  server,
}) => {
  await openImport(page, server, 'services');
  await chooseFile(page, 'Choose a file', 'services.csv', 'Name,Category\nCommunity bus,Transport');
  const heldRoute = new Promise((resolve) => context.route(/dry_run=false/, resolve));
  await page.getByRole('button', { name: 'Import 1 service' }).click();
  await expect(page.getByRole('progressbar', { name: 'Importing' })).toBeVisible();

  await (await heldRoute).abort();

  await expect(page.getByText('We cannot tell whether the import was saved.')).toBeVisible();
  await expect(page.getByTestId('import-row')).toContainText('Community bus');
});

test('a downloaded export previews as unchanged', async ({ page, server }) => {
  const staff = await openImport(page, server, 'businesses');
  await createRecord(staff, 'businesses', { phone: '+61 2 5550 0101' });
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export' }).click();

  await chooseFile(page, 'Choose a file', 'businesses.csv', await readFile(await (await download).path()));

  await expect(page.getByTestId('import-row')).toContainText('Unchanged');
});
