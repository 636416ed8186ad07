import { fileURLToPath } from 'node:url';
import { createTemporaryDatabase } from '@fingerpost/dev/database/admin';
import { SAMPLE_VILLAGE_SETTINGS } from '@fingerpost/dev/sample/village';
import { systemClock } from '@fingerpost/server/clock';
import { openDatabase } from '@fingerpost/server/db/database';
import { createLogger } from '@fingerpost/server/logger';
import { parseSettings } from '@fingerpost/server/settings';
import { createApiClients } from '../../server/test/support/api-clients';
import { startExternalSystems } from './external-systems';
import { findFreePort, startServerProcess } from './server-process';

const SERVER_BUNDLE_PATH = fileURLToPath(new URL('../../server/dist/main.js', import.meta.url));

/** Prepares an empty database and the settings for the output of `npm run build`. `startServer` runs it. */
export async function createProductionInstall() {
  const temporaryDatabase = await createTemporaryDatabase();
  const externalSystems = await startExternalSystems();
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const environment = {
    ...SAMPLE_VILLAGE_SETTINGS,
    ...externalSystems.settings,
    DATABASE_URL: temporaryDatabase.url,
    PUBLIC_URL: url,
    PORT: String(port),
  };
  const logger = createLogger('error');
  const database = await openDatabase(temporaryDatabase.url, systemClock, logger);
  const context = { settings: parseSettings(environment), clock: systemClock, logger, database };
  const processes = [];

  return {
    ...externalSystems,
    ...createApiClients(url, context),
    url,
    context,
    environment,
    runSql: (sql, parameters) => database.manager.query(sql, parameters),
    async startServer(overrides, options) {
      const serverProcess = await startServerProcess(
        [SERVER_BUNDLE_PATH],
        { ...environment, ...overrides },
        options,
      );
      processes.push(serverProcess);
      return serverProcess;
    },
    async stop() {
      await Promise.all(processes.map((serverProcess) => serverProcess.stop()));
      await Promise.all([database.close(), externalSystems.stop()]);
      await temporaryDatabase.drop();
    },
  };
}
