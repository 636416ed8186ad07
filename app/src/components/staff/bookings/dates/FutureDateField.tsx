import { addDays, getToday } from '@fingerpost/domain/time/calendar';
import { type Control, type Path, useController } from 'react-hook-form';
import { DateField } from '@/components/form/DateField';
import { useVillageTime } from '@/hooks/useVillage';

/** Edits a form's `date`, with a picker that starts from tomorrow. */
export function FutureDateField<Values extends { date: string }, Output>({
  control,
  label,
}: {
  control: Control<Values, unknown, Output>;
  label: string;
}) {
  const { field, fieldState } = useController({ control, name: 'date' as Path<Values> });
  return (
    <DateField
      label={label}
      value={field.value || null}
      onChange={field.onChange}
      error={fieldState.error?.message}
      minDate={addDays(getToday(useVillageTime()), 1)}
    />
  );
}
