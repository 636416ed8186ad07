import { defineRoutes } from './route';

export const staffBookingRoutes = defineRoutes({});
