import { connectionRoutes } from '@fingerpost/domain/routes/connections';
import { overviewRoutes } from '@fingerpost/domain/routes/overview';
import { parkingRoutes } from '@fingerpost/domain/routes/parking';
import { publicRoutes } from '@fingerpost/domain/routes/public';
import { reportDeskRoutes } from '@fingerpost/domain/routes/report-desk';
import { reportRoutes } from '@fingerpost/domain/routes/reports';
import { staffMemberRoutes } from '@fingerpost/domain/routes/staff-members';
import { ROUTE_TABLE } from '@fingerpost/domain/routes/table';
import { ServiceError } from '@fingerpost/server/errors';
import { bindRoute, type RouteBinding } from '@fingerpost/server/routes/http/binding';
import type { MemoryContext } from './store';

const EMPTY_LIST_ROUTES = [
  connectionRoutes.list,
  parkingRoutes.listPatterns,
  parkingRoutes.listSources,
  publicRoutes.getDirectoryPreview,
  reportDeskRoutes.listPhoneCalls,
  reportDeskRoutes.listPolicies,
  reportRoutes.listNearby,
  staffMemberRoutes.list,
];

function refuseRequest(): never {
  throw new ServiceError(
    'conflict',
    'needs_database',
    'The in-memory server does not have this feature. Use “npm run dev” to try it.',
  );
}

/** Completes `implementedBindings`: each other route gives an empty list or a refusal. */
export function addFallbackRoutes(
  { store }: MemoryContext,
  implementedBindings: RouteBinding[],
): RouteBinding[] {
  const bindings = [
    ...implementedBindings,
    ...EMPTY_LIST_ROUTES.map((route) => ({ route, handle: () => [] })),
    bindRoute(connectionRoutes.getSetup, () => ({ empty_lists: [] })),
    bindRoute(overviewRoutes.listActivity, () => ({ items: [], next: null })),
    bindRoute(overviewRoutes.getWorkload, () => ({
      new_reports: [...store.reports.values()].filter(({ status }) => status === 'submitted').length,
      bookings_to_confirm: [...store.bookings.values()].filter(({ status }) => status === 'requested').length,
      businesses_without_pin: [...store.getList('businesses').values()].filter(({ lat }) => lat === null)
        .length,
      overdue_reports: 0,
      phone_calls: 0,
    })),
  ];
  const unboundRoutes = ROUTE_TABLE.filter(
    ({ method, path }) => !bindings.some(({ route }) => route.method === method && route.path === path),
  );
  return [...bindings, ...unboundRoutes.map((route) => ({ route, handle: refuseRequest }))];
}
