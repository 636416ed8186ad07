import type { ParkingSource } from '@fingerpost/domain/records/parking';
import { formatNumber } from '@fingerpost/domain/text';
import { formatAge } from '@fingerpost/domain/time/format';
import { SelectField } from '@/components/form/SelectField';
import { useVillageTime } from '@/hooks/useVillage';

interface FeedIdFieldProps {
  value: string | null;
  unmatchedSources: ParkingSource[];
  onChange(externalId: string | null): void;
}

function describeSource({ name, free_spaces, reported_at, closed }: ParkingSource, now: Date): string {
  const count = free_spaces === null ? 'No count' : `${formatNumber(free_spaces)} free`;
  return [name, closed ? 'Closed' : count, reported_at && formatAge(reported_at, now)]
    .filter(Boolean)
    .join(' · ');
}

export function FeedIdField({ value, unmatchedSources, onChange }: FeedIdFieldProps) {
  const { now } = useVillageTime();
  return (
    <SelectField
      label="Feed ID"
      value={value}
      onChange={onChange}
      options={[
        { value: null, label: 'Not matched' },
        ...(value === null ? [] : [{ value, label: value }]),
        ...unmatchedSources.map((source) => ({
          value: source.external_id,
          label: source.external_id,
          description: describeSource(source, now),
        })),
      ]}
    />
  );
}
