import type { ServiceContext } from '../services/context';
import type { PublicCache } from '../services/public-cache';
import type { RouteBinding } from './http/binding';

export function bindEventRoutes(_context: ServiceContext, _publicCache: PublicCache): RouteBinding[] {
  return [];
}
