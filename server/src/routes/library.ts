import type { ServiceContext } from '../services/context';
import type { RouteBinding } from './http/binding';

export function bindLibraryRoutes(_context: ServiceContext): RouteBinding[] {
  return [];
}
