import * as v from 'valibot';
import type { LibraryItem } from '../records/library';
import { createRequiredTextSchema } from '../schemas/text';
import { defineRoutes, describeJsonReply } from './route';

export const CATALOGUE_UNAVAILABLE_MESSAGE = 'Catalogue unavailable, try later';
export const EMPTY_QUERY_MESSAGE = 'Enter a title, author or subject.';
export const MAX_LIBRARY_RESULTS = 50;

export const libraryRoutes = defineRoutes({
  search: {
    method: 'GET',
    path: '/library/search',
    access: 'public',
    query: v.object({ q: createRequiredTextSchema(200, EMPTY_QUERY_MESSAGE) }),
    reply: describeJsonReply<LibraryItem[]>(),
  },
});
