import { strFromU8, unzipSync } from 'fflate';
import { beforeEach, expect, test } from 'vitest';
import { createBooking } from '../support/bookings';
import { addNote, insertReports } from '../support/desk';
import { PHOTO } from '../support/photo';
import { createRecord } from '../support/records';
import { changeReportStatus, createReport, followReport, postReportWithPhoto } from '../support/reports';
import { setUpTestServer } from '../support/test-server';

const EMAIL = 'ann+guide@village.example';

const server = await setUpTestServer();
let staff, resident;

beforeEach(async () => {
  [staff, resident] = [await server.signInStaff(), await server.signInResident(EMAIL)];
});

async function downloadFiles() {
  const { body } = await resident.get('/api/me/export').responseType('blob').expect(200);
  return unzipSync(body);
}

const downloadJsonText = async () => strFromU8((await downloadFiles())['my-data.json']);

test('it holds each of the person’s photos, across batches, and nobody else’s', async () => {
  await postReportWithPhoto(staff, PHOTO).expect(201);
  await insertReports(server, 25);
  await server.runSql('UPDATE reports SET user_id = $1 WHERE user_id IS NULL', [resident.profile.id]);
  await server.runSql('INSERT INTO report_photos SELECT id, $1 FROM reports ON CONFLICT DO NOTHING', [PHOTO]);
  const { body: reports } = await resident.get('/api/reports');

  expect(await downloadFiles()).toEqual({
    'my-data.json': expect.any(Uint8Array),
    ...Object.fromEntries(reports.map(({ reference }) => [`photos/${reference}.jpg`, new Uint8Array(PHOTO)])),
  });
});

test('it holds the profile, reports with their history, and bookings', async () => {
  await changeReportStatus(staff, await createReport(resident), 'resolved', 'Filled');
  await createBooking(resident, await createRecord(staff, 'collection-dates'));
  expect(JSON.parse(await downloadJsonText())).toMatchObject({
    profile: { email: EMAIL },
    reports: [{ history: [{ status: 'submitted' }, { status: 'resolved', note: 'Filled' }] }],
    bookings: [{ address: '12 Wattle Street', date: '2027-03-20' }],
  });
});

test('it omits private notes and the text of a followed report', async () => {
  await addNote(staff, await createReport(resident), 'Confidential note').expect(201);
  await followReport(
    resident,
    await createReport(await server.signInResident(), { description: 'Confidential words' }),
  );
  const text = await downloadJsonText();
  expect(JSON.parse(text).followed_reports).toHaveLength(1);
  expect(text).not.toContain('Confidential');
});
