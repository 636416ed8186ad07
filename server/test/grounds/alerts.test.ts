import { beforeEach, describe, expect, test } from 'vitest';
import { enqueueMessages } from '../../src/db/queries/queued-messages';
import { startMockPushRelay } from '../support/mock-push-relay';
import { createRecord } from '../support/records';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
let staff, oval, creek;

beforeEach(async () => {
  staff = await server.signInStaff();
  oval = await createRecord(staff, 'grounds', { name: 'Top Oval' });
  creek = await createRecord(staff, 'grounds', { name: 'Creek Field' });
});

async function createSubscriber(name, values = {}) {
  const resident = await server.signInResident(`${name}@village.example`);
  await resident
    .patch('/api/me')
    .send({ ground_alerts: true, push_token: `ios:${name}`, ...values })
    .expect(200);
  return resident;
}

function setStatus(grounds, status, values = {}) {
  return staff
    .post('/api/staff/grounds/status')
    .send({ grounds: grounds.map(({ id }) => ({ id })), status, ...values });
}

async function closeOvalAndDeliver() {
  await setStatus([oval], 'closed').expect(200);
  await server.runJobs();
}

async function connectMockRelay(errors) {
  const relay = await startMockPushRelay(errors);
  server.context.gateways.push = relay.gateway;
  return relay;
}

async function runDelayedJobs() {
  await server.runSql(
    'SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at := now())',
  );
  await server.runJobs();
}

describe('changing status', () => {
  test('closing several grounds sends one push', async () => {
    await createSubscriber('ann');
    await setStatus([oval, creek], 'closed', { note: 'Waterlogged' });
    await server.runJobs();
    expect(server.pushes).toEqual([
      {
        token: 'ios:ann',
        title: '2 grounds are closed',
        body: 'Creek Field and Top Oval are closed. Waterlogged.',
        path: '/grounds',
      },
    ]);
    expect(server.mail).toEqual([]);
  });

  test('saving the same status and note renews the time and sends nothing', async () => {
    await createSubscriber('ann');
    const now = server.clock.advanceTime(60_000);
    const { body } = await setStatus([oval], 'open');
    await server.runJobs();
    expect(body).toMatchObject([{ updated_at: now.toISOString(), updated_by: staff.profile.id }]);
    expect(server.pushes).toEqual([]);
  });

  test.each([
    [{ status: 'partial' }, ['Top Oval is partially open']],
    [{ note: 'Keep off the pitch' }, ['Top Oval is open']],
    [{ name: 'Upper Oval' }, []],
  ])('editing a ground with %j sends %j', async (values, expectedTitles) => {
    await createSubscriber('ann');
    await staff.patch(`/api/staff/grounds/${oval.id}`).send(values).expect(200);
    await server.runJobs();
    expect(server.pushes.map(({ title }) => title)).toEqual(expectedTitles);
  });

  test('without a note, a ground keeps its own only if its status is unchanged', async () => {
    await setStatus([creek], 'closed', { note: 'Reseeding' });
    await setStatus([oval], 'partial', { note: 'Field 1 only' });
    const { body } = await setStatus([creek, oval], 'closed');
    expect(body.map(({ note }) => note)).toEqual(['Reseeding', null]);
  });

  test('one outdated ground refuses the whole change', async () => {
    await setStatus([oval], 'partial');
    await setStatus([], 'closed', { grounds: [oval, creek] }).expect(409);
    expect((await server.visitor.get('/api/grounds')).body.map(({ status }) => status)).toEqual([
      'open',
      'partial',
    ]);
  });
});

describe('who is told', () => {
  test('a subscriber hears only of their chosen grounds', async () => {
    const park = await createRecord(staff, 'grounds', { name: 'Ferry Park' });
    await createSubscriber('ann', { alert_ground_ids: [oval.id] });
    await createSubscriber('bob', { alert_ground_ids: [park.id] });
    await setStatus([oval, creek], 'closed');
    await server.runJobs();
    expect(server.pushes).toMatchObject([{ token: 'ios:ann', title: 'Top Oval is closed' }]);
  });

  test('turning alerts off stops one that is already queued', async () => {
    const resident = await createSubscriber('ann');
    await setStatus([oval], 'closed');
    await resident.patch('/api/me').send({ ground_alerts: false });
    await server.runJobs();
    expect([...server.pushes, ...server.mail]).toEqual([]);
  });

  test('without a push relay everyone is emailed', async () => {
    server.context.gateways.push = null;
    await createSubscriber('ann');
    await closeOvalAndDeliver();
    expect(server.mail).toMatchObject([{ to: 'ann@village.example', subject: 'Top Oval is closed' }]);
  });
});

describe('through the relay', () => {
  test('only the token that failed is retried', async () => {
    const relay = await connectMockRelay({ bob: 'ServiceUnavailable' });
    await Promise.all([createSubscriber('ann'), createSubscriber('bob')]);
    await closeOvalAndDeliver();
    delete relay.errors.bob;
    relay.notifications.length = 0;

    await runDelayedJobs();

    expect(relay.notifications).toMatchObject([{ tokens: ['bob'] }]);
    expect(await server.runSql('SELECT id FROM graphile_worker.jobs')).toEqual([]);
  });

  test('a dead token is dropped and its owner emailed', async () => {
    await connectMockRelay({ ann: 'Unregistered' });
    const resident = await createSubscriber('ann');
    await closeOvalAndDeliver();
    expect((await resident.get('/api/me')).body.push_token).toBeNull();
    expect(server.mail).toMatchObject([{ to: 'ann@village.example' }]);
  });

  test('an outage does not hold up the emails', async () => {
    await (await connectMockRelay()).stop();
    await Promise.all([createSubscriber('ann'), createSubscriber('bob', { push_token: null })]);
    await closeOvalAndDeliver();
    expect(server.mail).toMatchObject([{ to: 'bob@village.example' }]);
  });

  test('a delayed alert gives the status as it is when sent', async () => {
    const workingGateway = server.context.gateways.push;
    await (await connectMockRelay()).stop();
    await createSubscriber('ann');
    await closeOvalAndDeliver();
    await setStatus([oval], 'open');
    server.context.gateways.push = workingGateway;

    await runDelayedJobs();

    expect(new Set(server.pushes.map(({ title }) => title))).toEqual(new Set(['Top Oval is open']));
  });

  test('a large audience is sent in batches of 500', async () => {
    const { notifications } = await connectMockRelay();
    await server.runSql(
      `INSERT INTO profiles (email, push_token, ground_alerts, created_at)
       SELECT n || '@village.example', 'android:' || n, true, now() FROM generate_series(1, 1200) AS n`,
    );
    await closeOvalAndDeliver();
    expect(notifications.map(({ tokens }) => tokens.length).sort()).toEqual([200, 500, 500]);
    expect(new Set(notifications.flatMap(({ tokens }) => tokens)).size).toBe(1200);
  });

  test('a personal message goes ahead of a queued alert', async () => {
    const { profile } = await createSubscriber('ann');
    await setStatus([oval], 'closed');
    await server.context.database.runTransaction(null, (transaction) =>
      enqueueMessages(transaction, 'send_push', [
        { profileId: profile.id, subject: 'Personal', paragraphs: [], path: '/', linkLabel: 'Open' },
      ]),
    );
    await server.runJobs();
    expect(server.pushes.map(({ title }) => title)).toEqual(['Personal', 'Top Oval is closed']);
  });
});

describe('by email', () => {
  let resident, unsubscribePath;

  beforeEach(async () => {
    resident = await createSubscriber('ann', { push_token: null });
    await setStatus([oval], 'closed', { note: '<b>Flooded</b>' });
    await server.runJobs();
    unsubscribePath = /^<https:\/\/guide\.village\.example(.+)>$/.exec(
      server.mail[0].headers['List-Unsubscribe'],
    )[1];
  });

  test('markup in a note stays text', () => {
    expect(server.mail[0].html).toContain('&#60;b&#62;Flooded');
  });

  test('a mail client unsubscribes with one request and no session', async () => {
    await server.visitor.post(unsubscribePath).type('form').send('List-Unsubscribe=One-Click').expect(204);
    expect((await resident.get('/api/me')).body.ground_alerts).toBe(false);
  });

  test('opening the unsubscribe URL only leads to the page with the button', async () => {
    await server.visitor.get(unsubscribePath).expect(200, /url=\/grounds\/unsubscribe\?token=/);
    expect((await resident.get('/api/me')).body.ground_alerts).toBe(true);
  });

  test('a profile id is not an unsubscribe token', async () => {
    await server.visitor.post(`/api/ground-alerts/unsubscribe?token=${resident.profile.id}`).expect(404);
  });
});
