import type { PublicListName, PublicRecords } from '../lists/names';
import type { Village } from '../records/village';
import { defineRoutes, describeJsonReply, type Route } from './route';

export const publicRoutes = defineRoutes({
  getHealth: {
    method: 'GET',
    path: '/health',
    access: 'public',
    reply: describeJsonReply<{ status: 'ok' }>(),
  },
  getDirectoryPreview: {
    method: 'GET',
    path: '/directory-preview',
    access: 'public',
    reply: describeJsonReply<PublicRecords['businesses'][]>(),
  },
  getVillage: { method: 'GET', path: '/village', access: 'public', reply: describeJsonReply<Village>() },
});

export function getPublicListRoute<Name extends PublicListName>(listName: Name) {
  return {
    method: 'GET',
    path: `/${listName}` as `/${PublicListName}`,
    access: 'public',
    reply: describeJsonReply<PublicRecords[Name][]>(),
  } as const satisfies Route;
}

/** The lists at the top of Home. They stay small however large the village is. */
export const HOME_SUMMARY_LIST_NAMES = ['car-parks', 'grounds', 'notices'] as const;
