import { formatDate } from '@fingerpost/domain/time/format';
import { createBooking, getBookedCount } from '../../server/test/support/bookings';
import { createCollectionDate } from '../support/collection-dates';
import { expect, storeSession, test } from '../support/fixtures';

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

test('a missing choice takes the focus and is described by its error', async ({ page, server }) => {
  const date = await createCollectionDate(server, 5);
  await openAs(page, await server.signInResident(), '/bookings/new');
  await page.getByLabel('Street address').fill('7 Ferry Road');
  await getDateChoice(page, date).click();

  await clickButton(page, 'Book cleanup');

  const items = page.getByRole('group', { name: 'Items' });
  await expect(items.getByRole('checkbox').first()).toBeFocused();
  await expect(items).toHaveAccessibleDescription(/Choose/);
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
