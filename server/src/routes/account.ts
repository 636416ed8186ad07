import type { ServiceContext } from '../services/context';
import type { RouteBinding } from './http/binding';

export function bindAccountRoutes(_context: ServiceContext): RouteBinding[] {
  return [];
}
