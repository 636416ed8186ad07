import { randomUUID } from 'node:crypto';
import { PUBLIC_LIST_NAMES } from '@fingerpost/domain/lists/names';
import supertest from 'supertest';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { buildBooking, createBooking, getBookedCount } from '../../server/test/support/bookings';
import { createRecord } from '../../server/test/support/records';
import {
  changeReportStatus,
  createReport,
  postReportWithPhoto,
  readHistory,
} from '../../server/test/support/reports';
import { createTemporaryDatabase } from '../server/database/admin';
import { startSeededDatabaseBackend } from '../server/database/backend';
import { NO_FAULTS } from '../server/faults';
import { startMemoryBackend } from '../server/memory/backend';
import { renderSamplePhoto } from '../server/sample/reports';
import { TEST_LOGINS } from '../server/sample/village';
import { startDevStack } from '../server/stack';

const database = await createTemporaryDatabase();
afterAll(database.drop);

describe.each([
  ['the real server', startSeededDatabaseBackend],
  ['the in-memory server', startMemoryBackend],
])('%s', async (_name, startBackend) => {
  const stack = await startDevStack(startBackend, { databaseUrl: database.url });
  const visitor = supertest.agent(stack.url);
  const staff = await signIn(TEST_LOGINS.staff);
  let nextYear = 2090;
  afterEach(() => void Object.assign(stack.faults, NO_FAULTS));
  afterAll(stack.stop);

  async function signIn(email = `${randomUUID()}@village.example`) {
    await visitor.post('/api/auth/codes').send({ email }).expect(204);
    const [code] = /\d{6}/.exec(
      stack.mail.findLast(({ to, subject }) => to === email && subject.includes('sign-in')).subject,
    );
    const { body } = await visitor.post('/api/auth/sessions').send({ email, code }).expect(201);
    return supertest.agent(stack.url).set('Authorization', `Bearer ${body.token}`);
  }

  function createDate(slots = 5) {
    return createRecord(staff, 'collection-dates', { date: `${(nextYear += 1)}-06-01`, slots });
  }

  function expectPushes(token) {
    return expect.poll(() => stack.pushes.filter((push) => push.token === token), { timeout: 20_000 });
  }

  test.each(PUBLIC_LIST_NAMES)('lists the sample %s', async (listName) => {
    expect((await visitor.get(`/api/${listName}`).expect(200)).body.length).toBeGreaterThan(0);
  });

  test('hides a business that staff deactivate', async () => {
    const { id } = await createRecord(staff, 'businesses');

    await staff.patch(`/api/staff/businesses/${id}`).send({ active: false }).expect(200);

    expect((await visitor.get('/api/businesses')).text).not.toContain(id);
  });

  test('refuses an edit of an outdated version', async () => {
    const { id, version } = await createRecord(staff, 'services');
    await staff.patch(`/api/staff/services/${id}`).send({ name: 'First', version }).expect(200);

    expect((await staff.patch(`/api/staff/services/${id}`).send({ name: 'Second', version })).status).toBe(
      409,
    );
  });

  test('searches the catalogue', async () => {
    expect((await visitor.get('/api/library/search?q=sourdough')).body).toMatchObject([
      { title: 'Sourdough at home', available: false },
    ]);
  });

  test('refuses a staff route to a resident', async () => {
    expect((await (await signIn()).get('/api/staff/reports')).status).toBe(403);
  });

  test('ends a session at sign-out', async () => {
    const resident = await signIn();

    await resident.delete('/api/auth/sessions/current').expect(204);

    expect((await resident.get('/api/me')).status).toBe(401);
  });

  test('stores a retried report once', async () => {
    const resident = await signIn();
    const id = randomUUID();

    await Promise.all([createReport(resident, { id }), createReport(resident, { id })]);

    expect((await resident.get('/api/reports')).body).toMatchObject([{ id, status: 'submitted' }]);
  });

  test('shows a photo only to its reporter', async () => {
    const resident = await signIn();
    const { photo_path } = (await postReportWithPhoto(resident, await renderSamplePhoto())).body;

    expect((await resident.get(photo_path)).type).toBe('image/jpeg');
    expect((await (await signIn()).get(photo_path)).status).toBe(404);
  });

  test('records and pushes a status change', async () => {
    const resident = await signIn();
    await resident.patch('/api/me').send({ push_token: 'ios:reporter' });
    const report = await createReport(resident);

    await changeReportStatus(staff, report, 'in_progress', 'Crew booked.');

    expect(await readHistory(resident, report)).toEqual(['submitted', 'in_progress: Crew booked.']);
    await expectPushes('ios:reporter').toMatchObject([
      { body: 'Crew booked.', path: `/reports/${report.id}` },
    ]);
  });

  test('pushes a ground’s closure to a subscriber', async () => {
    await (await signIn()).patch('/api/me').send({ push_token: 'ios:subscriber', ground_alerts: true });
    const { id } = await createRecord(staff, 'grounds', { name: 'Top Oval' });

    await staff.patch(`/api/staff/grounds/${id}`).send({ status: 'closed' }).expect(200);

    await expectPushes('ios:subscriber').toMatchObject([{ title: 'Top Oval is closed' }]);
  });

  test('refuses a booking for a full date', async () => {
    const date = await createDate(1);
    await createBooking(await signIn(), date);

    expect(
      (await (await signIn()).post('/api/bookings').send(buildBooking(date)).expect(409)).body.code,
    ).toBe('date_full');
  });

  test('refuses a third open booking', async () => {
    const [resident, date] = [await signIn(), await createDate()];
    await Promise.all([createBooking(resident, date), createBooking(resident, date)]);

    expect((await resident.post('/api/bookings').send(buildBooking(date)).expect(409)).body.code).toBe(
      'booking_limit',
    );
  });

  test('frees the slot of a cancelled booking', async () => {
    const [resident, date] = [await signIn(), await createDate()];
    const { id } = await createBooking(resident, date);

    await resident.post(`/api/bookings/${id}/cancel`).expect(200);

    expect(await getBookedCount(staff, date)).toBe(0);
  });

  test('moves the slot of a confirmed booking that is rescheduled', async () => {
    const [source, target] = [await createDate(), await createDate()];
    const { id } = await createBooking(await signIn(), source);
    await staff.post(`/api/staff/bookings/${id}/confirm`).expect(200);

    await staff
      .post(`/api/staff/bookings/${id}/reschedule`)
      .send({ collection_date_id: target.id })
      .expect(200);

    expect([await getBookedCount(staff, source), await getBookedCount(staff, target)]).toEqual([0, 1]);
  });

  test('keeps a deleted account’s report without its owner', async () => {
    const resident = await signIn();
    const { id } = await createReport(resident);

    await resident.delete('/api/me').expect(204);

    expect((await staff.get(`/api/staff/reports/${id}`)).body).toMatchObject({ id, user_id: null });
  });

  test('refuses signed-in calls while the console’s refusal switch is on', async () => {
    await visitor.post('/dev/faults').type('form').send({ refusalStatus: 403 });

    expect((await staff.get('/api/me')).status).toBe(403);
  });

  test('drops connections while the console’s failure switch is on', async () => {
    await visitor.post('/dev/faults').type('form').send({ isFailing: 'on' });

    await expect(visitor.get('/api/health')).rejects.toThrow('socket hang up');
  });

  test('discards changes when the console resets the village', async () => {
    await createRecord(staff, 'grounds');

    await visitor.post('/dev/reset').expect(302);

    expect((await visitor.get('/api/grounds')).body).toHaveLength(8);
  });
});
