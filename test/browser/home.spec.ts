import { createRecord } from '../../server/test/support/records';
import { expect, test } from '../support/fixtures';

async function createCarPark(server, staff, { freeSpaces, ageMinutes, ...values }) {
  const { id } = await createRecord(staff, 'car-parks', values);
  await server.runSql(
    `UPDATE car_parks SET free_spaces = $2, reported_at = now() - make_interval(mins => $3) WHERE id = $1`,
    [id, freeSpaces, ageMinutes],
  );
}

test('the parking total counts only fresh, open car parks', async ({ page, server }) => {
  const staff = await server.signInStaff();
  await createCarPark(server, staff, { freeSpaces: 50, ageMinutes: 2 });
  await createCarPark(server, staff, { freeSpaces: 30, ageMinutes: 15 });
  await createCarPark(server, staff, { freeSpaces: 20, ageMinutes: 1, closed: true });

  await page.goto('/');

  await expect(page.getByRole('button', { name: 'Parking now' })).toContainText(
    /50 spaces free.*2 not counted/,
  );
});

test('the grounds summary names the closed grounds', async ({ page, server }) => {
  const staff = await server.signInStaff();
  await createRecord(staff, 'grounds', { name: 'Top Oval', status: 'closed' });
  await createRecord(staff, 'grounds', { name: 'Creek Field' });

  await page.goto('/');

  await expect(page.getByRole('button', { name: 'Grounds today' })).toContainText(/1 of 2 closed.*Top Oval/);
});

test('a first launch without a connection offers Retry instead of an empty state', async ({
  page,
  context,
}) => {
  await context.route('**/api/**', (route) => route.abort());
  await page.goto('/');
  await expect(page.getByText('No connection')).toBeVisible();
  await expect(page.getByText('No upcoming events')).toBeHidden();

  await context.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('No upcoming events')).toBeVisible();
});

test('an event that ends while its tab is prerendered is gone when the tab opens', async ({
  page,
  server,
}) => {
  const getTimestamp = (minuteOffset) => new Date(Date.now() + minuteOffset * 60_000).toISOString();
  await createRecord(await server.signInStaff(), 'events', {
    starts_at: getTimestamp(-60),
    ends_at: getTimestamp(5),
  });
  await page.clock.install();
  await page.goto('/');
  await expect(page.getByTestId('event-card')).toBeAttached();
  // Offline, no reply resets the app's clock to the server's.
  await page.context().setOffline(true);

  await page.clock.fastForward('10:00');
  await page.getByRole('tab', { name: 'Events' }).click();

  expect(await page.getByTestId('event-card').count()).toBe(0);
});
