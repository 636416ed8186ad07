import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { changeReportStatus, createReport, followReport } from '../../server/test/support/reports';
import { expect, storeSession, test } from '../support/fixtures';
import { fillReportForm, takePhoto } from '../support/report-form';
import { signInWithCode } from '../support/sign-in';

// Exactly 20 characters, as acceptance check 5 requires.
const DESCRIPTION = 'Deep hole in the bay';

async function openAsResident(page, server, path = '/reports/new') {
  const resident = await server.signInResident();
  await storeSession(page, resident);
  await page.goto(path);
  return resident;
}

const getButton = (page, name) => page.getByRole('button', { name });
const getPhoto = (page) => page.getByRole('img', { name: 'Photo of the issue' });
const listReports = async (resident) => (await resident.get('/api/reports')).body;

async function sendReport(page) {
  await getButton(page, 'Send report').click();
  await expect(page.getByRole('heading', { name: 'My reports' })).toBeVisible();
}

test('Acceptance 4: report without sign-in', async ({ page, server }) => {
  await page.goto('/more');
  await getButton(page, 'Report an issue').click();
  await expect(page.getByRole('heading', { name: 'Sign in', level: 1 })).toBeVisible();

  await signInWithCode(page, server, 'new@village.example');

  await expect(getButton(page, 'Send report')).toBeVisible();
});

test('Acceptance 5: report with camera denied', async ({ page, context, server }) => {
  // An empty grant denies every permission.
  await context.grantPermissions([]);
  await openAsResident(page, server);
  await getButton(page, 'Take photo').click();
  await expect(page.getByText('We do not have permission to use your camera.')).toBeVisible();

  await fillReportForm(page, DESCRIPTION);
  await sendReport(page);

  await expect(getButton(page, DESCRIPTION)).toContainText('Submitted');
});

test('Acceptance 6: report status push', async ({ page, server }) => {
  const resident = await openAsResident(page, server);
  await fillReportForm(page, DESCRIPTION);
  await sendReport(page);
  await expect.poll(async () => (await resident.get('/api/me')).body.push_token).not.toBeNull();
  const [report] = await listReports(resident);

  await changeReportStatus(await server.signInStaff(), report, 'in_progress', 'A crew is booked.');

  await expect(page.getByText(`Update on report ${report.reference} (pothole): In progress`)).toBeVisible();
  await getButton(page, DESCRIPTION).press('Enter');
  await expect(page.getByRole('list', { name: 'Status history' }).getByRole('listitem')).toHaveText([
    /Submitted/,
    /In progress.*A crew is booked\./,
  ]);
});

test('a draft keeps its text, pin and photo across a reload, until it is sent', async ({ page, server }) => {
  const resident = await openAsResident(page, server);
  await fillReportForm(page, DESCRIPTION);
  await takePhoto(page);

  await page.reload();
  await sendReport(page);

  expect(await listReports(resident)).toMatchObject([
    { description: DESCRIPTION, photo_path: expect.any(String) },
  ]);
  await getButton(page, 'Report an issue').press('Enter');
  await expect(page.getByRole('textbox', { name: 'Description' })).toBeEmpty();
  await expect(getButton(page, 'Send report')).toBeEnabled();
  await expect(getPhoto(page)).toBeHidden();
});

test('a chosen photo over 1.5 MB is compressed, sent and shown upright', async ({ page, server }) => {
  const raw = { width: 2000, height: 1000, channels: 3 };
  const buffer = await sharp(randomBytes(6_000_000), { raw })
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 100 })
    .toBuffer();
  await openAsResident(page, server);
  await fillReportForm(page, DESCRIPTION);

  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose photo').click(),
  ]);
  await fileChooser.setFiles({ name: 'noise.jpg', mimeType: 'image/jpeg', buffer });
  await expect(getPhoto(page)).toBeVisible();
  await sendReport(page);
  await getButton(page, DESCRIPTION).click();
  await getButton(page, 'Enlarge photo').click();

  await expect(getPhoto(page.getByRole('dialog'))).toHaveJSProperty('naturalHeight', 1600);
});

test('offline, the form keeps its draft and blocks sending until the connection returns', async ({
  page,
  context,
  server,
}) => {
  const resident = await openAsResident(page, server);
  await fillReportForm(page, DESCRIPTION);

  await context.setOffline(true);
  await expect(getButton(page, 'Send report')).toBeDisabled();
  await context.setOffline(false);
  await expect(getButton(page, 'Send report')).toBeEnabled();

  expect(await listReports(resident)).toEqual([]);
  await expect(page.getByRole('textbox', { name: 'Description' })).toHaveValue(DESCRIPTION);
});

test('an edit after a lost reply neither strands nor doubles the report', async ({
  page,
  context,
  server,
}) => {
  const resident = await openAsResident(page, server);
  await fillReportForm(page, DESCRIPTION);
  await context.route('**/api/reports', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.method() === 'POST'),
    getButton(page, 'Send report').click(),
  ]);

  await page.reload();
  await page.getByRole('textbox', { name: 'Description' }).fill('Edited after the lost reply.');
  await getButton(page, 'Send report').click();
  await getButton(page, 'Keep it as first sent').click();

  await expect(getButton(page, DESCRIPTION)).toBeVisible();
  expect(await listReports(resident)).toHaveLength(1);
});

test('a resident follows a nearby report instead of sending another, then unfollows it', async ({
  page,
  server,
}) => {
  const report = await createReport(await server.signInResident('neighbor@village.example'));
  await openAsResident(page, server);
  await fillReportForm(page, '');

  await getButton(page, 'That’s it, keep me posted').click();
  await getButton(page, new RegExp(`${report.reference}.*Following`)).click();
  await getButton(page, 'Unfollow').click();

  await expect(page.getByText('No reports yet')).toBeVisible();
});

test('Still not fixed starts a linked report at the same spot', async ({ page, server }) => {
  const report = await createReport(await server.signInResident('neighbor@village.example'), {
    category: 'tree',
    lat: -33.8155,
  });
  await followReport(await server.signInResident(), report);
  await changeReportStatus(await server.signInStaff(), report, 'resolved');
  const resident = await openAsResident(page, server, `/reports/${report.id}`);

  await getButton(page, 'Still not fixed').click();
  await page.getByRole('textbox', { name: 'Description' }).fill(DESCRIPTION);
  await sendReport(page);

  expect((await listReports(resident))[0]).toMatchObject({
    previous_report_id: report.id,
    category: 'tree',
    lat: report.lat,
  });
});

test('a report can be sent by keyboard alone', async ({ page, server }) => {
  const resident = await openAsResident(page, server);
  async function tabTo(locator) {
    while (!(await locator.evaluate((element) => element === document.activeElement)))
      await page.keyboard.press('Tab');
  }

  await tabTo(page.getByRole('radio', { name: 'Graffiti' }));
  await page.keyboard.press('Space');
  await tabTo(page.getByRole('textbox', { name: 'Description' }));
  await page.keyboard.type(DESCRIPTION);
  for (const name of ['Move pin north', 'Send report']) {
    await tabTo(getButton(page, name));
    await page.keyboard.press('Enter');
  }

  await expect
    .poll(() => listReports(resident))
    .toMatchObject([{ category: 'graffiti', description: DESCRIPTION }]);
});

test('staff lodge a report for a caller without an email address', async ({ page, server }) => {
  await storeSession(page, await server.signInStaff());
  await page.goto('/staff/reports/new');
  await page.getByRole('textbox', { name: 'Caller’s name' }).fill('Margaret Olsen');
  await page.getByRole('textbox', { name: 'Caller’s phone number' }).fill('02 5550 0871');
  await fillReportForm(page, DESCRIPTION);

  await getButton(page, 'Lodge report').click();

  await expect(page.getByText(/The caller’s reference is R-\d+/)).toBeVisible();
  const [{ id, caller_name }] = await server.runSql('SELECT id, caller_name FROM reports');
  expect(caller_name).toBe('Margaret Olsen');
  await expect(page).toHaveURL(`/staff/reports/${id}`);
});
