import { LIST_NAMES } from '@fingerpost/domain/lists/names';
import { groundRoutes } from '@fingerpost/domain/routes/grounds';
import { staffBookingRoutes } from '@fingerpost/domain/routes/staff-bookings';
import { getStaffListRoutes } from '@fingerpost/domain/routes/staff-lists';
import { DATE_IN_USE_REFUSAL } from '@fingerpost/domain/rules/collection-date-edits';
import {
  buildGroundAlert,
  GROUNDS_PATH,
  groupSubscribers,
  isAlertDue,
} from '@fingerpost/domain/rules/ground-alerts';
import { applyConditionChange } from '@fingerpost/domain/rules/ground-condition';
import { listWeeklyDates } from '@fingerpost/domain/time/weeks';
import { assertAllowed, assertCurrentVersion } from '@fingerpost/server/errors';
import { bindRoute, type RouteBinding } from '@fingerpost/server/routes/http/binding';
import { getVillageTime } from '@fingerpost/server/services/context';
import { listRecords } from './list-order';
import { saveRecord } from './list-records';
import { sendEmail } from './messages';
import { type MemoryContext, requireEntry } from './store';

/** Applies an edit, then alerts the subscribers of any ground that it changed. */
async function editWithGroundAlerts<Result>(
  context: MemoryContext,
  applyEdit: () => Result,
): Promise<Result> {
  const { store, gateways } = context;
  const grounds = store.getList('grounds');
  const previousGrounds = [...grounds.values()];
  const result = applyEdit();
  const changedIds = previousGrounds
    .filter((ground) => isAlertDue(ground, requireEntry(grounds, ground.id, 'ground')))
    .map(({ id }) => id);

  const subscribers = [...store.profiles.values()].filter((profile) => profile.ground_alerts);
  for (const { groundIds, profileIds } of groupSubscribers(subscribers, changedIds)) {
    const { title, lines } = buildGroundAlert(
      groundIds.flatMap((id) => grounds.get(id) ?? []),
      getVillageTime(context),
    );
    for (const { email, push_token } of subscribers.filter(({ id }) => profileIds.includes(id))) {
      if (push_token) await gateways.push?.send(push_token, title, lines.join('\n'), GROUNDS_PATH);
      else
        await sendEmail(context, email, {
          subject: title,
          paragraphs: lines,
          path: GROUNDS_PATH,
          linkLabel: 'See all grounds',
        });
    }
  }
  return result;
}

export function bindStaffListRoutes(context: MemoryContext): RouteBinding[] {
  const { store } = context;
  const recordBindings = LIST_NAMES.flatMap((listName) => {
    const routes = getStaffListRoutes(listName);
    const requireRecord = (id: string) => requireEntry(store.getList(listName), id, 'record');
    return [
      bindRoute(routes.list, () => listRecords(store, listName)),
      bindRoute(routes.get, ({ id }) => requireRecord(id)),
      bindRoute(routes.create, ({ body }) => saveRecord(context, listName, body)),
      bindRoute(routes.update, ({ id, body }) => {
        assertCurrentVersion(requireRecord(id), body.version);
        return editWithGroundAlerts(context, () => saveRecord(context, listName, body, requireRecord(id)));
      }),
      bindRoute(routes.delete, ({ id }) => {
        const hasBookings = [...store.bookings.values()].some((booking) => booking.collection_date_id === id);
        assertAllowed(hasBookings ? DATE_IN_USE_REFUSAL : null);
        store.getList(listName).delete(requireRecord(id).id);
      }),
    ];
  });

  return [
    ...recordBindings,
    bindRoute(groundRoutes.setStatus, ({ body: { grounds, ...condition } }) =>
      editWithGroundAlerts(context, () =>
        grounds
          .map(({ id }) => requireEntry(store.getList('grounds'), id, 'ground'))
          .map((ground) => saveRecord(context, 'grounds', applyConditionChange(ground, condition), ground)),
      ),
    ),
    bindRoute(staffBookingRoutes.addWeeklyRun, ({ body: { date: firstDate, week_count, slots } }) => {
      const existingDates = listRecords(store, 'collection-dates').map(({ date }) => date);
      return listWeeklyDates(firstDate, week_count)
        .filter((date) => !existingDates.includes(date))
        .map((date) => saveRecord(context, 'collection-dates', { date, slots }));
    }),
  ];
}
