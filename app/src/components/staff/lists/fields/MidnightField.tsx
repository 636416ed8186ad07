import type { CalendarDate, Timestamp } from '@fingerpost/domain/records/common';
import { calendarDateSchema } from '@fingerpost/domain/schemas/values';
import { addDays, getStartOfDay, toCalendarDate } from '@fingerpost/domain/time/calendar';
import { useState } from 'react';
import * as v from 'valibot';
import { DateField } from '@/components/form/DateField';
import type { FieldProps } from '@/components/form/Field';
import { useTimeZone } from '@/hooks/useVillage';

interface MidnightFieldProps extends FieldProps {
  /** Whether `value` is the midnight that starts the shown date or the one that ends it. */
  edge: 'start' | 'end';
  value: Timestamp | null;
  onChange(value: Timestamp | null): void;
}

/** Edits one end of an all-day event as a date. */
export function MidnightField({ edge, value, onChange, error, ...fieldProps }: MidnightFieldProps) {
  const timeZone = useTimeZone();
  const [enteredDate, setEnteredDate] = useState<CalendarDate | null>(null);
  const dayOffset = edge === 'end' ? 1 : 0;

  function changeDate(date: CalendarDate | null): void {
    setEnteredDate(date);
    onChange(v.is(calendarDateSchema, date) ? getStartOfDay(addDays(date, dayOffset), timeZone) : null);
  }

  return (
    <DateField
      {...fieldProps}
      value={value ? addDays(toCalendarDate(value, timeZone), -dayOffset) : enteredDate}
      onChange={changeDate}
      error={error && !value ? 'Choose a date.' : error}
    />
  );
}
