import type { CalendarDate, FieldErrors } from '@fingerpost/domain/records/common';
import { Fragment } from 'react';
import { Button, IconButton } from '@/components/base/Button';
import { Row, Stack } from '@/components/base/Layout';
import { DateTimeInput } from '@/components/form/DateTimeInput';
import { Field, FieldError } from '@/components/form/Field';

interface ClosedDatesFieldProps {
  dates: CalendarDate[];
  onChange(dates: CalendarDate[]): void;
  /** The errors of `weeklyHoursSchema`. */
  errors: FieldErrors;
}

export function ClosedDatesField({ dates, onChange, errors }: ClosedDatesFieldProps) {
  return (
    <Field label="Holidays and other closed dates" isOptional error={errors.closed_dates}>
      {dates.map((date, index) => (
        <Fragment key={index}>
          <Row gap="none">
            <Stack fill>
              <DateTimeInput
                mode="date"
                label={`Closed date ${index + 1}`}
                value={date || null}
                onChange={(changed) =>
                  onChange(dates.map((other, otherIndex) => (otherIndex === index ? (changed ?? '') : other)))
                }
                isInvalid={`closed_dates.${index}` in errors}
              />
            </Stack>
            <IconButton
              label={`Remove closed date ${index + 1}`}
              icon="close"
              variant="quiet"
              onPress={() => onChange(dates.filter((_other, otherIndex) => otherIndex !== index))}
            />
          </Row>
          <FieldError message={errors[`closed_dates.${index}`]} />
        </Fragment>
      ))}
      <Button
        label="Add a closed date"
        icon="calendar-remove"
        variant="tinted"
        size="small"
        onPress={() => onChange([...dates, ''])}
        style={{ alignSelf: 'flex-start' }}
      />
    </Field>
  );
}
