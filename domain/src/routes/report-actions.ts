import { defineRoutes } from './route';

export const reportActionRoutes = defineRoutes({});
