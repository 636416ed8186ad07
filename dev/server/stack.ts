import { startApplication } from '@fingerpost/server/application';
import { type Clock, systemClock } from '@fingerpost/server/clock';
import { createGateways } from '@fingerpost/server/gateways/gateways';
import { startHttpServer } from '@fingerpost/server/http-server';
import { createLogger } from '@fingerpost/server/logger';
import { parseSettings } from '@fingerpost/server/settings';
import express from 'express';
import { SAMPLE_VILLAGE_SETTINGS } from './sample/village';
import { startMailCatcher } from './stand-ins/mail-catcher';
import { createTileRouter } from './stand-ins/map-tiles';
import { createPushRecorder } from './stand-ins/push-recorder';

interface StackOptions {
  databaseUrl: string;
  port?: number;
  clock?: Clock;
  webDirectory?: string;
}

/** Starts the real server with stand-ins for its external systems. */
export async function startDevStack({
  databaseUrl,
  port = 0,
  clock = systemClock,
  webDirectory,
}: StackOptions) {
  const mailCatcher = await startMailCatcher();
  const pushRecorder = createPushRecorder();
  const router = express();
  const httpServer = await startHttpServer(router, port, '127.0.0.1');
  const url = `http://localhost:${httpServer.port}`;

  const settings = parseSettings({
    ...SAMPLE_VILLAGE_SETTINGS,
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: url,
    SMTP_URL: mailCatcher.url,
    MAP_TILE_URL: `${url}/dev/tiles/{z}/{x}/{y}.svg`,
  });
  const application = await startApplication({
    settings,
    clock,
    logger: createLogger('error'),
    gateways: { ...createGateways(settings), push: pushRecorder.gateway },
    webDirectory,
  });
  await application.startJobs();

  router.use('/dev/tiles', createTileRouter());
  router.post('/dev/api/pushes/take', (request, response) => {
    response.json(pushRecorder.takePushes(String(request.query.token)));
  });
  router.use((request, response) => application.handleRequest(request, response));

  return {
    url,
    context: application.context,
    mail: mailCatcher.messages,
    pushes: pushRecorder.pushes,
    async stop() {
      await httpServer.stop();
      await application.stop();
      await mailCatcher.stop();
    },
  };
}
