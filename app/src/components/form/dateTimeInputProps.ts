import type { CalendarDate, ClockTime } from '@fingerpost/domain/records/common';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** The accessible name. */
  label: string;
  /** Null while empty or, in a browser, partly typed. */
  value: CalendarDate | ClockTime | null;
  onChange(value: CalendarDate | ClockTime | null): void;
  minDate?: CalendarDate;
  descriptionId?: string;
  isInvalid?: boolean;
}
