import { createReport } from '../../server/test/support/reports';
import { expect, storeSession, test } from '../support/fixtures';
import { fillReportForm } from '../support/report-form';
import { readSignInEmail, requestSignInEmail, signInWithCode, submitCode } from '../support/sign-in';

const EMAIL = 'ann@village.example';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getDescriptionField = (page) => page.getByRole('textbox', { name: 'Description' });
const readBrowserStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

async function submitReportWithExpiredSession(page, server) {
  await storeSession(page, await server.signInResident(EMAIL));
  await page.goto('/reports/new');
  await fillReportForm(page, 'Unsent words about a pothole');
  await server.runSql('DELETE FROM sessions');
  await getButton(page, 'Send report').click();
  await expect(page.getByText('Your session has ended')).toBeVisible();
}

test('after a wrong code, a second email signs the person in', async ({ page, server }) => {
  await page.goto('/more');
  await page.getByRole('button', { name: 'Sign in' }).click();
  const { code } = await requestSignInEmail(page, server, EMAIL);
  await submitCode(page, code === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code is wrong');

  await getButton(page, 'Send again').click();
  await expect(page.getByText('We sent you another email.')).toBeVisible();
  await submitCode(page, readSignInEmail(server).code);

  await expect(page.getByRole('button', { name: 'Account' })).toContainText(EMAIL);
});

test('the emailed link survives being opened, and both tabs return to where sign-in began', async ({
  page,
  context,
  server,
}) => {
  await page.goto('/reports/new');
  const { link } = await requestSignInEmail(page, server, EMAIL);
  const linkTab = await context.newPage();
  await linkTab.goto(link);
  await getButton(linkTab, 'Sign in').waitFor();
  await linkTab.reload();

  await getButton(linkTab, 'Sign in').click();

  await expect(linkTab).toHaveURL('/reports/new');
  await expect(getDescriptionField(linkTab)).toBeVisible();
  await expect(getDescriptionField(page)).toBeVisible();
});

test('after a 401 the same person returns to the form intact', async ({ page, server }) => {
  await submitReportWithExpiredSession(page, server);
  await signInWithCode(page, server, EMAIL);
  await expect(getDescriptionField(page)).toHaveValue('Unsent words about a pothole');
});

test('after a 401 another person does not get the draft', async ({ page, server }) => {
  await submitReportWithExpiredSession(page, server);
  await signInWithCode(page, server, 'bob@village.example');
  await expect(getDescriptionField(page)).toHaveValue('');
  expect(await readBrowserStorage(page)).not.toContain('Unsent words');
});

test('signing out clears the person’s reports from the browser and from another tab', async ({
  page,
  context,
  server,
}) => {
  const resident = await server.signInResident(EMAIL);
  const { description } = await createReport(resident);
  await storeSession(page, resident);
  await page.goto('/reports');
  await expect(page.getByText(description)).toBeVisible();
  const accountTab = await context.newPage();
  await accountTab.goto('/account');

  await getButton(accountTab, 'Sign out').click();

  await expect(accountTab.getByText('You are signed out.')).toBeVisible();
  await expect(page.getByText(description)).not.toBeAttached();
  expect(await readBrowserStorage(page)).not.toMatch(/private:|session-token/);
});

test('Download my data saves a file', async ({ page, server }) => {
  await storeSession(page, await server.signInResident(EMAIL));
  await page.goto('/account');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Download my data').click(),
  ]);
  expect(download.suggestedFilename()).toBe('my-data.zip');
});

test('deleting the account removes it from the server and the browser', async ({ page, server }) => {
  await storeSession(page, await server.signInResident(EMAIL));
  await page.goto('/account');
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect(await server.runSql('SELECT id FROM profiles')).toEqual([]);
  expect(await readBrowserStorage(page)).not.toContain(EMAIL);
});

test('a staff member who hands over to a colleague loses the staff area', async ({ page, server }) => {
  await storeSession(page, await server.signInStaff(EMAIL));
  await page.goto('/staff/members');
  await expect(getButton(page, `Remove ${EMAIL}`)).toBeDisabled();
  await page.getByRole('textbox', { name: 'Work email address' }).fill('bob@village.example');
  await getButton(page, 'Give staff access').click();

  await getButton(page, `Remove ${EMAIL}`).click();
  await getButton(page, 'Remove access').click();

  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Staff area' })).toBeHidden();
});
