import { beforeEach, expect, test } from 'vitest';
import { enqueueMessages } from '../../src/db/queries/queued-messages';
import { GatewayError } from '../../src/gateways/gateway-error';
import { maintainJobQueue } from '../../src/services/messages/queue-maintenance';
import { startMockPushRelay } from '../support/mock-push-relay';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
let resident;

beforeEach(async () => {
  await server.runSql('DELETE FROM graphile_worker._private_jobs');
  resident = await server.signInResident();
});

function queueMessage(jobName) {
  const content = { subject: 'Update', paragraphs: [], path: '/', linkLabel: 'Open' };
  return server.context.database.runTransaction(null, (transaction) =>
    enqueueMessages(transaction, jobName, [{ ...content, profileId: resident.profile.id }]),
  );
}

const queueEmail = () => queueMessage('send_email');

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
  await queueMessage('send_push');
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

test('maintenance deletes the text of a sent message and keeps that of a waiting one', async () => {
  await queueEmail();
  await server.runJobs();
  await queueEmail();

  await maintainJobQueue(server.context);

  expect(await server.runSql('SELECT id FROM queued_messages')).toHaveLength(1);
  await server.runJobs();
  expect(server.mail).toHaveLength(2);
});
