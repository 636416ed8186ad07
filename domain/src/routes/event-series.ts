import { defineRoutes } from './route';

export const eventSeriesRoutes = defineRoutes({});
