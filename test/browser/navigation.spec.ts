import { createRecord } from '../../server/test/support/records';
import { expect, storeSession, test } from '../support/fixtures';

const getTitle = (page) => page.getByRole('heading', { level: 1 });

test('the focus moves to a new screen’s heading, and returns on Back', async ({ page }) => {
  await page.goto('/more');
  const tile = page.getByRole('button', { name: 'Contact council' });

  await tile.press('Enter');
  await expect(page.getByRole('heading', { name: 'Contact council' })).toBeFocused();

  await page.getByRole('button', { name: 'Back' }).press('Enter');
  await expect(tile).toBeFocused();
});

test('each screen survives a reload, Back and Forward', async ({ page, server }) => {
  await createRecord(await server.signInStaff(), 'businesses', { name: 'Corner Bakery' });
  await page.goto('/more');
  await page.getByRole('tab', { name: 'Directory' }).click();
  await page.getByRole('button', { name: 'Corner Bakery' }).click();

  for (const [action, expectedTitle] of [
    ['goBack', 'Directory'],
    ['goBack', 'More'],
    ['goForward', 'Directory'],
    ['goForward', 'Corner Bakery'],
    ['reload', 'Corner Bakery'],
    ['goBack', 'Directory'],
    ['goForward', 'Corner Bakery'],
  ]) {
    await page[action]();
    await expect(getTitle(page)).toHaveText(expectedTitle);
  }
});

test('arrow keys select within a radio group and wrap at its ends', async ({ page }) => {
  await page.goto('/events');

  await page.getByRole('radio', { name: 'All' }).press('ArrowLeft');

  await expect(page.getByRole('radio', { name: 'Saved', checked: true })).toBeFocused();
});

test('Back returns to the tab that was left from one of its nested screens', async ({ page }) => {
  await page.goto('/more');
  await page.getByRole('button', { name: 'Contact council' }).click();
  await expect(page).toHaveURL('/contact');
  await page.getByRole('tab', { name: 'Events' }).click();
  await expect(page).toHaveURL('/events');

  await page.goBack();

  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
});

test('the page title follows the screen', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page).toHaveTitle(/^More · /);
  await page.getByRole('button', { name: 'Contact council' }).click();
  await expect(page).toHaveTitle(/^Contact council · /);
});

test('a nested screen that is opened by its URL selects the tab that owns it', async ({ page }) => {
  await page.goto('/contact');

  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('More');
});

test('an inactive tab and a covered screen are neither visible nor focusable', async ({ page }) => {
  await page.goto('/events');
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Contact council' }).click();
  await expect(getTitle(page)).toHaveText('Contact council');

  for (const label of ['Subscribe', 'Library']) {
    const control = page.getByLabel(label, { exact: true });
    await control.focus();
    await expect(control).toBeHidden();
    await expect(control).not.toBeFocused();
  }
});

test('a tab keeps its state when it is reopened from one of its nested screens', async ({ page, server }) => {
  await createRecord(await server.signInStaff(), 'businesses', { name: 'Corner Bakery' });
  await page.goto('/directory');
  await page.getByRole('searchbox').fill('bakery');
  await page.getByRole('button', { name: 'Corner Bakery' }).click();
  await expect(getTitle(page)).toHaveText('Corner Bakery');

  await page.getByRole('tab', { name: 'Directory' }).click();

  await expect(page).toHaveURL('/directory');
  await expect(page.getByRole('searchbox')).toHaveValue('bakery');
});

test('Back and Forward retrace the tabs around a nested screen', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Contact council' }).click();
  await page.getByRole('tab', { name: 'Events' }).click();
  await page.getByRole('tab', { name: 'Parking' }).click();
  await expect(page).toHaveURL('/parking');

  for (const [action, expectedTab] of [
    ['goBack', 'Events'],
    ['goBack', 'More'],
    ['goBack', 'Home'],
    ['goForward', 'More'],
    ['goForward', 'Events'],
  ]) {
    await page[action]();
    await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName(expectedTab);
  }
});

test('a tab asks before discarding typed text, then opens', async ({ page, server }) => {
  await storeSession(page, await server.signInStaff());
  await page.goto('/more');
  for (const name of ['Staff area', 'Businesses', /^Add/])
    await page.getByRole('button', { name }).first().click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Corner Bakery');

  await page.getByRole('tab', { name: 'Events' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page).toHaveURL('/events');
  await expect(getTitle(page)).toHaveText('Events');
});
