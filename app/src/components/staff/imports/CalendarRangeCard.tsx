import type { CalendarDate, DateRange } from '@fingerpost/domain/records/common';
import { calendarDateSchema } from '@fingerpost/domain/schemas/values';
import { formatDate } from '@fingerpost/domain/time/format';
import { useState } from 'react';
import * as v from 'valibot';
import { Card } from '@/components/base/Card';
import { Text } from '@/components/base/Text';
import { DateField } from '@/components/form/DateField';

interface RangeDateFieldProps {
  label: string;
  value: CalendarDate;
  onChange(value: CalendarDate): void;
}

/** Shows a partly typed date, but reports only a complete one. */
function RangeDateField({ label, value, onChange }: RangeDateFieldProps) {
  const [typedValue, setTypedValue] = useState<CalendarDate | null>();

  function handleChange(date: CalendarDate | null): void {
    setTypedValue(date);
    if (v.is(calendarDateSchema, date)) onChange(date);
  }

  const shownValue = typedValue === undefined ? value : typedValue;
  const hint = v.is(calendarDateSchema, shownValue)
    ? undefined
    : `Finish this date. Until then ${formatDate(value, 'shortWithYear')} is used.`;
  return <DateField label={label} value={shownValue} onChange={handleChange} hint={hint} />;
}

interface CalendarRangeCardProps {
  range: DateRange;
  onChange(changes: Partial<DateRange>): void;
}

export function CalendarRangeCard({ range, onChange }: CalendarRangeCardProps) {
  return (
    <Card title="Dates to import" gap="sm">
      <Text variant="caption">A repeating event is added once for each time it happens in these dates.</Text>
      <RangeDateField label="First day" value={range.from} onChange={(from) => onChange({ from })} />
      <RangeDateField label="Last day" value={range.to} onChange={(to) => onChange({ to })} />
    </Card>
  );
}
