import sharp from 'sharp';
import { insertReports, savePolicy } from '../../server/test/support/desk';
import { changeReportStatus, createReport, postReportWithPhoto } from '../../server/test/support/reports';
import { expect, test } from '../support/fixtures';
import { getQueueRows, openDesk, TEMPLATE } from '../support/report-desk';
import { DESK_VIEWPORT, PHONE_VIEWPORT } from '../support/viewports';

test.use({ viewport: DESK_VIEWPORT });

let staff;
let resident;
let report;

test.beforeEach(async ({ server }) => {
  staff = await server.signInStaff();
  resident = await server.signInResident();
  report = await createReport(resident);
});

async function expectAcknowledgedWithTemplate() {
  await expect
    .poll(async () => (await resident.get(`/api/reports/${report.id}`)).body)
    .toMatchObject({ status: 'acknowledged', staff_reply: TEMPLATE.body });
}

async function activateByKeyboard(page, control, maxTabCount) {
  const isFocused = () => control.evaluate((element) => element === document.activeElement);
  for (let tabCount = 0; tabCount < maxTabCount && !(await isFocused()); tabCount += 1) {
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await page.keyboard.press('Enter');
}

test('three clicks acknowledge a report with a template, without scrolling', async ({ page }) => {
  await openDesk(page, staff);

  for (const control of [
    getQueueRows(page),
    page.getByRole('button', { name: TEMPLATE.title }),
    page.getByRole('button', { name: 'Send and mark acknowledged' }),
  ]) {
    await expect(control).toBeInViewport();
    await control.click();
  }

  await expectAcknowledgedWithTemplate();
});

test('the keyboard alone acknowledges a report and returns to its row', async ({ page, server }) => {
  await insertReports(server, 15);
  await openDesk(page, staff, '/staff/reports?order=oldest');

  await activateByKeyboard(page, getQueueRows(page, report.reference), 25);
  await activateByKeyboard(page, page.getByRole('button', { name: TEMPLATE.title }), 8);
  await activateByKeyboard(page, page.getByRole('button', { name: 'Send and mark acknowledged' }), 1);
  await expectAcknowledgedWithTemplate();

  await page.getByRole('button', { name: 'Back to the queue' }).press('Enter');
  await expect(getQueueRows(page, report.reference)).toBeFocused();
});

test('the filter, the search and the open report survive a reload', async ({ page }) => {
  await createReport(resident, { category: 'tree', description: 'Branch over the crossing.' });
  await createReport(resident, { category: 'tree', description: 'Roots lifting the footpath.' });
  await openDesk(page, staff);
  await page.getByRole('button', { name: 'Category' }).click();
  await page.getByRole('radio', { name: 'Tree' }).click();
  await page.getByRole('searchbox').fill('crossing');
  await expect(page.getByText('1 report', { exact: true })).toBeVisible();
  await getQueueRows(page, 'R-1002').click();
  await expect(page).toHaveURL(/report=/);

  await page.reload();

  await expect(getQueueRows(page)).toHaveText([/R-1002/]);
  await expect(page.getByRole('heading', { name: 'R-1002 · Tree' })).toBeVisible();
});

test('a reply and a note stay with their report while another is open', async ({ page }) => {
  await createReport(resident);
  await openDesk(page, staff, `/staff/reports?report=${report.id}`);
  const replyField = page.getByRole('textbox', { name: 'Reply' });
  const noteField = page.getByRole('textbox', { name: 'Note for staff' });
  await replyField.fill('Dear Ann,');
  await page.getByRole('button', { name: TEMPLATE.title }).click();
  await noteField.fill('Ask the depot');

  await getQueueRows(page, 'R-1002').click();
  await expect(replyField).toHaveValue('');
  await page.getByRole('button', { name: 'Next report' }).click();

  await expect(replyField).toHaveValue(`Dear Ann,\n\n${TEMPLATE.body}`);
  await expect(page.getByRole('checkbox', { name: 'Acknowledged' })).toBeChecked();
  await expect(noteField).toHaveValue('Ask the depot');
});

test('a reply survives the window narrowing to a phone’s width', async ({ page }) => {
  await openDesk(page, staff, `/staff/reports?report=${report.id}`);
  await page.getByRole('textbox', { name: 'Reply' }).fill('Dear Ann,');

  await page.setViewportSize(PHONE_VIEWPORT);

  await expect(page).toHaveURL(`/staff/reports/${report.id}`);
  await expect(page.getByRole('textbox', { name: 'Reply' })).toHaveValue('Dear Ann,');
});

test('on a phone, Back from a report returns to the filtered queue', async ({ page }) => {
  await page.setViewportSize(PHONE_VIEWPORT);
  await openDesk(page, staff, '/staff/reports?category=pothole');
  await getQueueRows(page).click();
  await expect(page).toHaveURL(`/staff/reports/${report.id}`);

  await page.goBack();

  await expect(page).toHaveURL('/staff/reports?category=pothole');
  await expect(getQueueRows(page)).toBeVisible();
});

test('the job sheet has the photo, landmark and map, and markup stays text', async ({ page }) => {
  const photo = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'gray' } })
    .jpeg()
    .toBuffer();
  const values = { description: '<h1>Big</h1> & =SUM(A1)', landmark: '"><img src=x>' };
  const { body } = await postReportWithPhoto(resident, photo, values);
  await openDesk(page, staff, `/staff/reports/${body.id}`);

  await page.getByRole('button', { name: 'Job sheet' }).click();

  const sheet = page.frameLocator('#print-frame');
  await expect(sheet.getByText(values.description)).toBeAttached();
  await expect(sheet.getByText(values.landmark)).toBeAttached();
  await expect(sheet.locator('img')).toHaveJSProperty('naturalWidth', 40);
  // The zoom 17 tile that contains the report's pin.
  await expect(sheet.locator('svg image[href*="/17/120575/78631"]')).toBeAttached();
});

test('Next brings the next report’s row into view', async ({ page, server }) => {
  await insertReports(server, 8);
  await openDesk(page, staff);
  const nextRow = getQueueRows(page).nth(7);
  await getQueueRows(page).nth(6).click();
  await getQueueRows(page).first().scrollIntoViewIfNeeded();
  await expect(nextRow).not.toBeInViewport();

  await page.getByRole('button', { name: 'Next report' }).click();

  await expect(nextRow).toBeInViewport({ ratio: 1 });
});

test('closing a report at the end of a long queue returns the focus to its row', async ({ page, server }) => {
  await insertReports(server, 45);
  await openDesk(page, staff, `/staff/reports?report=${report.id}`);
  const row = getQueueRows(page, report.reference);
  await row.scrollIntoViewIfNeeded();

  await page.getByRole('button', { name: 'Back to the queue' }).click();

  await expect(page).toHaveURL('/staff/reports');
  await expect(row).toBeFocused();
});

test('a private note that is sent again after a lost reply is stored once', async ({ page, context }) => {
  await openDesk(page, staff, `/staff/reports/${report.id}`);
  await context.route(/notes$/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.getByRole('textbox', { name: 'Note for staff' }).fill('Ask the depot');
  const failedRequest = page.waitForEvent('requestfailed', (request) => request.url().endsWith('notes'));
  await page.getByRole('button', { name: 'Add private note' }).click();
  await failedRequest;

  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Note for staff' })).toHaveValue('Ask the depot');
  await page.getByRole('button', { name: 'Add private note' }).click();

  await expect(page.getByText('Private note added.')).toBeVisible();
  expect((await staff.get(`/api/staff/reports/${report.id}`)).body.notes).toHaveLength(1);
});

test('an overview figure opens a list of the same length', async ({ page }) => {
  await changeReportStatus(staff, report, 'resolved');
  await createReport(resident);
  await createReport(resident, { category: 'tree' });
  await openDesk(page, staff, '/staff/overview');

  await page.getByRole('button', { name: 'Table: Reports by category' }).click();
  await page.getByRole('button', { name: '2 received, Pothole' }).click();

  await expect(getQueueRows(page)).toHaveCount(2);
});

test('reopening the categories shows a colleague’s newer target', async ({ page }) => {
  await openDesk(page, staff, '/staff/categories');
  const targetField = page.getByRole('group', { name: 'Pothole' }).getByLabel('Target in days');
  await expect(targetField).toHaveValue('');
  await page.getByRole('button', { name: 'Back' }).click();
  await savePolicy(staff, { target_days: 9 });

  await page.getByRole('button', { name: 'Report categories' }).click();

  await expect(targetField).toHaveValue('9');
});

test('after a colleague’s save, category edits are kept and combined with theirs', async ({ page }) => {
  await openDesk(page, staff, '/staff/categories');
  await page.getByRole('group', { name: 'Pothole' }).getByLabel('Target in days').fill('5');
  await savePolicy(staff, { team_email: 'roads@village.example' });

  await page.getByRole('button', { name: 'Save categories' }).click();
  await page.getByRole('button', { name: 'Load theirs and keep my edits' }).click();
  await page.getByRole('button', { name: 'Save categories' }).click();

  await expect(page.getByText('Categories saved.')).toBeVisible();
  const { body: policies } = await staff.get('/api/staff/category-policies');
  expect(policies[0]).toMatchObject({ target_days: 5, team_email: 'roads@village.example' });
});
