import { formatDate } from '@fingerpost/domain/time/format';
import { createBooking } from '../../server/test/support/bookings';
import { createCollectionDate, getVillageDate } from '../support/collection-dates';
import { expect, storeSession, test } from '../support/fixtures';
import { DESK_VIEWPORT } from '../support/viewports';

const getDateChoice = (scope, { date }) => scope.getByRole('radio', { name: formatDate(date) });
const clickButton = (scope, name) => scope.getByRole('button', { name }).click();

test.beforeEach(async ({ page, server }) => storeSession(page, await server.signInStaff()));

test('staff set up dates and categories, then lodge a booking for a caller', async ({ page, server }) => {
  await page.goto('/staff/cleanup-options');
  await page.getByLabel('Item categories').fill('Carpet\n\n Mattresses \n');
  await clickButton(page, 'Save');
  await expect(page.getByText('Residents see this now')).toBeVisible();
  await page.goto('/staff/collection-dates');
  await clickButton(page, 'Add dates');
  await page.getByLabel('First date').fill(getVillageDate(server, 5));
  await page.getByLabel('Number of weeks').fill('3');
  await clickButton(page.getByRole('dialog'), 'Add dates');
  await clickButton(page, new RegExp(`${formatDate(getVillageDate(server, 19))}.*0 of 20`));

  await clickButton(page, 'Lodge a booking');
  await expect(page.getByRole('checkbox')).toContainText(['Carpet', 'Mattresses']);
  await page.getByLabel('Caller’s name').fill('Joan Park');
  await page.getByLabel('Caller’s phone number').fill('02 5550 1234');
  await page.getByLabel('Street address').fill('7 Ferry Road');
  await getDateChoice(page, { date: getVillageDate(server, 19) }).click();
  await page.getByRole('checkbox', { name: 'Carpet' }).click();
  await page.getByRole('radio', { name: '2 cubic metres' }).click();
  await clickButton(page, 'Lodge booking');

  await expect(page.getByText('Joan Park · 02 5550 1234')).toBeVisible();
});

test('staff find a booking, reschedule it and cancel it, with the filters in the URL', async ({
  page,
  server,
}) => {
  const resident = await server.signInResident();
  const [date, laterDate] = [await createCollectionDate(server, 5), await createCollectionDate(server, 12)];
  await createBooking(resident, date);
  await createBooking(resident, date, { address: '7 Ferry Road' });
  await page.setViewportSize(DESK_VIEWPORT);
  await page.goto('/staff/bookings?status=requested');
  const dialog = page.getByRole('dialog');

  await page.getByRole('searchbox').pressSequentially('ferry');
  await expect(page).toHaveURL(/status=requested&q=ferry$/);
  await expect(page.getByText('Showing 1 booking')).toBeVisible();
  await clickButton(page, 'Reschedule');
  await getDateChoice(dialog, laterDate).click();
  await clickButton(dialog, 'Move and tell');
  await expect(dialog).toBeHidden();
  await clickButton(page, 'Cancel C-');
  await dialog.getByLabel('Reason').fill('Road works');
  await page.keyboard.press('Escape');
  await clickButton(dialog, 'Keep editing');
  await clickButton(dialog, 'Cancel booking');

  await expect(page.getByText('No bookings match')).toBeVisible();
  const [booking] = (await resident.get('/api/bookings')).body;
  expect(booking).toMatchObject({ collection_date: laterDate.date, cancellation_reason: 'Road works' });
});

test('a date range with a mistyped year is refused beside its field', async ({ page }) => {
  await page.goto('/staff/bookings?status=requested');
  await page.getByRole('button', { name: 'Dates', exact: true }).click();
  await page.getByLabel('From', { exact: true }).fill('0027-03-01');

  await clickButton(page, 'Apply');

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('from 1970 to 2199');
  await expect(page).toHaveURL('/staff/bookings?status=requested');
});

test('a cleanup figure in the overview opens the bookings that it counts', async ({ page, server }) => {
  const resident = await server.signInResident();
  const date = await createCollectionDate(server, 5);
  await createBooking(resident, date);
  await resident.post(`/api/bookings/${(await createBooking(resident, date)).id}/cancel`).expect(200);
  await page.goto('/staff/overview');

  await clickButton(page, 'Table: Cleanup take-up');
  await clickButton(page, '1 booked');

  await expect(page.getByText('Showing 1 booking')).toBeVisible();
});

test.describe('the run sheet', () => {
  test.beforeEach(async ({ page, server }) => {
    const date = await createCollectionDate(server, 5);
    for (const [index, address] of ['10 Wattle St', '9 Wattle Street', '1 <b>Ash</b> Road'].entries()) {
      await createBooking(await server.signInResident(`r${index}@village.example`), date, { address });
    }
    await server.runSql('UPDATE collection_dates SET date = $1', [getVillageDate(server, 0)]);
    await page.goto(`/staff/collection-dates/${date.id}/run-sheet`);
  });

  test('prints in street order, with markup as text', async ({ page }) => {
    await clickButton(page, 'Print');

    await expect(page.frameLocator('#print-frame').locator('strong')).toHaveText([
      '1 <b>Ash</b> Road',
      '9 Wattle Street',
      '10 Wattle St',
    ]);
  });

  test('is ticked off on a phone, but not by a double tap', async ({ page }) => {
    await clickButton(page, 'Confirm all');
    await clickButton(page.getByRole('dialog'), 'Confirm all');
    await expect(page.getByText('Not confirmed')).toHaveCount(0);

    await page.clock.pauseAt(Date.now() + 5000);
    await page.getByRole('checkbox', { name: '9 Wattle Street' }).click();
    await expect(page.getByRole('button', { name: 'Mark collected' })).toBeDisabled();
    await page.clock.resume();
    await clickButton(page, 'Mark collected');

    await expect(page.getByRole('checkbox', { checked: true })).toContainText('9 Wattle Street');
    await expect(page.getByText('1 of 3 collected')).toBeVisible();
  });
});
