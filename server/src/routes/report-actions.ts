import type { ServiceContext } from '../services/context';
import type { RouteBinding } from './http/binding';

export function bindReportActionRoutes(_context: ServiceContext): RouteBinding[] {
  return [];
}
