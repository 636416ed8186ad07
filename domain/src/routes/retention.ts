import { defineRoutes } from './route';

export const retentionRoutes = defineRoutes({});
