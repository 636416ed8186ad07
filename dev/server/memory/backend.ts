import { API_PREFIX } from '@fingerpost/domain/routes/route';
import type { ApplicationOptions } from '@fingerpost/server/application';
import { createErrorHandler } from '@fingerpost/server/routes/http/error-handler';
import { buildRouter } from '@fingerpost/server/routes/http/router';
import { createManifestRouter } from '@fingerpost/server/routes/web/app-manifests';
import express, { type Express } from 'express';
import type { Backend } from '../stack';
import { bindAccountRoutes } from './account-routes';
import { bindBookingRoutes, bindStaffBookingRoutes } from './booking-routes';
import { addFallbackRoutes } from './fallback-routes';
import { bindGuideRoutes } from './guide-routes';
import { bindReportRoutes, bindStaffReportRoutes } from './report-routes';
import { seedStore } from './seed';
import { bindStaffListRoutes } from './staff-list-routes';
import { createStore } from './store';

const ROUTE_BINDERS = [
  bindAccountRoutes,
  bindBookingRoutes,
  bindGuideRoutes,
  bindReportRoutes,
  bindStaffBookingRoutes,
  bindStaffListRoutes,
  bindStaffReportRoutes,
];

async function createSeededApp(options: ApplicationOptions): Promise<Express> {
  const store = createStore();
  const context = { ...options, store };
  await seedStore(context);
  const bindings = addFallbackRoutes(
    context,
    ROUTE_BINDERS.flatMap((bindRoutes) => bindRoutes(context)),
  );
  const apiRouter = buildRouter(bindings, {
    authenticateSession: async (token) =>
      store.profiles.get(store.profileIdsByToken.get(token) ?? '') ?? null,
    sensorKey: options.settings.PARKING_SENSOR_KEY,
  });
  return express()
    .use(API_PREFIX, apiRouter)
    .use(createManifestRouter(options.settings), createErrorHandler(options.logger));
}

/** The same routes and rules as the real server, over Maps. Nothing survives a restart. */
export async function startMemoryBackend(options: ApplicationOptions): Promise<Backend> {
  let app = await createSeededApp(options);
  return {
    handleRequest: (request, response) => app(request, response),
    async resetVillage() {
      app = await createSeededApp(options);
    },
    stop: async () => {},
  };
}
