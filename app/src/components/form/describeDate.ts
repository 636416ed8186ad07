import type { CalendarDate } from '@fingerpost/domain/records/common';
import { calendarDateSchema } from '@fingerpost/domain/schemas/values';
import { formatDate } from '@fingerpost/domain/time/format';
import * as v from 'valibot';

/** Spells out an entered date, since a picker orders day and month by the device's language. */
export function describeDate(date: CalendarDate | null): string | undefined {
  return v.is(calendarDateSchema, date) ? formatDate(date, 'full') : undefined;
}
