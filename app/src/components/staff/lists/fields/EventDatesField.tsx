import type { Timestamp } from '@fingerpost/domain/records/common';
import {
  moveRangeStart,
  type TimeRange,
  toAllDayRange,
  toTimedRange,
} from '@fingerpost/domain/rules/time-range';
import { timestampSchema } from '@fingerpost/domain/schemas/values';
import { useRef } from 'react';
import { type Control, useController } from 'react-hook-form';
import * as v from 'valibot';
import { DateTimeField } from '@/components/form/DateTimeField';
import { SwitchRow } from '@/components/form/SwitchRow';
import { useTimeZone } from '@/hooks/useVillage';
import { MidnightField } from './MidnightField';

/** Edits `all_day`, `starts_at` and `ends_at` together. Moving the start moves the end with it. */
export function EventDatesField({ control }: { control: Control }) {
  const timeZone = useTimeZone();
  const { field: allDay } = useController({ control, name: 'all_day' });
  const { field: start, fieldState: startState } = useController({ control, name: 'starts_at' });
  const { field: end, fieldState: endState } = useController({ control, name: 'ends_at' });
  const completeRange = useRef<TimeRange>({ starts_at: start.value, ends_at: end.value });
  const rangeBeforeAllDay = useRef<TimeRange>(undefined);

  /** Returns the last complete value of each field, since a partly typed one is not a timestamp. */
  function readCompleteRange(): TimeRange {
    if (v.is(timestampSchema, start.value)) completeRange.current.starts_at = start.value;
    if (v.is(timestampSchema, end.value)) completeRange.current.ends_at = end.value;
    return { ...completeRange.current };
  }

  function changeStart(value: Timestamp | null): void {
    const range = readCompleteRange();
    const shouldMoveEnd = v.is(timestampSchema, value) && range.ends_at > range.starts_at;
    start.onChange(value);
    // Also when it is unchanged, so that its error is checked against the new start.
    end.onChange(shouldMoveEnd ? moveRangeStart(range, value, timeZone).ends_at : end.value);
  }

  function toggleAllDay(isAllDay: boolean): void {
    const range = readCompleteRange();
    if (isAllDay) rangeBeforeAllDay.current = range;
    const nextRange = isAllDay
      ? toAllDayRange(range, timeZone)
      : toTimedRange(range, rangeBeforeAllDay.current, timeZone);
    allDay.onChange(isAllDay);
    start.onChange(nextRange.starts_at);
    end.onChange(nextRange.ends_at);
  }

  const startProps = { value: start.value, onChange: changeStart, error: startState.error?.message };
  const endProps = { value: end.value, onChange: end.onChange, error: endState.error?.message };
  return (
    <>
      <SwitchRow label="All day" value={allDay.value} onChange={toggleAllDay} />
      {allDay.value ? (
        <MidnightField label="First day" edge="start" {...startProps} />
      ) : (
        <DateTimeField label="Starts" {...startProps} />
      )}
      {allDay.value ? (
        <MidnightField label="Last day" edge="end" {...endProps} />
      ) : (
        <DateTimeField label="Ends" {...endProps} />
      )}
    </>
  );
}
