import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { createBooking } from '../support/bookings';
import { countRows, findTablesContaining } from '../support/database-search';
import { addNote } from '../support/desk';
import { PHOTO } from '../support/photo';
import { createRecord } from '../support/records';
import { changeReportStatus, createReport, postReportWithPhoto } from '../support/reports';
import { setUpTestServer } from '../support/test-server';

const EMAIL = 'ann+guide@village.example';

const server = await setUpTestServer();
let staff, resident;

beforeEach(async () => {
  [staff, resident] = [await server.signInStaff(), await server.signInResident(EMAIL)];
});

test('the address is in no table afterwards, in any letter case', async () => {
  await createReport(await server.signInResident(), { description: `My neighbour is ${EMAIL}, ask her` });
  const report = await createReport(resident, {
    description: `Write to ${EMAIL.toUpperCase()}.`,
    landmark: `(${EMAIL})`,
  });
  await changeReportStatus(staff, report, 'acknowledged', `We wrote to Ann+Guide@Village.Example`);
  await addNote(staff, report, `mailto:${EMAIL}`).expect(201);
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
  expect([server.mail, await countRows(server, 'queued_messages')]).toEqual([[], 0]);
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
  expect(await countRows(server, 'report_photos')).toBe(0);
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
