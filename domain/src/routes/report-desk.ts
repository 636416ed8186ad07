import { defineRoutes } from './route';

export const reportDeskRoutes = defineRoutes({});
