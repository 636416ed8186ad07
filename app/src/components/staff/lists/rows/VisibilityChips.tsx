import { formatNumber } from '@fingerpost/domain/text';
import { Chip, ChipGroup } from '@/components/base/Chip';
import { HIDDEN_REASONS } from '../listAppearance';
import type { RecordFilter, VisibilityFilter } from './useRecordFilter';

const FILTERS = { all: { label: 'All' }, showing: { label: 'Showing' }, ...HIDDEN_REASONS };

export function VisibilityChips({
  recordFilter: { groups, filter, setFilter },
}: {
  recordFilter: RecordFilter;
}) {
  const names = (Object.keys(FILTERS) as VisibilityFilter[]).filter((name) => name in groups);
  if (!names.some((name) => name in HIDDEN_REASONS)) return null;
  return (
    <ChipGroup label="Filter" role="radiogroup" isScrollable>
      {names.map((name) => (
        <Chip
          key={name}
          role="radio"
          label={`${FILTERS[name].label} (${formatNumber(groups[name]?.length ?? 0)})`}
          isSelected={name === filter}
          onPress={() => setFilter(name)}
        />
      ))}
    </ChipGroup>
  );
}
