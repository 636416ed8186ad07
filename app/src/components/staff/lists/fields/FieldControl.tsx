import type { Field, FieldKind } from '@fingerpost/domain/lists/field';
import type { ListName } from '@fingerpost/domain/lists/names';
import { type Control, useController } from 'react-hook-form';
import { DateField } from '@/components/form/DateField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { NumberField } from '@/components/form/NumberField';
import { SelectField } from '@/components/form/SelectField';
import { SwitchRow } from '@/components/form/SwitchRow';
import { TextField, type TextFieldProps } from '@/components/form/TextField';
import { WeeklyHoursField } from '../hours/WeeklyHoursField';
import { BusinessField } from './BusinessField';
import { CategoryField } from './CategoryField';
import { PictureField } from './PictureField';

const TEXT_INPUT_PROPS: Partial<Record<FieldKind, Partial<TextFieldProps>>> = {
  longText: { multiline: true },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email' },
  website: { inputMode: 'url' },
};

interface FieldControlProps {
  listName: ListName;
  control: Control;
  name: string;
  field: Field;
}

/** Binds one described field to the control for its kind. */
export function FieldControl({ listName, control, name, field }: FieldControlProps) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const { kind, label, hint, choices = {}, defaultValue } = field;
  const isOptional = defaultValue === null || defaultValue === '';
  const labelProps = { label, hint, isOptional, error: error?.message };
  const props = { ...labelProps, value, onChange };
  // Autofill would offer the staff member's own name, phone and address.
  const textProps = {
    ...labelProps,
    ref,
    value: value ?? '',
    onChangeText: onChange,
    autoComplete: 'off',
  } as const;

  switch (kind) {
    case 'boolean':
      return <SwitchRow label={label} description={hint} value={value} onChange={onChange} />;
    case 'choice': {
      const options = Object.entries(choices).map(([choice, text]) => ({ value: choice, label: text }));
      return (
        <SelectField
          {...props}
          options={isOptional ? [{ value: null, label: 'None' }, ...options] : options}
        />
      );
    }
    case 'integer':
      return <NumberField {...props} ref={ref} />;
    case 'date':
      return <DateField {...props} />;
    case 'timestamp':
      return <DateTimeField {...props} />;
    case 'picture':
      return <PictureField {...props} />;
    case 'business':
      return <BusinessField {...props} />;
    case 'weeklyHours':
      return <WeeklyHoursField value={value} onChange={onChange} isInvalid={Boolean(error)} />;
    case 'category':
      return <CategoryField {...textProps} listName={listName} />;
    default:
      return <TextField {...textProps} {...TEXT_INPUT_PROPS[kind]} />;
  }
}
