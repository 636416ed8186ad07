import { seedParkingHistory } from '@fingerpost/dev/sample/parking-history';
import { getRelativeTime, postReadings } from '../../server/test/support/parking';
import { createRecord } from '../../server/test/support/records';
import { expect, storeSession, test } from '../support/fixtures';

const AMBER = 'rgb(199, 125, 0)';
const GREY = 'rgb(124, 133, 125)';

async function createCarPark(server, values) {
  return createRecord(await server.signInStaff(), 'car-parks', { capacity: 200, free_spaces: 50, ...values });
}

test('Acceptance 1: parking, normal data', async ({ page, server }) => {
  await createCarPark(server, { reported_at: getRelativeTime(server, -2) });

  await page.goto('/parking');

  await expect(page.getByText('50 / 200')).toBeVisible();
  await expect(page.getByTestId('parking-band')).toHaveCSS('background-color', AMBER);
  await expect(page.getByText('updated 2 min ago')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Plaza car park: 50' })).toBeVisible();
});

test('Acceptance 2: parking, stale data', async ({ page, server }) => {
  await createCarPark(server, { reported_at: getRelativeTime(server, -15) });

  await page.goto('/parking');

  await expect(page.getByTestId('parking-band')).toHaveCSS('background-color', GREY);
  await expect(page.getByText('Data may be out of date')).toBeVisible();
});

test('a new reading appears after 60 seconds', async ({ page, server }) => {
  await createCarPark(server, { external_id: 'plaza' });
  await page.clock.install();
  await page.goto('/parking');
  await expect(page.getByText('50 / 200')).toBeVisible();

  await postReadings(server, [{ external_id: 'plaza', free_spaces: 0 }]);
  await page.clock.fastForward('01:00');

  await expect(page.getByTestId('car-park').getByText('Full', { exact: true })).toBeVisible();
});

test('offline, live data is unavailable but the usual spaces remain', async ({ page, context, server }) => {
  await createCarPark(server);
  await seedParkingHistory(server.context);
  await page.goto('/parking');
  const chart = page.getByRole('img', { name: /Usual free spaces: \d+ at this hour/ });
  await expect(chart).toBeVisible();

  await context.setOffline(true);

  await expect(page.getByText('Live data unavailable')).toBeVisible();
  await expect(page.getByTestId('parking-band')).toHaveCSS('background-color', GREY);
  await expect(chart).toBeVisible();
});

test('Nearest first orders the car parks and shows their distances', async ({ page, context, server }) => {
  await createCarPark(server, { name: 'Arcade', lat: -33.81, lng: 151.17 });
  await createCarPark(server, { name: 'Wharf', lat: -33.818, lng: 151.17 });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -33.819, longitude: 151.17 });
  await page.goto('/parking');

  await page.getByRole('checkbox', { name: 'Nearest first' }).click();

  await expect(page.getByTestId('car-park')).toContainText([/Wharf.*110 m away/, /Arcade.*1\.0 km away/]);
});

test.describe('staff', () => {
  test.beforeEach(async ({ page, server }) => {
    await createCarPark(server, { free_spaces: null });
    await postReadings(server, [{ external_id: 'P7', free_spaces: 41 }]);
    await storeSession(page, await server.signInStaff());
    await page.goto('/staff/parking');
  });

  test('matching a feed id shows its latest reading at once', async ({ page }) => {
    await expect(page.getByText('No live count')).toBeVisible();

    await page.getByRole('button', { name: 'Feed ID: Not matched' }).click();
    await page.getByRole('radio', { name: 'P7' }).click();

    await expect(page.getByText('41 / 200')).toBeVisible();
  });

  test('a count and a closure entered by hand reach visitors', async ({ page, server }) => {
    await page.getByRole('button', { name: 'Enter a count' }).click();
    await page.getByLabel('Free spaces now').fill('12');
    await page.getByRole('button', { name: 'Save count' }).click();
    await page.getByRole('button', { name: 'Close Plaza car park' }).click();

    await expect(page.getByRole('button', { name: 'Reopen Plaza car park' })).toBeVisible();
    expect((await server.visitor.get('/api/car-parks')).body).toMatchObject([
      { free_spaces: 12, closed: true },
    ]);
  });
});
