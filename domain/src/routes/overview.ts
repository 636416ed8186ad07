import { defineRoutes } from './route';

export const overviewRoutes = defineRoutes({});
