import { defineRoutes } from './route';

export const groundRoutes = defineRoutes({});
