import { defineRoutes } from './route';

export const staffMemberRoutes = defineRoutes({});
