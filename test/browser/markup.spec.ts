import { TEST_LOGINS } from '@fingerpost/dev/sample/village';
import { waitUntilLoaded } from '../scenes';
import { expect, storeSession, test } from '../support/fixtures';
import { DESK_VIEWPORT } from '../support/viewports';

const MARKUP = '"><u id="injected">';

const TEXT_COLUMNS = {
  businesses: ['name', 'category', 'address', 'hours', 'description'],
  services: ['name', 'category', 'description', 'eligibility', 'hours'],
  events: ['title', 'venue', 'description'],
  offers: ['title', 'terms'],
  notices: ['title', 'body'],
  contacts: ['label', 'hours'],
  car_parks: ['name', 'note'],
  grounds: ['name', 'note'],
  reports: ['description', 'landmark', 'staff_reply', 'caller_name'],
  report_events: ['note'],
  bookings: ['address'],
  phone_calls: ['message'],
  activity_entries: ['summary'],
};

const RESIDENT_PATHS = [
  '/',
  '/directory',
  '/events',
  '/parking',
  '/services',
  '/grounds',
  '/contact',
  '/reports',
];
const STAFF_PATHS = ['/staff/reports', '/staff/bookings', '/staff/to-phone', '/staff/activity'];

test.use({ viewport: DESK_VIEWPORT });

test('markup in stored text is shown as text', async ({ page, server }) => {
  await server.seedSampleVillage();
  for (const [tableName, columns] of Object.entries(TEXT_COLUMNS)) {
    await server.runSql(`UPDATE ${tableName} SET ${columns.map((column) => `${column} = $1 || ${column}`)}`, [
      MARKUP,
    ]);
  }
  await storeSession(page, await server.signInStaff(TEST_LOGINS.resident));

  for (const path of [...RESIDENT_PATHS, ...STAFF_PATHS]) {
    await page.goto(path);
    await waitUntilLoaded(page);

    await expect(page.getByRole('main'), path).toContainText(MARKUP);
    await expect(page.locator('#injected'), path).toHaveCount(0);
  }
});
