import { DAY_MS } from '@fingerpost/domain/time/calendar';
import { strFromU8, unzipSync } from 'fflate';
import sharp from 'sharp';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { deleteExpiredData } from '../src/services/account/cleanup';
import { applyRetentionPeriod } from '../src/services/account/retention';
import { maintainJobQueue } from '../src/services/messages/queue-maintenance';
import { createBooking } from './support/bookings';
import { findTablesContaining } from './support/database-search';
import { insertReports } from './support/desk';
import { createRecord } from './support/records';
import {
  changeReportStatus,
  createReport,
  followReport,
  lodgeReport,
  postReportWithPhoto,
} from './support/reports';
import { setUpTestServer } from './support/test-server';

const EMAIL = 'ann+guide@village.example';
const PHOTO = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'grey' } })
  .jpeg()
  .toBuffer();

const server = await setUpTestServer();
let staff, resident;

beforeEach(async () => {
  [staff, resident] = [await server.signInStaff(), await server.signInResident(EMAIL)];
});

const countRows = async (tableName) => (await server.runSql(`SELECT count(*) FROM ${tableName}`))[0].count;
const addNote = (report, text) =>
  staff.post(`/api/staff/reports/${report.id}/notes`).send({ text }).expect(201);

describe('account deletion', () => {
  test('the address is in no table afterwards, in any letter case', async () => {
    await createReport(await server.signInResident(), { description: `My neighbour is ${EMAIL}, ask her` });
    const report = await createReport(resident, {
      description: `Write to ${EMAIL.toUpperCase()}.`,
      landmark: `(${EMAIL})`,
    });
    await changeReportStatus(staff, report, 'acknowledged', `We wrote to Ann+Guide@Village.Example`);
    await addNote(report, `mailto:${EMAIL}`);
    await createRecord(staff, 'services', { email: EMAIL, description: `Ask ${EMAIL}` });
    await staff.post('/api/staff/members').send({ email: EMAIL }).expect(201);
    await server.visitor.post('/api/auth/codes').send({ email: EMAIL }).expect(204);

    await resident.delete('/api/me').expect(204);

    expect(await findTablesContaining(server, EMAIL)).toEqual([]);
  });

  test('a queued email to a team mailbox does not keep the address', async () => {
    await server.runSql(`UPDATE category_policies SET team_email = 'roads@village.example'`);
    await createReport(resident, { description: `Write to ${EMAIL}`, landmark: EMAIL });
    await resident.delete('/api/me').expect(204);
    expect(await findTablesContaining(server, EMAIL)).toEqual([]);
  });

  test('a queued message to somebody else is still sent, without the address', async () => {
    await createReport(await server.signInResident(), { description: `Please ask\n${EMAIL}` });
    await resident.delete('/api/me').expect(204);
    await server.runJobs();
    expect(server.mail).toMatchObject([{ text: expect.stringContaining('Please ask\n[email removed]') }]);
  });

  test('the person’s own queued messages are not sent', async () => {
    await createReport(resident);
    await resident.delete('/api/me').expect(204);
    await server.runJobs();
    expect([server.mail, await countRows('queued_messages')]).toEqual([[], 0]);
  });

  test('push tokens that hold the address cannot block it', async () => {
    await staff.patch('/api/me').send({ push_token: EMAIL }).expect(200);
    await (await server.signInResident()).patch('/api/me').send({ push_token: EMAIL.toUpperCase() });
    await resident.delete('/api/me').expect(204);
    expect(await findTablesContaining(server, EMAIL)).toEqual([]);
  });

  test('another application’s table in the same database is left alone', async () => {
    await server.runSql(`CREATE TABLE ratepayers AS SELECT '${EMAIL}' AS contact`);
    onTestFinished(() => server.runSql('DROP TABLE ratepayers'));
    await resident.delete('/api/me').expect(204);
    expect(await server.runSql('SELECT contact FROM ratepayers')).toEqual([{ contact: EMAIL }]);
  });

  test('a longer address that contains it is left alone', async () => {
    const description = `Ask jo${EMAIL}, mary.${EMAIL} or ${EMAIL}.au`;
    const neighbour = await server.signInResident(`o'${EMAIL}`);
    await createReport(neighbour, { description });
    await resident.delete('/api/me').expect(204);
    expect(await server.runSql('SELECT description FROM reports')).toEqual([{ description }]);
    expect((await neighbour.get('/api/me')).body).toEqual(neighbour.profile);
  });

  test('a report is kept without its owner or photo', async () => {
    const { body: report } = await postReportWithPhoto(resident, PHOTO).expect(201);
    await resident.delete('/api/me');
    expect(await server.runSql('SELECT user_id, photo_path, description FROM reports')).toEqual([
      { user_id: null, photo_path: null, description: report.description },
    ]);
    expect(await countRows('report_photos')).toBe(0);
  });

  test('an open booking frees its slot, and a past one keeps its count without its address', async () => {
    const date = await createRecord(staff, 'collection-dates');
    const collected = await createBooking(resident, date);
    await server.runSql(`UPDATE bookings SET status = 'collected'`);
    await createBooking(resident, date);

    await resident.delete('/api/me');

    expect(await server.runSql('SELECT id, user_id FROM bookings')).toEqual([
      { id: collected.id, user_id: null },
    ]);
    expect(await server.runSql('SELECT booked FROM collection_dates')).toEqual([{ booked: 1 }]);
    expect(await findTablesContaining(server, 'Wattle')).toEqual([]);
  });

  test('every session ends', async () => {
    const otherDevice = await server.signInResident(EMAIL);
    await resident.delete('/api/me');
    await otherDevice.get('/api/me').expect(401);
  });
});

describe('Download my data', () => {
  async function downloadFiles() {
    const { body } = await resident.get('/api/me/export').responseType('blob').expect(200);
    return unzipSync(body);
  }

  const downloadJsonText = async () => strFromU8((await downloadFiles())['my-data.json']);

  test('it holds each of the person’s photos, across batches, and nobody else’s', async () => {
    await postReportWithPhoto(staff, PHOTO).expect(201);
    await insertReports(server, 25);
    await server.runSql('UPDATE reports SET user_id = $1 WHERE user_id IS NULL', [resident.profile.id]);
    await server.runSql('INSERT INTO report_photos SELECT id, $1 FROM reports ON CONFLICT DO NOTHING', [
      PHOTO,
    ]);
    const { body: reports } = await resident.get('/api/reports');

    expect(await downloadFiles()).toEqual({
      'my-data.json': expect.any(Uint8Array),
      ...Object.fromEntries(
        reports.map(({ reference }) => [`photos/${reference}.jpg`, new Uint8Array(PHOTO)]),
      ),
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
    await addNote(await createReport(resident), 'Confidential note');
    await followReport(
      resident,
      await createReport(await server.signInResident(), { description: 'Confidential words' }),
    );
    const text = await downloadJsonText();
    expect(JSON.parse(text).followed_reports).toHaveLength(1);
    expect(text).not.toContain('Confidential');
  });
});

describe('retention period', () => {
  const getPreview = async () =>
    (await (await server.signInStaff()).get('/api/staff/retention/preview?months=12')).body;

  async function createRecordsWithDetails() {
    const { body: report } = await postReportWithPhoto(resident, PHOTO, {
      description: 'Personal description',
      landmark: 'Personal',
    });
    await addNote(report, 'Personal note');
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
    expect(await countRows('report_photos')).toBe(0);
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
});

describe('daily cleanup', () => {
  const requestCode = (email) => server.visitor.post('/api/auth/codes').send({ email });
  const uploadPicture = async () =>
    (await staff.post('/api/staff/pictures').attach('file', PHOTO, 'photo.jpg')).body.url;

  test('only expired codes are deleted', async () => {
    await requestCode('old@village.example');
    server.clock.advanceTime(DAY_MS);
    await requestCode('new@village.example');
    await deleteExpiredData(server.context);
    expect(await server.runSql('SELECT email FROM sign_in_codes')).toEqual([
      { email: 'new@village.example' },
    ]);
  });

  test('only expired rate limits are deleted', async () => {
    await server.runSql(`INSERT INTO rate_limits VALUES ('old', 1, 0), ('new', 1, $1)`, [
      Date.now() + DAY_MS,
    ]);
    await deleteExpiredData(server.context);
    expect(await server.runSql('SELECT key FROM rate_limits')).toEqual([{ key: 'new' }]);
  });

  test('a session past its role’s idle limit is deleted with its push token', async () => {
    await staff.patch('/api/me').send({ push_token: 'ios:phone' });
    server.clock.advanceTime(15 * DAY_MS);
    await deleteExpiredData(server.context);
    expect(await server.runSql('SELECT profile_id FROM sessions')).toEqual([
      { profile_id: resident.profile.id },
    ]);
    expect(await findTablesContaining(server, 'ios:phone')).toEqual([]);
  });

  test('a phone that signed in again keeps its push token when its old session is deleted', async () => {
    await staff.patch('/api/me').send({ push_token: 'ios:phone' });
    server.clock.advanceTime(15 * DAY_MS);
    const newSession = await server.signInStaff();
    await newSession.patch('/api/me').send({ push_token: 'ios:phone' });
    await deleteExpiredData(server.context);
    expect((await newSession.get('/api/me')).body.push_token).toBe('ios:phone');
  });

  test('a picture is deleted once it is a day old and no listing uses it', async () => {
    const [businessUrl, eventUrl, unusedUrl] = [
      await uploadPicture(),
      await uploadPicture(),
      await uploadPicture(),
    ];
    await createRecord(staff, 'businesses', { photo_url: businessUrl });
    await createRecord(staff, 'events', { image_url: eventUrl });
    server.clock.advanceTime(2 * DAY_MS);
    const recentUrl = await uploadPicture();

    await deleteExpiredData(server.context);

    await server.visitor.get(unusedUrl).expect(404);
    for (const url of [businessUrl, eventUrl, recentUrl]) await server.visitor.get(url).expect(200);
  });
});
