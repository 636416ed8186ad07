import type { RequestListener } from 'node:http';
import { API_PREFIX } from '@fingerpost/domain/routes/route';
import express from 'express';
import { openDatabase } from './db/database';
import { startJobs } from './jobs/supervisor';
import { createBindings } from './routes/bindings';
import { createErrorHandler } from './routes/http/error-handler';
import { addPublicListShortcut } from './routes/http/public-list-shortcut';
import { createRequestLogger } from './routes/http/request-logger';
import { buildRouter } from './routes/http/router';
import { createSecurityHeaders } from './routes/http/security-headers';
import { createManifestRouter } from './routes/web/app-manifests';
import { createWebRouter } from './routes/web/web-router';
import { authenticateSession } from './services/account/sessions';
import type { ServiceContext } from './services/context';
import { startPublicCache } from './services/public-cache';

export interface ApplicationOptions extends Omit<ServiceContext, 'database'> {
  /** The directory of the exported web app. Without it only the API is served. */
  webDirectory?: string;
}

export interface Application {
  context: ServiceContext;
  handleRequest: RequestListener;
  startJobs(): Promise<void>;
  stop(): Promise<void>;
}

/** Migrates the database and assembles the server from the dependencies that its entry point provides. */
export async function startApplication({
  webDirectory,
  ...dependencies
}: ApplicationOptions): Promise<Application> {
  const { settings, clock, logger } = dependencies;
  const database = await openDatabase(settings.DATABASE_URL, clock, logger);
  const context = { ...dependencies, database };
  const publicCache = await startPublicCache(context);

  const app = express();
  app.set('trust proxy', settings.TRUST_PROXY);
  app.use(createRequestLogger(logger), createSecurityHeaders(settings));
  app.use(
    API_PREFIX,
    buildRouter(createBindings(context, publicCache), {
      authenticateSession: (token) => authenticateSession(context, token),
      sensorKey: settings.PARKING_SENSOR_KEY,
    }),
  );
  app.use(createManifestRouter(settings));
  if (webDirectory) app.use(createWebRouter(settings, publicCache, webDirectory));
  app.use(createErrorHandler(logger));

  let stopJobs: (() => Promise<void>) | undefined;
  return {
    context,
    handleRequest: addPublicListShortcut(app, publicCache),
    async startJobs() {
      stopJobs = await startJobs(context);
    },
    async stop() {
      await stopJobs?.();
      await publicCache.stop();
      await database.close();
    },
  };
}
