import type { CalendarDate } from '@fingerpost/domain/records/common';
import { DateTimeInput } from './DateTimeInput';
import { Field, type FieldProps } from './Field';

interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  onChange(value: CalendarDate | null): void;
  /** Limits the picker only; a browser still accepts an earlier typed date. */
  minDate?: CalendarDate;
}

export function DateField({ value, onChange, minDate, ...fieldProps }: DateFieldProps) {
  return (
    <Field {...fieldProps}>
      <DateTimeInput
        mode="date"
        label={fieldProps.label}
        value={value}
        onChange={onChange}
        minDate={minDate}
        isInvalid={Boolean(fieldProps.error)}
      />
    </Field>
  );
}
