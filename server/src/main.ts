import { fileURLToPath } from 'node:url';
import { startApplication } from './application';
import { systemClock } from './clock';
import { loadSettingsOrExit } from './environment';
import { createGateways } from './gateways/gateways';
import { startHttpServer } from './http-server';
import { createLogger } from './logger';

const settings = loadSettingsOrExit();
const logger = createLogger(settings.LOG_LEVEL);

// Node's default handler prints every property of an error, query parameters included.
process.on('uncaughtException', (error) => {
  logger.fatal({ err: error }, 'Uncaught exception');
  process.exit(1);
});

const application = await startApplication({
  settings,
  logger,
  clock: systemClock,
  gateways: createGateways(settings),
  webDirectory: fileURLToPath(new URL('../../app/dist', import.meta.url)),
});
await application.startJobs();
const httpServer = await startHttpServer(application.handleRequest, settings.PORT, settings.HOST);
logger.info({ host: settings.HOST, port: httpServer.port }, 'Listening');

const signal = await new Promise((resolve) => process.once('SIGTERM', resolve).once('SIGINT', resolve));
logger.info({ signal }, 'Shutting down');
await httpServer.stop();
await application.stop();
