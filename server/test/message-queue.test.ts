import { beforeEach, expect, test } from 'vitest';
import { enqueueJobs } from '../src/db/queries/job-queue';
import { GatewayError } from '../src/gateways/gateway-error';
import { maintainJobQueue } from '../src/services/messages/queue-maintenance';
import { startMockPushRelay } from './support/mock-push-relay';
import { setUpTestServer } from './support/test-server';

const server = await setUpTestServer();
let resident;

beforeEach(async () => {
  await server.runSql('DELETE FROM graphile_worker._private_jobs');
  resident = await server.signInResident();
});

function queueJob(name, values) {
  return server.context.database.runTransaction(null, (transaction) =>
    enqueueJobs(transaction, name, [{ profileId: resident.profile.id, path: '/', ...values }]),
  );
}

const queueEmail = () => queueJob('send_email', { subject: 'Update', paragraphs: [], linkLabel: 'Open' });

function lockWaitingJobs(lockAge) {
  return server.runSql(
    `UPDATE graphile_worker._private_jobs SET locked_by = 'pool', locked_at = now() - $1::interval, attempts = 1
     WHERE locked_at IS NULL`,
    [lockAge],
  );
}

test.each([
  [false, [{ attempts: 1 }]],
  [true, []],
])('a mail failure with isPermanent %s leaves the jobs %j', async (isPermanent, expectedJobs) => {
  server.context.gateways.mail = { send: () => Promise.reject(new GatewayError('Refused', { isPermanent })) };
  await queueEmail();
  await server.runJobs();
  expect(await server.runSql('SELECT attempts FROM graphile_worker.jobs')).toEqual(expectedJobs);
});

test('a personal push to a dead token drops the token', async () => {
  server.context.gateways.push = (await startMockPushRelay({ phone: 'Unregistered' })).gateway;
  await resident.patch('/api/me').send({ push_token: 'ios:phone' }).expect(200);
  await queueJob('send_push', { title: 'Update', body: '' });
  await server.runJobs();
  expect((await resident.get('/api/me')).body.push_token).toBeNull();
});

test('maintenance caps a retry delay at two minutes', async () => {
  await queueEmail();
  await server.runSql(
    `UPDATE graphile_worker._private_jobs SET attempts = 10, run_at = now() + interval '6 hours'`,
  );
  await maintainJobQueue(server.context);
  expect(
    await server.runSql(`SELECT id FROM graphile_worker.jobs WHERE run_at <= now() + interval '2 minutes'`),
  ).toHaveLength(1);
});

test('maintenance frees an abandoned job of the server that is running it', async () => {
  await queueEmail();
  await lockWaitingJobs('3 minutes');
  await server.runSql(`SELECT graphile_worker.add_job('maintain_job_queue', max_attempts := 1)`);
  await lockWaitingJobs('0 seconds');

  await maintainJobQueue(server.context);
  await server.runJobs();

  expect(server.mail).toHaveLength(1);
});

test('maintenance leaves a running job locked', async () => {
  await queueEmail();
  await lockWaitingJobs('10 seconds');
  await maintainJobQueue(server.context);
  await server.runJobs();
  expect(server.mail).toEqual([]);
});
