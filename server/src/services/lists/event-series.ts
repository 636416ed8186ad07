import { getFieldGroups, selectGroupValues } from '@fingerpost/domain/lists/record-changes';
import type { Profile } from '@fingerpost/domain/records/account';
import type { CalendarDate } from '@fingerpost/domain/records/common';
import type { VillageEvent } from '@fingerpost/domain/records/guide';
import { checkRepeatEnd, getFirstRepeatDate, listRepeatDates } from '@fingerpost/domain/rules/event-series';
import { moveRangeToDate } from '@fingerpost/domain/rules/time-range';
import { formatCount } from '@fingerpost/domain/text';
import { recordActivity } from '../../db/queries/activity';
import { findEventStarts } from '../../db/queries/event-series';
import { findListRecord, insertListRecords } from '../../db/queries/list-records';
import { assertAllowed, createNotFoundError } from '../../errors';
import { getVillageTime, type ServiceContext } from '../context';

/** Adds independent weekly copies. It skips any whose title and start exist, so a retry adds none. */
export function repeatEventWeekly(
  context: ServiceContext,
  actor: Profile,
  id: string,
  until: CalendarDate,
): Promise<VillageEvent[]> {
  const time = getVillageTime(context);
  return context.database.runTransaction(actor, async (transaction) => {
    const event = await findListRecord(transaction, 'events', id, { lock: true });
    if (!event) throw createNotFoundError('event');
    const firstDate = getFirstRepeatDate(event, time);
    assertAllowed(checkRepeatEnd(firstDate, until));

    const existingStarts = await findEventStarts(transaction, event.title);
    const values = selectGroupValues(getFieldGroups('events'), event);
    const copies = listRepeatDates(firstDate, until)
      .map((date) => ({ ...values, ...moveRangeToDate(event, date, time.timeZone) }))
      .filter((copy) => !existingStarts.has(copy.starts_at));
    if (copies.length === 0) return [];

    const summary = `Repeated the event “${event.title}” for ${formatCount(copies.length, 'week')}`;
    await recordActivity(transaction, [{ subject_type: 'events', subject_id: id, summary }]);
    return insertListRecords(transaction, 'events', copies);
  });
}
