import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { NumberField } from '@/components/form/NumberField';
import type { TextFieldProps } from '@/components/form/TextField';

interface FormNumberFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormNumberFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <NumberField
      {...props}
      ref={ref}
      value={value ?? null}
      onChange={onChange}
      error={fieldState.error?.message}
    />
  );
}
