import { beforeEach, expect, test } from 'vitest';
import { applyRetentionPeriod } from '../../src/services/account/retention';
import { maintainJobQueue } from '../../src/services/messages/queue-maintenance';
import { createBooking } from '../support/bookings';
import { countRows, findTablesContaining } from '../support/database-search';
import { addNote } from '../support/desk';
import { PHOTO } from '../support/photo';
import { createRecord } from '../support/records';
import { changeReportStatus, createReport, lodgeReport, postReportWithPhoto } from '../support/reports';
import { setUpTestServer } from '../support/test-server';

const EMAIL = 'ann+guide@village.example';

const server = await setUpTestServer();
let staff, resident;

beforeEach(async () => {
  [staff, resident] = [await server.signInStaff(), await server.signInResident(EMAIL)];
});

const getPreview = async () =>
  (await (await server.signInStaff()).get('/api/staff/retention/preview?months=12')).body;

async function createRecordsWithDetails() {
  const { body: report } = await postReportWithPhoto(resident, PHOTO, {
    description: 'Personal description',
    landmark: 'Personal',
  });
  await addNote(staff, report, 'Personal note').expect(201);
  await changeReportStatus(staff, report, 'resolved', 'Personal reply');
  await changeReportStatus(
    staff,
    await lodgeReport(staff, { name: 'Personal', phone: '02 5550 0101' }),
    'resolved',
  );
  await createBooking(resident, await createRecord(staff, 'collection-dates'), {
    address: '1 Personal Street',
  });
  await server.runJobs();
  await maintainJobQueue(server.context);
}

async function applyPeriodAt(timestamp, months) {
  await staff.patch('/api/staff/retention').send({ retention_months: months }).expect(200);
  server.clock.setTime(timestamp);
  await applyRetentionPeriod(server.context);
}

test('without a period nothing is erased, and the preview counts what one would erase', async () => {
  await createRecordsWithDetails();
  await applyPeriodAt('2028-04-01T00:00:00+11:00', null);
  expect(await getPreview()).toEqual({
    cutoff_date: '2027-04-01',
    report_count: 2,
    photo_count: 1,
    booking_count: 1,
  });
});

test('records past the period remain without their personal details', async () => {
  await createRecordsWithDetails();
  await applyPeriodAt('2028-04-01T00:00:00+11:00', 12);
  expect(await findTablesContaining(server, 'Personal')).toEqual([]);
  expect(await server.runSql('SELECT user_id FROM reports UNION ALL SELECT user_id FROM bookings')).toEqual(
    Array(3).fill({ user_id: null }),
  );
  expect(await countRows(server, 'report_photos')).toBe(0);
  expect(await getPreview()).toMatchObject({ report_count: 0, booking_count: 0 });
});

test('an open report is never erased', async () => {
  await createReport(resident);
  await applyPeriodAt('2037-01-01T00:00:00Z', 12);
  expect(await server.runSql('SELECT user_id FROM reports')).toEqual([{ user_id: resident.profile.id }]);
});

test('the period ends at midnight in the village', async () => {
  await changeReportStatus(staff, await createReport(resident), 'resolved');
  server.clock.setTime('2028-03-10T23:59:59+11:00');
  expect((await getPreview()).report_count).toBe(0);
  server.clock.advanceTime(1000);
  expect((await getPreview()).report_count).toBe(1);
});
