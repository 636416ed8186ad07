import { createBooking } from '../../server/test/support/bookings';
import { createRecord, VILLAGE_CENTRE } from '../../server/test/support/records';
import { createReport } from '../../server/test/support/reports';
import { expect, test } from '../support/fixtures';
import { getQueueRows, openDesk, TEMPLATE } from '../support/report-desk';
import { fillReportForm } from '../support/report-form';
import { DESK_VIEWPORT } from '../support/viewports';

const FIRST_REPORTER = 'ann@village.example';
const SECOND_REPORTER = 'ben@village.example';
const GRAFFITI_REPORTER = 'cho@village.example';
const FIRST_DESCRIPTION = 'Pothole outside my house at number 12.';
const PRIVATE_NOTE = 'Contractor quoted 900 dollars.';
const PERSONAL_REPLY = 'Thanks Ann, the crew comes on Thursday.';

test.use({ viewport: DESK_VIEWPORT });

async function createWeekendReports(server) {
  await createReport(await server.signInResident(FIRST_REPORTER), { description: FIRST_DESCRIPTION });
  await createReport(await server.signInResident(SECOND_REPORTER));
  const graffitiReporter = await server.signInResident(GRAFFITI_REPORTER);
  for (let index = 0; index < 18; index += 1) {
    await createReport(graffitiReporter, { category: 'graffiti', lng: VILLAGE_CENTRE.lng + index / 10_000 });
  }
}

async function readDeliveredMail(server) {
  await expect
    .poll(() => server.runSql(`SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'send_email'`))
    .toEqual([]);
  const readMailTo = (address) =>
    server.mail
      .filter(({ to }) => to === address)
      .map(({ subject, text }) => `${subject}\n${text}`)
      .join('\n');
  return [FIRST_REPORTER, SECOND_REPORTER, GRAFFITI_REPORTER].map(readMailTo);
}

test('Monday morning: each resident is told their own news and nobody else’s', async ({ page, server }) => {
  const staff = await server.signInStaff();
  const collectionDate = await createRecord(staff, 'collection-dates', { date: '2099-01-05' });
  await createBooking(await server.signInResident(), collectionDate, { address: '7 Banksia Avenue' });
  await createWeekendReports(server);
  await openDesk(page, staff, '/staff/reports?status=submitted&order=oldest');
  await expect(page.getByText('20 reports')).toBeVisible();

  await test.step('merge the two potholes', async () => {
    await getQueueRows(page, 'R-1002').click();
    await page.getByRole('button', { name: 'Mark duplicate' }).click();
    await page.getByRole('radio', { name: 'R-1001' }).click();
    await page.getByRole('button', { name: 'Merge into R-1001' }).click();
    await expect(page.getByText('19 reports')).toBeVisible();
  });

  await test.step('add a note to the original and start work on it', async () => {
    await page.getByRole('button', { name: 'Duplicate of R-1001' }).click();
    await page.getByRole('textbox', { name: 'Note for staff' }).fill(PRIVATE_NOTE);
    await page.getByRole('button', { name: 'Add private note' }).click();
    await expect(page.getByText('Private note added.')).toBeVisible();
    await page.getByRole('textbox', { name: 'Reply' }).fill(PERSONAL_REPLY);
    await page.getByRole('checkbox', { name: 'In progress' }).click();
    await page.getByRole('button', { name: 'Send and mark in progress' }).click();
    await expect(getQueueRows(page, 'R-1001')).toBeHidden();
  });

  await test.step('assign and acknowledge the rest at once', async () => {
    await page.getByRole('checkbox', { name: 'Select all shown' }).click();
    await page.getByRole('button', { name: 'Assign 18 reports' }).click();
    await page.getByRole('radio', { name: 'Me' }).click();
    await expect(page.getByText('18 reports assigned.')).toBeVisible();
    await page.getByRole('button', { name: 'Update 18 reports' }).click();
    await page.getByRole('dialog').getByRole('button', { name: TEMPLATE.title }).click();
    await page.getByRole('button', { name: 'Send and mark acknowledged' }).click();
    await expect(page.getByText('No reports match')).toBeVisible();
    await expect(page.getByRole('checkbox', { name: 'Select all shown' })).toBeFocused();
  });

  await test.step('lodge and acknowledge a report for a caller without email', async () => {
    await page.getByRole('button', { name: 'Lodge a report' }).click();
    await page.getByRole('textbox', { name: 'Caller’s name' }).fill('Mai Nguyen');
    await page.getByRole('textbox', { name: 'Caller’s phone number' }).fill('02 5550 0142');
    await fillReportForm(page, 'The road has sunk by the bus stop.');
    await page.getByRole('button', { name: 'Lodge report' }).click();
    await expect(page.getByText('Phoned in by Mai Nguyen')).toBeVisible();
    await page.getByRole('button', { name: TEMPLATE.title }).click();
    await page.getByRole('button', { name: 'Send and mark acknowledged' }).click();
    await expect(page.getByText('R-1021 updated.')).toBeVisible();
  });

  await test.step('phone the caller', async () => {
    await page.goto('/staff/to-phone');
    await expect(page.getByText(TEMPLATE.body)).toBeVisible();
    await page.getByRole('button', { name: 'Mark as phoned: Mai Nguyen' }).click();
    await page.getByRole('button', { name: 'Yes, they know' }).click();
    await expect(page.getByText('Nobody to phone')).toBeVisible();
  });

  await test.step('print the run sheet', async () => {
    await page.goto(`/staff/collection-dates/${collectionDate.id}/run-sheet`);
    await page.getByRole('button', { name: 'Print' }).click();
    await expect(page.frameLocator('#print-frame').locator('body')).toContainText('7 Banksia Avenue');
  });

  const [firstReporterMail, secondReporterMail, graffitiReporterMail] = await readDeliveredMail(server);
  expect(firstReporterMail).toContain(PERSONAL_REPLY);
  expect(secondReporterMail).toMatch(/R-1002.*In progress/);
  expect(graffitiReporterMail.match(new RegExp(TEMPLATE.body, 'g'))).toHaveLength(18);
  for (const privateText of [PRIVATE_NOTE, SECOND_REPORTER, TEMPLATE.body]) {
    expect(firstReporterMail).not.toContain(privateText);
  }
  for (const privateText of [PRIVATE_NOTE, FIRST_REPORTER, FIRST_DESCRIPTION, PERSONAL_REPLY]) {
    expect(secondReporterMail + graffitiReporterMail).not.toContain(privateText);
  }
});
