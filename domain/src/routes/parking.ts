import { defineRoutes } from './route';

export const parkingRoutes = defineRoutes({});
