import type { CalendarDate } from '@fingerpost/domain/records/common';
import type { DateRange } from '@fingerpost/domain/records/imports';
import { calendarDateSchema } from '@fingerpost/domain/schemas/values';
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

  return (
    <DateField label={label} value={typedValue === undefined ? value : typedValue} onChange={handleChange} />
  );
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
