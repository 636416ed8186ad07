import type { WeeklyHours } from '@fingerpost/domain/records/guide';
import { replaceDayPeriods, WEEKDAYS } from '@fingerpost/domain/rules/opening-periods';
import { validateInput } from '@fingerpost/domain/schemas/validate';
import { weeklyHoursSchema } from '@fingerpost/domain/schemas/weekly-hours';
import { Fragment, useState } from 'react';
import { Divider } from '@/components/base/Card';
import { Stack } from '@/components/base/Layout';
import { FieldError } from '@/components/form/Field';
import { SwitchRow } from '@/components/form/SwitchRow';
import { useFontScale } from '@/styles';
import { ClosedDatesField } from './ClosedDatesField';
import { DayHours, DEFAULT_PERIOD } from './DayHours';

const DEFAULT_HOURS: WeeklyHours = {
  periods: replaceDayPeriods([], [1, 2, 3, 4, 5], [DEFAULT_PERIOD]),
  closed_dates: [],
};
const MIN_INLINE_WIDTH = 500;

interface WeeklyHoursFieldProps {
  value: WeeklyHours | null;
  onChange(value: WeeklyHours | null): void;
  /** Shows the errors. It is true only after a refused save. */
  isInvalid: boolean;
}

export function WeeklyHoursField({ value, onChange, isInvalid }: WeeklyHoursFieldProps) {
  const fontScale = useFontScale();
  const [hoursToRestore, setHoursToRestore] = useState(DEFAULT_HOURS);
  const [isInline, setIsInline] = useState(false);
  const result = isInvalid ? validateInput(weeklyHoursSchema, value) : null;
  const errors = result?.isValid === false ? result.errors : {};

  function toggleHours(): void {
    if (value) setHoursToRestore(value);
    onChange(value ? null : hoursToRestore);
  }

  return (
    <Stack
      gap="sm"
      onLayout={({ nativeEvent }) => setIsInline(nativeEvent.layout.width >= MIN_INLINE_WIDTH * fontScale)}
    >
      <SwitchRow
        label="Weekly hours"
        description="Lets the directory say whether it is open now."
        value={value !== null}
        onChange={toggleHours}
      />
      {value && (
        <>
          {WEEKDAYS.map((weekday) => (
            <Fragment key={weekday}>
              <DayHours
                weekday={weekday}
                periods={value.periods.filter((period) => period.weekday === weekday)}
                onReplace={(weekdays, periods) =>
                  onChange({ ...value, periods: replaceDayPeriods(value.periods, weekdays, periods) })
                }
                isInline={isInline}
                hasErrors={isInvalid}
              />
              <Divider />
            </Fragment>
          ))}
          <FieldError message={errors.periods} />
          <ClosedDatesField
            dates={value.closed_dates}
            onChange={(dates) => onChange({ ...value, closed_dates: dates })}
            errors={errors}
          />
        </>
      )}
    </Stack>
  );
}
