import type { CalendarDate, ClockTime, Timestamp } from '@fingerpost/domain/records/common';
import { calendarDateSchema } from '@fingerpost/domain/schemas/values';
import { toCalendarDate, toClockTime, toTimestamp } from '@fingerpost/domain/time/calendar';
import type { TimeZone } from '@fingerpost/domain/time/zone-offset';
import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { useTimeZone } from '@/hooks/useVillage';
import { IconButton } from '../base/Button';
import { Row } from '../base/Layout';
import { DateTimeInput } from './DateTimeInput';
import { describeDate } from './describeDate';
import { Field, type FieldProps } from './Field';

/** Fails `timestampSchema`, so that an optional field with only one part is not saved as empty. */
const INCOMPLETE_TIMESTAMP = 'incomplete';

interface TimestampParts {
  date: CalendarDate | null;
  time: ClockTime | null;
}

const EMPTY_PARTS: TimestampParts = { date: null, time: null };

function splitTimestamp(value: Timestamp | null, timeZone: TimeZone): TimestampParts {
  if (!value || value === INCOMPLETE_TIMESTAMP) return EMPTY_PARTS;
  return { date: toCalendarDate(value, timeZone), time: toClockTime(value, timeZone) };
}

function joinParts({ date, time }: TimestampParts, timeZone: TimeZone): Timestamp | null {
  if (!date && !time) return null;
  return v.is(calendarDateSchema, date) && time ? toTimestamp(date, time, timeZone) : INCOMPLETE_TIMESTAMP;
}

interface DateTimeFieldProps extends FieldProps {
  value: Timestamp | null;
  /** Until both parts are filled in, `value` is null or text that `timestampSchema` rejects. */
  onChange(value: Timestamp | null): void;
  minDate?: CalendarDate;
}

/** Edits an instant as a date and a time in the village's zone. */
export function DateTimeField({ value, onChange, minDate, ...fieldProps }: DateTimeFieldProps) {
  const timeZone = useTimeZone();
  const descriptionId = useId();
  const [enteredParts, setEnteredParts] = useState(EMPTY_PARTS);
  const parts = joinParts(enteredParts, timeZone) === value ? enteredParts : splitTimestamp(value, timeZone);
  const { label, error, isOptional } = fieldProps;

  function updateParts(nextParts: TimestampParts): void {
    setEnteredParts(nextParts);
    onChange(joinParts(nextParts, timeZone));
  }

  return (
    <Field {...fieldProps} descriptionId={descriptionId} hint={fieldProps.hint ?? describeDate(parts.date)}>
      <Row wrap>
        {(['date', 'time'] as const).map((mode) => (
          <View key={mode} style={styles[mode]}>
            <DateTimeInput
              mode={mode}
              label={`${label}, ${mode}`}
              value={parts[mode]}
              onChange={(part) => updateParts({ ...parts, [mode]: part })}
              minDate={mode === 'date' ? minDate : undefined}
              descriptionId={descriptionId}
              isInvalid={Boolean(error)}
            />
          </View>
        ))}
        {isOptional && value !== null && (
          <IconButton label={`Clear ${label}`} icon="close" onPress={() => updateParts(EMPTY_PARTS)} />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 3, flexBasis: 170 },
  time: { flexGrow: 2, flexBasis: 135 },
});
