import { createTemporaryDatabase } from '@fingerpost/dev/database/admin';
import { takeSnapshot } from '@fingerpost/dev/database/snapshot';
import { createPushRecorder } from '@fingerpost/dev/stand-ins/push-recorder';
import { runOnce } from 'graphile-worker';
import { afterAll, beforeEach, vi } from 'vitest';
import { startApplication } from '../../src/application';
import { startHttpServer } from '../../src/http-server';
import { buildRunnerOptions } from '../../src/jobs/runner';
import { createLogger } from '../../src/logger';
import { parseSettings } from '../../src/settings';
import { createApiClients } from './api-clients';

/** Wednesday 10 March 2027 at 10 am in the village. */
export const START_TIME = '2027-03-09T23:00:00.000Z';

export const TEST_SETTINGS = {
  PUBLIC_URL: 'https://guide.village.example',
  SMTP_URL: 'smtp://mail.village.example',
  MAIL_FROM: 'guide@village.example',
  VILLAGE_NAME: 'Test Village',
  COUNCIL_NAME: 'Test Council',
  VILLAGE_TIME_ZONE: 'Australia/Sydney',
  VILLAGE_CENTRE: '-33.815,151.17',
  PARKING_SENSOR_KEY: 'sensor-key-for-tests',
};

function createTestClock() {
  let time = new Date(START_TIME);
  return {
    getTime: () => time,
    setTime: (timestamp) => (time = new Date(timestamp)),
    advanceTime: (durationMs) => (time = new Date(time.getTime() + durationMs)),
  };
}

/** Starts the real server on a loopback port, with a fixed clock and recorded mail, pushes and logs. */
export async function startTestServer(databaseUrl, { settings = {}, gateways = {}, webDirectory } = {}) {
  const clock = createTestClock();
  const pushRecorder = createPushRecorder();
  const mail = [];
  const logLines = [];
  const application = await startApplication({
    settings: parseSettings({ ...TEST_SETTINGS, DATABASE_URL: databaseUrl, ...settings }),
    clock,
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    gateways: {
      mail: { send: async (message) => void mail.push(message) },
      push: pushRecorder.gateway,
      catalogue: null,
      parkingFeed: null,
      ...gateways,
    },
    webDirectory,
  });
  const { context } = application;
  const httpServer = await startHttpServer(application.handleRequest, 0, '127.0.0.1');
  const url = `http://127.0.0.1:${httpServer.port}`;

  return {
    url,
    context,
    clock,
    mail,
    pushes: pushRecorder.pushes,
    logLines,
    ...createApiClients(url, context),
    runSql: (sql, parameters) => context.database.manager.query(sql, parameters),
    /** Runs the queued jobs that are due. */
    async runJobs() {
      const pgPool = context.database.queuePool;
      await runOnce(buildRunnerOptions(context));
      // `runOnce` does not await the query that completes or fails its last job.
      await vi.waitUntil(() => pgPool.waitingCount === 0 && pgPool.idleCount === pgPool.totalCount, {
        interval: 2,
        timeout: 30_000,
      });
    },
    async stop() {
      await httpServer.stop();
      await application.stop();
    },
  };
}

/** Gives a test file its own server and database. Data, clock and `context.gateways` reset before each test. */
export async function setUpTestServer(options) {
  const database = await createTemporaryDatabase();
  const server = await startTestServer(database.url, options);
  const restoreSnapshot = await takeSnapshot(server.context.database);
  const initialGateways = { ...server.context.gateways };

  beforeEach(async ({ onTestFailed }) => {
    await restoreSnapshot();
    server.clock.setTime(START_TIME);
    Object.assign(server.context.gateways, initialGateways);
    for (const records of [server.mail, server.pushes, server.logLines]) records.length = 0;
    onTestFailed(() => console.error(...server.logLines.filter((line) => line.includes('Request failed'))));
  });
  afterAll(async () => {
    await server.stop();
    await database.drop();
  });
  return server;
}
