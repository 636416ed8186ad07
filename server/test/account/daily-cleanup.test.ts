import { DAY_MS } from '@fingerpost/domain/time/calendar';
import { beforeEach, expect, test } from 'vitest';
import { deleteExpiredData } from '../../src/services/account/cleanup';
import { findTablesContaining } from '../support/database-search';
import { PHOTO } from '../support/photo';
import { createRecord } from '../support/records';
import { setUpTestServer } from '../support/test-server';

const EMAIL = 'ann+guide@village.example';

const server = await setUpTestServer();
let staff, resident;

beforeEach(async () => {
  [staff, resident] = [await server.signInStaff(), await server.signInResident(EMAIL)];
});

const requestCode = (email) => server.visitor.post('/api/auth/codes').send({ email });
const uploadPicture = async () =>
  (await staff.post('/api/staff/pictures').attach('file', PHOTO, 'photo.jpg')).body.url;

test('only expired codes are deleted', async () => {
  await requestCode('old@village.example');
  server.clock.advanceTime(DAY_MS);
  await requestCode('new@village.example');
  await deleteExpiredData(server.context);
  expect(await server.runSql('SELECT email FROM sign_in_codes')).toEqual([{ email: 'new@village.example' }]);
});

test('only expired rate limits are deleted', async () => {
  await server.runSql(`INSERT INTO rate_limits VALUES ('old', 1, 0), ('new', 1, $1)`, [Date.now() + DAY_MS]);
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
