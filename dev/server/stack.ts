import type { RequestListener } from 'node:http';
import { API_PREFIX } from '@fingerpost/domain/routes/route';
import type { ApplicationOptions } from '@fingerpost/server/application';
import { systemClock } from '@fingerpost/server/clock';
import { createGateways } from '@fingerpost/server/gateways/gateways';
import { startHttpServer } from '@fingerpost/server/http-server';
import { createLogger } from '@fingerpost/server/logger';
import { parseSettings } from '@fingerpost/server/settings';
import express, { type RequestHandler } from 'express';
import { createConsoleRouter } from './console/router';
import { createFaultInjector, NO_FAULTS } from './faults';
import { SAMPLE_VILLAGE_SETTINGS } from './sample/village';
import { createCatalogueRouter } from './stand-ins/catalogue';
import { type CaughtMail, startMailCatcher } from './stand-ins/mail-catcher';
import { createTileRouter } from './stand-ins/map-tiles';
import { createPushRecorder } from './stand-ins/push-recorder';

/** The real server on PostgreSQL, or the in-memory one. */
export interface Backend {
  handleRequest: RequestListener;
  resetVillage(): Promise<void>;
  stop(): Promise<void>;
}

interface StackOptions {
  databaseUrl: string;
  port?: number;
  /** Listens on every interface and uses this address in links. Without it, only on loopback. */
  lanAddress?: string;
  /** An exported web app to serve. */
  webDirectory?: string;
  /** Serves the web app instead of `webDirectory`. */
  webProxy?: RequestHandler;
  onMail?(mail: CaughtMail): void;
}

/** Starts a backend on one origin with the dev console and a stand-in for each external system. */
export async function startDevStack<StartedBackend extends Backend>(
  startBackend: (options: ApplicationOptions) => Promise<StartedBackend>,
  { databaseUrl, port = 0, lanAddress, webDirectory, webProxy, onMail }: StackOptions,
) {
  const mailCatcher = await startMailCatcher(onMail);
  const pushRecorder = createPushRecorder();
  const state = { faults: { ...NO_FAULTS }, mail: mailCatcher.messages, pushes: pushRecorder.pushes };
  // The settings need the port, so the server listens first and holds requests until it is ready.
  let markReady = () => {};
  const ready = new Promise<void>((resolve) => (markReady = resolve));
  const app = express().use((_request, _response, next) => ready.then(next));
  const httpServer = await startHttpServer(app, port, lanAddress ? '0.0.0.0' : '127.0.0.1');
  const loopbackUrl = `http://127.0.0.1:${httpServer.port}`;
  const url = `http://${lanAddress ?? 'localhost'}:${httpServer.port}`;

  const settings = parseSettings({
    ...SAMPLE_VILLAGE_SETTINGS,
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: loopbackUrl,
    SMTP_URL: mailCatcher.url,
    MAP_TILE_URL: `${url}/dev/tiles/{z}/{x}/{y}.svg`,
    CATALOGUE_SRU_URL: `${loopbackUrl}/dev/catalogue/sru`,
    CATALOGUE_ITEM_URL: `${url}/dev/catalogue/items/{id}`,
  });
  const backend = await startBackend({
    // Set after validation, which rejects plain http on a LAN address.
    settings: { ...settings, PUBLIC_URL: url },
    clock: systemClock,
    logger: createLogger('error'),
    gateways: { ...createGateways(settings), push: pushRecorder.gateway },
    webDirectory,
  });

  app.use('/dev', createConsoleRouter(state, backend.resetVillage));
  app.use('/dev/tiles', createTileRouter());
  app.use('/dev/catalogue', createCatalogueRouter(state.faults));
  app.post('/dev/api/pushes/take', (request, response) => {
    response.json(pushRecorder.takePushes(String(request.query.token)));
  });
  app.use(API_PREFIX, createFaultInjector(state.faults));
  if (webProxy) app.use(webProxy);
  app.use(backend.handleRequest);
  markReady();

  return {
    ...backend,
    ...state,
    url,
    async stop() {
      await httpServer.stop();
      await backend.stop();
      await mailCatcher.stop();
    },
  };
}
