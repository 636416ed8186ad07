import { createRecord } from '../../server/test/support/records';
import { expect, storeSession, test } from '../support/fixtures';

async function openMap(page, server, carParks) {
  const staff = await server.signInStaff();
  for (const values of carParks) await createRecord(staff, 'car-parks', values);
  await page.goto('/parking');
  return page.getByRole('group', { name: 'Map of car parks' });
}

test('markup in a pin’s name stays text', async ({ page, server }) => {
  const name = '<b>Plaza</b> & "Co"';

  const map = await openMap(page, server, [{ name }]);

  await expect(map.getByRole('button', { name })).toContainText(name);
});

test('the keyboard expands a cluster and then selects one of its pins', async ({ page, server }) => {
  const map = await openMap(page, server, [
    { name: 'Deck A', lat: -33.815 },
    { name: 'Deck B', lat: -33.8153 },
    { name: 'Wharf', lat: -33.825 },
  ]);

  await map.getByRole('button', { name: 'Group of 2 pins' }).press('Enter');
  await expect(map.getByRole('button', { name: 'Deck' })).toHaveCount(2);
  await page.keyboard.press('Tab');
  await page.keyboard.press('Space');

  await expect(map.locator('[aria-current="true"]')).toHaveAccessibleName(/Deck/);
});

test('pins at one position open as a list', async ({ page, server }) => {
  const map = await openMap(page, server, [{ name: 'Basement' }, { name: 'Rooftop' }]);

  await map.getByRole('button', { name: 'Group of 2 pins' }).click();
  await page.getByRole('radio', { name: 'Rooftop' }).click();

  await expect(page.getByTestId('car-park').first()).toContainText('Rooftop');
});

test('the wheel over a map scrolls the page', async ({ page, server }) => {
  const map = await openMap(page, server, Array(6).fill({}));
  await map.getByRole('button', { name: 'Group of 6 pins' }).hover();
  const { y: initialTop } = await map.boundingBox();

  await page.mouse.wheel(0, 120);

  await expect.poll(async () => (await map.boundingBox()).y).toBeLessThan(initialTop);
});

test('with location refused, dragging the pin places it', async ({ page, server }) => {
  await storeSession(page, await server.signInResident());
  await page.goto('/reports/new');
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('We do not have permission to use your location.')).toBeVisible();
  const map = page.getByRole('group', { name: 'Map for placing the pin' });
  await map.scrollIntoViewIfNeeded();

  await map
    .getByRole('img', { name: 'Your pin' })
    .dragTo(map, { targetPosition: { x: 40, y: 130 }, steps: 3 });

  await expect(page.getByText(/Pin placed \d+ m west of the village centre/)).toBeVisible();
});
