import { formatDate } from '@fingerpost/domain/time/format';
import { createBooking, getBookedCount } from '../../server/test/support/bookings';
import { createCollectionDate, getVillageDate } from '../support/collection-dates';
import { expect, storeSession, test } from '../support/fixtures';
import { DESK_VIEWPORT } from '../support/viewports';

const getDateChoice = (page, { date }) => page.getByRole('radio', { name: formatDate(date) });
const clickButton = (scope, name) => scope.getByRole('button', { name }).click();

async function openAs(page, client, path) {
  await storeSession(page, client);
  await page.goto(path);
}

async function fillBookingForm(page, collectionDate) {
  await page.getByLabel('Street address').fill('7 Ferry Road');
  await getDateChoice(page, collectionDate).click();
  await page.getByRole('checkbox', { name: 'Mattresses' }).click();
  await page.getByRole('radio', { name: '2 cubic metres' }).click();
}

test('Acceptance 7: last slot taken', async ({ page, server }) => {
  const fullDate = await createCollectionDate(server, 5);
  const openDate = await createCollectionDate(server, 12);
  for (let index = 0; index < 10; index += 1) {
    await createBooking(await server.signInResident(`r${index}@village.example`), fullDate);
  }

  await openAs(page, await server.signInResident(), '/bookings/new');

  await expect(getDateChoice(page, openDate)).toContainText('10 places left');
  await expect(getDateChoice(page, fullDate)).toBeHidden();
});

test('Acceptance 8: booking limit', async ({ page, server }) => {
  const [resident, staff] = [await server.signInResident(), await server.signInStaff()];
  const date = await createCollectionDate(server, 5);
  await createBooking(resident, date);
  await createBooking(resident, date);
  await staff.post(`/api/staff/collection-dates/${date.id}/confirm`).expect({ confirmed_count: 2 });
  await openAs(page, resident, '/bookings/new');
  await expect(page.getByText('2 of 2 open bookings')).toBeVisible();

  await fillBookingForm(page, date);
  await clickButton(page, 'Book cleanup');

  await expect(page.getByRole('alert').filter({ hasText: 'yearly limit' })).toBeInViewport();
  expect(await getBookedCount(staff, date)).toBe(2);
});

test('Acceptance 9: cancel a booking', async ({ page, server }) => {
  const [resident, staff] = [await server.signInResident(), await server.signInStaff()];
  const date = await createCollectionDate(server, 3);
  await createBooking(resident, date);
  await createBooking(staff, date);
  await openAs(page, resident, '/bookings');

  await clickButton(page, 'Cancel booking');
  await clickButton(page.getByRole('dialog'), 'Cancel booking');

  await expect(page.getByRole('button', { name: '12 Wattle Street' })).toContainText('Cancelled');
  expect(await getBookedCount(staff, date)).toBe(1);
});

test('a resident books by keyboard alone', async ({ page, server }) => {
  const resident = await server.signInResident();
  const date = await createCollectionDate(server, 5);
  await openAs(page, resident, '/bookings/new');
  await expect(getDateChoice(page, date)).toBeVisible();
  async function tabTo(control) {
    for (
      let count = 0;
      count < 12 && !(await control.evaluate((node) => node.matches(':focus')));
      count += 1
    ) {
      await page.keyboard.press('Tab');
    }
  }

  await tabTo(page.getByLabel('Street address'));
  await page.keyboard.type('7 Ferry Road');
  for (const name of [formatDate(date.date), 'Mattresses', '3 cubic metres', 'Book cleanup']) {
    await tabTo(page.getByLabel(name));
    await page.keyboard.press('Space');
  }

  await expect(page.getByRole('heading', { name: 'What happens next' })).toBeVisible();
  const [booking] = (await resident.get('/api/bookings')).body;
  expect(booking).toMatchObject({ address: '7 Ferry Road', items: ['Mattresses'], volume_m3: 3 });
  await expect(page.getByText(booking.reference, { exact: true })).toBeVisible();
});

test('a date that fills before sending keeps the form and refreshes the dates', async ({ page, server }) => {
  const lastSlotDate = await createCollectionDate(server, 5, 1);
  const laterDate = await createCollectionDate(server, 12);
  await openAs(page, await server.signInResident(), '/bookings/new');
  await fillBookingForm(page, lastSlotDate);
  await createBooking(await server.signInResident('quick@village.example'), lastSlotDate);

  await clickButton(page, 'Book cleanup');
  await expect(page.getByText('That date has just filled up.')).toBeVisible();
  await expect(getDateChoice(page, lastSlotDate)).toBeHidden();
  await getDateChoice(page, laterDate).click();
  await clickButton(page, 'Book cleanup');

  await expect(page.getByText('Mattresses, about 2 m³')).toBeVisible();
});

test('a draft survives a reload and cannot be sent while offline', async ({ page, context, server }) => {
  const date = await createCollectionDate(server, 5);
  await openAs(page, await server.signInResident(), '/bookings/new');
  await fillBookingForm(page, date);

  await page.reload();
  await expect(getDateChoice(page, date)).toBeChecked();
  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'Book cleanup' })).toBeDisabled();
  await context.setOffline(false);
  await clickButton(page, 'Book cleanup');

  await expect(page.getByText('Mattresses, about 2 m³')).toBeVisible();
});

test('staff set up dates and categories, then lodge a booking for a caller', async ({ page, server }) => {
  await openAs(page, await server.signInStaff(), '/staff/cleanup-options');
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
  await fillBookingForm(page, { date: getVillageDate(server, 19) });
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
  await openAs(page, await server.signInStaff(), '/staff/bookings?status=requested');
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
  await clickButton(dialog, 'Cancel booking');

  await expect(page.getByText('No bookings match')).toBeVisible();
  const [booking] = (await resident.get('/api/bookings')).body;
  expect(booking).toMatchObject({ collection_date: laterDate.date, cancellation_reason: 'Road works' });
});

test.describe('the run sheet', () => {
  test.beforeEach(async ({ page, server }) => {
    const date = await createCollectionDate(server, 5);
    for (const [index, address] of ['10 Wattle St', '9 Wattle Street', '1 <b>Ash</b> Road'].entries()) {
      await createBooking(await server.signInResident(`r${index}@village.example`), date, { address });
    }
    await server.runSql('UPDATE collection_dates SET date = $1', [getVillageDate(server, 0)]);
    await openAs(page, await server.signInStaff(), `/staff/collection-dates/${date.id}/run-sheet`);
  });

  test('prints in street order, with markup as text', async ({ page }) => {
    await clickButton(page, 'Print');

    await expect(page.frameLocator('#print-frame').locator('strong')).toHaveText([
      '1 <b>Ash</b> Road',
      '9 Wattle Street',
      '10 Wattle St',
    ]);
  });

  test('is ticked off on a phone', async ({ page }) => {
    await clickButton(page, 'Confirm all');
    await clickButton(page.getByRole('dialog'), 'Confirm all');
    await expect(page.getByText('Not confirmed')).toHaveCount(0);

    await page.getByRole('checkbox', { name: '9 Wattle Street' }).click();
    await clickButton(page, 'Mark collected');

    await expect(page.getByRole('checkbox', { checked: true })).toContainText('9 Wattle Street');
    await expect(page.getByText('1 of 3 collected')).toBeVisible();
  });
});
