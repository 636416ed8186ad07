import type { DateRange } from '@fingerpost/domain/records/common';
import { calendarDateSchema } from '@fingerpost/domain/schemas/values';
import { capitalizeText } from '@fingerpost/domain/text';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import * as v from 'valibot';
import { Button } from '@/components/base/Button';
import { Chip } from '@/components/base/Chip';
import { Dialog } from '@/components/base/Dialog';
import { DateField } from '@/components/form/DateField';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatDateRange } from './formatDateRange';

const rangeSchema = v.pipe(
  v.object({ from: v.nullable(calendarDateSchema), to: v.nullable(calendarDateSchema) }),
  v.forward(
    v.check(({ from, to }) => !from || !to || from <= to, 'Choose a date on or after the From date.'),
    ['to'],
  ),
);

interface DateRangeFilterProps {
  title: string;
  range: Partial<DateRange>;
  /** Always receives both keys, so that merging it clears an open end. */
  onChange(range: Partial<DateRange>): void;
}

function DateRangeDialog({ title, range, onChange, onClose }: DateRangeFilterProps & { onClose(): void }) {
  const { form } = useSchemaForm(rangeSchema, { from: range.from ?? null, to: range.to ?? null });

  function applyRange({ from, to }: v.InferOutput<typeof rangeSchema>): void {
    onClose();
    onChange({ from: from ?? undefined, to: to ?? undefined });
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button label="Any date" variant="secondary" onPress={() => applyRange({ from: null, to: null })} />
          <Button label="Apply" onPress={form.handleSubmit(applyRange)} />
        </>
      }
    >
      {(['from', 'to'] as const).map((name) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          render={({ field, fieldState }) => (
            <DateField
              label={capitalizeText(name)}
              isOptional
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      ))}
    </Dialog>
  );
}

export function DateRangeFilter(props: DateRangeFilterProps) {
  const [isOpen, setIsOpen] = useState(false);
  const rangeText = formatDateRange(props.range);
  return (
    <>
      <Chip
        role="button"
        label={rangeText ? `${props.title}: ${rangeText}` : props.title}
        isSelected={rangeText !== ''}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DateRangeDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
