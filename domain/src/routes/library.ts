import { defineRoutes } from './route';

export const libraryRoutes = defineRoutes({});
