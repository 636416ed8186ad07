import type { CalendarDate } from '@fingerpost/domain/records/common';
import { useId } from 'react';
import { IconButton } from '../base/Button';
import { Row, Stack } from '../base/Layout';
import { DateTimeInput } from './DateTimeInput';
import { describeDate } from './describeDate';
import { Field, type FieldProps } from './Field';

interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  onChange(value: CalendarDate | null): void;
  /** Limits the picker only; a browser still accepts an earlier typed date. */
  minDate?: CalendarDate;
}

export function DateField({ value, onChange, minDate, ...fieldProps }: DateFieldProps) {
  const descriptionId = useId();
  return (
    <Field {...fieldProps} descriptionId={descriptionId} hint={fieldProps.hint ?? describeDate(value)}>
      <Row>
        <Stack fill>
          <DateTimeInput
            mode="date"
            label={fieldProps.label}
            value={value}
            onChange={onChange}
            minDate={minDate}
            descriptionId={descriptionId}
            isInvalid={Boolean(fieldProps.error)}
          />
        </Stack>
        {fieldProps.isOptional && !!value && (
          <IconButton label={`Clear ${fieldProps.label}`} icon="close" onPress={() => onChange(null)} />
        )}
      </Row>
    </Field>
  );
}
