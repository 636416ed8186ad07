import type { ClockTime } from '@fingerpost/domain/records/common';
import { DateTimeInput } from './DateTimeInput';
import { Field, type FieldProps } from './Field';

interface TimeFieldProps extends FieldProps {
  value: ClockTime | null;
  onChange(value: ClockTime | null): void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps) {
  return (
    <Field {...fieldProps}>
      <DateTimeInput
        mode="time"
        label={fieldProps.label}
        value={value}
        onChange={onChange}
        isInvalid={Boolean(fieldProps.error)}
      />
    </Field>
  );
}
