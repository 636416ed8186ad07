import type { CalendarDate } from '@fingerpost/domain/records/common';
import { checkRepeatEnd, getFirstRepeatDate, listRepeatDates } from '@fingerpost/domain/rules/event-series';
import type { TimeRange } from '@fingerpost/domain/rules/time-range';
import { formatCount, formatList } from '@fingerpost/domain/text';
import { addDays } from '@fingerpost/domain/time/calendar';
import { formatDate } from '@fingerpost/domain/time/format';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '@/components/base/Button';
import { Callout } from '@/components/base/Callout';
import { Dialog } from '@/components/base/Dialog';
import { Text } from '@/components/base/Text';
import { DateField } from '@/components/form/DateField';
import { useVillageTime } from '@/hooks/useVillage';

const DEFAULT_REPEAT_COUNT = 4;

interface RepeatWeeklyDialogProps {
  range: TimeRange;
  onRepeat(until: CalendarDate): Promise<void>;
  onClose(): void;
}

export function RepeatWeeklyDialog({ range, onRepeat, onClose }: RepeatWeeklyDialogProps) {
  const time = useVillageTime();
  const firstDate = getFirstRepeatDate(range, time);
  const [until, setUntil] = useState<CalendarDate | null>(addDays(firstDate, (DEFAULT_REPEAT_COUNT - 1) * 7));
  const submission = useMutation({ mutationFn: onRepeat });
  const refusal = until ? checkRepeatEnd(firstDate, until)?.message : 'Choose a date.';
  const dates = until && !refusal ? listRepeatDates(firstDate, until) : [];

  return (
    <Dialog
      title={`Repeat every ${formatDate(firstDate, 'weekday')}`}
      onClose={onClose}
      actions={
        <Button
          label="Save and repeat"
          disabled={refusal !== undefined}
          isBusy={submission.isPending}
          onPress={() => until && submission.mutate(until)}
          style={{ flexGrow: 1 }}
        />
      }
    >
      <Text>
        Each week becomes its own event at the same time of day, so you can change or delete any one of them.
      </Text>
      <DateField label="Until" value={until} onChange={setUntil} minDate={firstDate} error={refusal} />
      {dates.length > 0 && (
        <Callout
          role="status"
          tone="success"
          icon="calendar-plus"
          title={formatCount(dates.length, 'more week')}
          message={formatList(dates.map((date) => formatDate(date, 'short')))}
        />
      )}
      {submission.error && <Callout role="alert" tone="danger" message={submission.error.message} />}
    </Dialog>
  );
}
