import type { ListName } from '../lists/names';
import { defineRoutes, FILE_REPLY, type Route } from './route';

export function getExportRoute(listName: ListName) {
  return {
    method: 'GET',
    path: `/staff/${listName}.csv`,
    access: 'staff',
    reply: FILE_REPLY,
  } as const satisfies Route;
}

export const importRoutes = defineRoutes({});
