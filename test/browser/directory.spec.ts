import { addDays, getIsoWeekday, toCalendarDate } from '@fingerpost/domain/time/calendar';
import { createRecord, VILLAGE_CENTRE } from '../../server/test/support/records';
import { expect, test } from '../support/fixtures';
import { DESK_VIEWPORT } from '../support/viewports';

function getVillageDate(server, dayOffset) {
  return addDays(toCalendarDate(new Date(), server.context.settings.VILLAGE_TIME_ZONE), dayOffset);
}

async function createBusinesses(server, businesses) {
  const staff = await server.signInStaff();
  return Promise.all(businesses.map((values) => createRecord(staff, 'businesses', values)));
}

test('Acceptance 3: offer expiry', async ({ page, server }) => {
  const staff = await server.signInStaff();
  const { id } = await createRecord(staff, 'businesses');
  await createRecord(staff, 'offers', {
    business_id: id,
    title: 'Expired deal',
    valid_to: getVillageDate(server, -1),
  });
  await createRecord(staff, 'offers', { business_id: id, title: 'Current deal' });

  await page.goto('/offers');

  await expect(page.getByRole('button', { name: 'Current deal' })).toContainText(/Corner Bakery.*1 Jan 2099/);
  await expect(page.getByText('Expired deal')).toBeHidden();
});

test('a search and a category narrow the map to a pin that opens its business', async ({ page, server }) => {
  const [cafe] = await createBusinesses(server, [
    { name: 'Joe’s Café', category: 'Cafés', hours: 'Mon-Fri 9-5' },
    { name: 'Joe’s Hardware', category: 'Trades' },
    { name: 'Wharf Espresso', category: 'Cafés' },
  ]);
  await createRecord(await server.signInStaff(), 'offers', { business_id: cafe.id, terms: 'Before noon.' });
  await page.goto('/directory');

  await page.getByRole('searchbox').fill('joes');
  await page.getByRole('radio', { name: 'Cafés' }).click();
  await expect(page.getByTestId('business-card')).toHaveText([/Joe’s Café.*Offer/]);
  await page.getByRole('radio', { name: 'Map' }).click();
  await page
    .getByRole('group', { name: 'Map of businesses' })
    .getByRole('button', { name: 'Joe’s Café' })
    .click();
  await page.getByTestId('business-card').click();

  await expect(page).toHaveURL(`/directory/${cafe.id}`);
  await expect(page.getByText('Before noon.')).toBeVisible();
  await expect(page.getByText('Mon-Fri 9-5')).toBeVisible();
});

test('Open now lists open businesses and counts those without weekly hours', async ({ page, server }) => {
  const everyDay = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, opens: '00:00', closes: '00:00' }));
  const laterDay = [{ weekday: getIsoWeekday(getVillageDate(server, 3)), opens: '09:00', closes: '17:00' }];
  await createBusinesses(server, [
    { name: 'All Hours Gym', weekly_hours: { periods: everyDay, closed_dates: [] } },
    { name: 'Market Stall', weekly_hours: { periods: laterDay, closed_dates: [] } },
    { name: 'Tailor', hours: 'Open 24/7' },
  ]);
  await page.goto('/directory');
  await expect(page.getByRole('button', { name: 'Market Stall' })).toContainText(/Opens 9 am \w+day/);

  await page.getByRole('checkbox', { name: 'Open now' }).click();

  await expect(page.getByTestId('business-card')).toHaveText([/All Hours Gym.*Open 24 hours/]);
  await expect(page.getByText('1 open now · 1 more has no hours listed')).toBeVisible();
});

test('Nearest first orders the directory by distance', async ({ page, context, server }) => {
  const { lat, lng } = VILLAGE_CENTRE;
  await createBusinesses(server, [
    { name: 'Far Florist', lat: lat + 0.01 },
    { name: 'Near Newsagent', lat: lat + 0.001 },
  ]);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: lat, longitude: lng });
  await page.goto('/directory');

  await page.getByRole('checkbox', { name: 'Nearest first' }).click();

  await expect(page.getByTestId('business-card')).toHaveText([
    /Near Newsagent.*110 m/,
    /Far Florist.*1\.1 km/,
  ]);
});

test('at desk width the keyboard focus moves into a business and back to its row', async ({
  page,
  server,
}) => {
  await createBusinesses(server, [{ name: 'Corner Bakery' }, { name: 'Wharf Espresso' }]);
  await page.setViewportSize(DESK_VIEWPORT);
  await page.goto('/directory');
  const row = page.getByTestId('business-card').first();

  await row.press('Enter');
  await expect(page.getByRole('region', { name: 'Corner Bakery' })).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');

  await expect(row).toBeFocused();
});

test('the first businesses show while the whole directory is still downloading', async ({ page, server }) => {
  const staff = await server.signInStaff();
  await createRecord(staff, 'businesses', { name: 'Aardvark Antiques' });
  await createRecord(staff, 'businesses', { name: 'Abandoned Arcade', active: false });
  await page.route('**/api/businesses', () => {});

  await page.goto('/directory');

  await expect(page.getByTestId('business-card').first()).toContainText('Aardvark Antiques');
  await expect(page.getByText('Abandoned Arcade')).toBeHidden();
});

test('Home prepares the first businesses without downloading the directory', async ({ page, server }) => {
  await createBusinesses(server, [{ name: 'Aardvark Antiques' }]);
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await page.goto('/');

  await expect(page.getByText('Aardvark Antiques')).toBeAttached();
  await expect(page.getByText('Aardvark Antiques')).toBeHidden();
  expect(requestedUrls).not.toContain(`${server.url}/api/businesses`);
});

test('a row that a search gave another business opens that business', async ({ page, server }) => {
  const [, espressoBar] = await createBusinesses(server, [
    { name: 'Corner Bakery' },
    { name: 'Wharf Espresso' },
  ]);
  await page.goto('/directory');
  await page.getByText('2 businesses').waitFor();
  await page.getByRole('searchbox').fill('wharf');

  await page.getByTestId('business-card').click();

  await expect(page).toHaveURL(`/directory/${espressoBar.id}`);
});

test('Show all businesses clears a search that found nothing', async ({ page, server }) => {
  await createRecord(await server.signInStaff(), 'businesses');
  await page.goto('/directory');
  await page.getByRole('searchbox').fill('xylophone');

  await page.getByRole('button', { name: 'Show all businesses' }).click();

  await expect(page.getByRole('searchbox')).toHaveValue('');
  await expect(page.getByTestId('business-card')).toHaveCount(1);
});
