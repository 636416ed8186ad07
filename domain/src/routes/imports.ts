import { defineRoutes } from './route';

export const importRoutes = defineRoutes({});
