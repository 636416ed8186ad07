import type { ReportFilter } from '@fingerpost/domain/schemas/report-filter';
import { useState } from 'react';
import { Button } from '@/components/base/Button';
import { Dialog } from '@/components/base/Dialog';
import { SegmentedControl } from '@/components/base/SegmentedControl';
import { DateField } from '@/components/form/DateField';

const DATE_KINDS = [
  { value: 'received', label: 'Received' },
  { value: 'resolved', label: 'Resolved' },
] as const;

const NO_DATES: ReportFilter = {
  received_from: undefined,
  received_to: undefined,
  resolved_from: undefined,
  resolved_to: undefined,
};

export function getDateFilter(filter: ReportFilter) {
  const kind = filter.resolved_from || filter.resolved_to ? 'resolved' : 'received';
  return { kind, from: filter[`${kind}_from`], to: filter[`${kind}_to`] } as const;
}

interface DateFilterDialogProps {
  filter: ReportFilter;
  onChange(changes: ReportFilter): void;
  onClose(): void;
}

export function DateFilterDialog({ filter, onChange, onClose }: DateFilterDialogProps) {
  const initialDates = getDateFilter(filter);
  const [kind, setKind] = useState(initialDates.kind);
  const [from, setFrom] = useState(initialDates.from ?? null);
  const [to, setTo] = useState(initialDates.to ?? null);
  const isReversed = from !== null && to !== null && to < from;

  function applyDates(dates: ReportFilter): void {
    onClose();
    onChange({ ...NO_DATES, ...dates });
  }

  return (
    <Dialog
      title="Dates"
      onClose={onClose}
      actions={
        <>
          <Button label="Any date" variant="secondary" onPress={() => applyDates({})} />
          <Button
            label="Apply"
            disabled={isReversed}
            onPress={() =>
              applyDates({ [`${kind}_from`]: from ?? undefined, [`${kind}_to`]: to ?? undefined })
            }
          />
        </>
      }
    >
      <SegmentedControl label="Which date" options={DATE_KINDS} value={kind} onChange={setKind} />
      <DateField label="From" isOptional value={from} onChange={setFrom} />
      <DateField
        label="To"
        isOptional
        value={to}
        onChange={setTo}
        error={isReversed ? 'Choose a date on or after the From date.' : undefined}
      />
    </Dialog>
  );
}
