import { defineRoutes } from './route';

export const connectionRoutes = defineRoutes({});
