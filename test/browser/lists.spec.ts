import sharp from 'sharp';
import { createRecord } from '../../server/test/support/records';
import { expect, storeSession, test } from '../support/fixtures';

let staff;

test.beforeEach(async ({ page, server }) => {
  staff = await server.signInStaff();
  await storeSession(page, staff);
});

const pressButton = (page, name) => page.getByRole('button', { name }).click();
const getInput = (page, label) => page.getByLabel(label, { exact: true });
const getMap = (page) => page.getByRole('group', { name: 'Map for placing the pin' });
const fetchList = async (listName) => (await staff.get(`/api/staff/${listName}`)).body;

async function saveForm(page) {
  await pressButton(page, /^Save /);
  await expect(page.getByText(/^Saved/)).toBeVisible();
}

test('staff add a business and a visitor finds it', async ({ page }) => {
  const buffer = await sharp({ create: { width: 60, height: 40, channels: 3, background: 'brown' } })
    .png()
    .toBuffer();
  await createRecord(staff, 'businesses', { category: 'Cafés' });
  await page.goto('/staff/lists/businesses');
  await pressButton(page, 'Add business');
  await getInput(page, 'Name').fill('Joe’s Café');
  await getInput(page, 'Category').fill('caf');
  await page.getByRole('radio', { name: 'Cafés' }).click();
  await getInput(page, 'Address').fill('58 Wattle Street');
  page.once('filechooser', (chooser) =>
    chooser.setFiles({ name: 'shop.png', mimeType: 'image/png', buffer }),
  );
  await getMap(page).click({ position: { x: 80, y: 80 } });
  await pressButton(page, 'Choose picture');
  await expect(page.getByRole('button', { name: 'Remove picture' })).toBeVisible();
  await saveForm(page);
  await expect(page.getByRole('button', { name: 'Joe’s Café' })).toContainText('Cafés · 58 Wattle Street');

  await page.evaluate(() => localStorage.clear());
  await page.goto('/directory');
  await page.getByRole('searchbox').fill('joes cafe');

  await expect(page.getByRole('button', { name: 'Joe’s Café' }).locator('img')).toHaveJSProperty(
    'naturalWidth',
    60,
  );
});

test('weekly hours take a split shift past midnight, copied days and a closed date', async ({ page }) => {
  const { id } = await createRecord(staff, 'businesses');
  await page.goto(`/staff/lists/businesses/${id}`);
  await page.getByRole('switch', { name: 'Weekly hours' }).click();
  await getInput(page, 'Monday, closes').fill('14:00');
  await pressButton(page, 'Add more hours on Monday');
  await getInput(page, 'Monday, shift 2, opens').fill('18:00');
  await getInput(page, 'Monday, shift 2, closes').fill('01:00');
  await pressButton(page, 'Copy Monday to other days');
  await pressButton(page, 'Copy hours');
  await pressButton(page, 'Add a closed date');
  await getInput(page, 'Closed date 1').fill('2098-12-25');

  await saveForm(page);

  expect((await fetchList('businesses'))[0].weekly_hours).toEqual({
    periods: [1, 2, 3, 4, 5].flatMap((weekday) => [
      { weekday, opens: '09:00', closes: '14:00' },
      { weekday, opens: '18:00', closes: '01:00' },
    ]),
    closed_dates: ['2098-12-25'],
  });
});

test('a save after a colleague’s is refused, and saving again keeps both edits', async ({ page }) => {
  const { id } = await createRecord(staff, 'contacts');
  await page.goto(`/staff/lists/contacts/${id}`);
  await getInput(page, 'Name').fill('Customer service');
  await getInput(page, 'Phone').fill('02 5550 0111');
  await staff.patch(`/api/staff/contacts/${id}`).send({ phone: '02 5550 0222', hours: '9 to 5' });

  await pressButton(page, 'Save contact');
  await expect(page.getByRole('alert')).toContainText(
    'someone else has changed this contact (phone and hours)',
  );
  await expect(getInput(page, 'Phone')).toHaveValue('02 5550 0111');
  await pressButton(page, 'Use theirs');
  await saveForm(page);

  expect(await fetchList('contacts')).toMatchObject([
    { label: 'Customer service', phone: '02 5550 0222', hours: '9 to 5' },
  ]);
});

test('a record that a colleague deleted can be added back from the open form', async ({ page }) => {
  const { id } = await createRecord(staff, 'contacts');
  await page.goto(`/staff/lists/contacts/${id}`);
  await getInput(page, 'Name').fill('Customer service');
  await staff.delete(`/api/staff/contacts/${id}`);

  await pressButton(page, 'Save contact');
  await expect(page.getByRole('alert')).toContainText('someone else has deleted this contact');
  await saveForm(page);

  expect(await fetchList('contacts')).toMatchObject([{ id, label: 'Customer service' }]);
});

test('the browser’s Back asks before discarding typed text', async ({ page }) => {
  await page.goto('/staff/lists/notices');
  await pressButton(page, 'Add notice');
  await getInput(page, 'Title').fill('Road closed');

  await page.evaluate(() => history.back());
  await pressButton(page, 'Keep editing');
  await expect(page).toHaveURL('/staff/lists/notices/new');
  await expect(getInput(page, 'Title')).toHaveValue('Road closed');

  await page.evaluate(() => history.back());
  await pressButton(page, 'Discard');
  await expect(page).toHaveURL('/staff/lists/notices');
});

test('a reload asks before discarding typed text', async ({ page }) => {
  await page.goto('/staff/lists/notices/new');
  await getInput(page, 'Title').pressSequentially('Road');
  const dialogType = page.waitForEvent('dialog').then((dialog) => dialog.dismiss().then(() => dialog.type()));

  await page.evaluate(() => location.reload());

  expect(await dialogType).toBe('beforeunload');
});

test('a new event typed in village time repeats weekly across a clock change', async ({ page }) => {
  await page.goto('/staff/lists/events/new');
  await getInput(page, 'Title').fill('Growers’ market');
  // Key by key, so that the year passes through 0002 and 0020. The day and month read the same in any order.
  await getInput(page, 'Starts, date').pressSequentially('04042098');
  await getInput(page, 'Starts, time').fill('09:00');

  await pressButton(page, 'Repeat weekly');
  await getInput(page, 'Until').fill('2098-04-11');
  await pressButton(page, 'Save and repeat');

  await expect(page.getByText('added 1 more week')).toBeVisible();
  expect(await fetchList('events')).toMatchObject([
    { starts_at: '2098-04-03T22:00:00.000Z', ends_at: '2098-04-04T00:00:00.000Z' },
    { starts_at: '2098-04-10T23:00:00.000Z', ends_at: '2098-04-11T01:00:00.000Z' },
  ]);
});

test('a duplicate made all day includes its last day', async ({ page }) => {
  const event = await createRecord(staff, 'events', {
    starts_at: '2098-06-01T09:00+10:00',
    ends_at: '2098-06-01T11:00+10:00',
    venue: 'Plaza',
  });
  await page.goto(`/staff/lists/events/${event.id}`);
  await pressButton(page, 'Duplicate');
  await expect(page.getByRole('heading', { name: 'New event' })).toBeVisible();
  await page.getByRole('switch', { name: 'All day' }).click();
  await getInput(page, 'Last day').fill('2098-06-09');

  await saveForm(page);

  expect(await fetchList('events')).toMatchObject([
    event,
    {
      venue: 'Plaza',
      all_day: true,
      starts_at: '2098-06-07T14:00:00.000Z',
      ends_at: '2098-06-09T14:00:00.000Z',
    },
  ]);
});

test('deleting a business first says that its offers go too', async ({ page }) => {
  const { id } = await createRecord(staff, 'businesses');
  await page.goto(`/staff/lists/businesses/${id}`);
  await pressButton(page, 'Add an offer');
  await getInput(page, 'Title').fill('Two for one');
  await saveForm(page);

  await pressButton(page, 'Delete business');
  await expect(page.getByRole('dialog')).toContainText('Its 1 offer will be deleted too');
  await pressButton(page.getByRole('dialog'), 'Delete');

  await expect(page.getByText('No businesses yet')).toBeVisible();
});

test('a business’s QR code prints as a poster', async ({ page }) => {
  const { id } = await createRecord(staff, 'businesses');
  await page.goto(`/staff/lists/businesses/${id}`);

  await pressButton(page, 'Print QR code');
  await pressButton(page, 'Print poster');

  const poster = page.frameLocator('#print-frame');
  await expect(poster.locator('body')).toContainText(`/directory/${id}`);
  await expect(poster.locator('img')).toHaveJSProperty('naturalWidth', 1200);
});

test.describe('Needs a pin', () => {
  test.beforeEach(async ({ page }) => {
    for (const name of ['Acacia', 'Banksia'])
      await createRecord(staff, 'businesses', { name, lat: null, lng: null });
    await page.goto('/staff/needs-a-pin');
  });

  test('one click pins a business, and Undo takes it back', async ({ page }) => {
    await getMap(page).click();
    await expect(page.getByRole('heading', { name: 'Banksia' })).toBeVisible();
    expect(await fetchList('businesses')).toMatchObject([{ lat: expect.any(Number) }, { lat: null }]);

    await pressButton(page, 'Undo');

    await expect(page.getByRole('heading', { name: 'Acacia' })).toBeVisible();
    expect(await fetchList('businesses')).toMatchObject([{ lat: null }, { lat: null }]);
  });

  test('after a skip, the next business is pinned without the map', async ({ page }) => {
    await pressButton(page, 'Skip');
    await pressButton(page, 'Place another way');
    await pressButton(page, 'Enter coordinates');
    await getInput(page, 'Latitude, longitude').fill('-33.815, 151.17');
    await pressButton(page, 'Move the pin');

    await pressButton(page, 'Save pin');

    await expect(page.getByText('Pinned Banksia')).toBeVisible();
    expect(await fetchList('businesses')).toMatchObject([{ lat: null }, { lat: -33.815, lng: 151.17 }]);
  });
});
