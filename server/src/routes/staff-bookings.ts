import type { ServiceContext } from '../services/context';
import type { RouteBinding } from './http/binding';

export function bindStaffBookingRoutes(_context: ServiceContext): RouteBinding[] {
  return [];
}
