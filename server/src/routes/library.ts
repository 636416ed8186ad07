import { libraryRoutes } from '@fingerpost/domain/routes/library';
import type { ServiceContext } from '../services/context';
import { createLibrarySearch } from '../services/library';
import { bindRoute, type RouteBinding } from './http/binding';

export function bindLibraryRoutes(context: ServiceContext): RouteBinding[] {
  const searchLibrary = createLibrarySearch(context);
  return [
    bindRoute(libraryRoutes.search, ({ query, networkAddress }) => searchLibrary(query.q, networkAddress)),
  ];
}
