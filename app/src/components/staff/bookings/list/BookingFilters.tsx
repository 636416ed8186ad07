import {
  BOOKING_STATUS_LABELS,
  BOOKING_STATUSES,
  type CollectionLoad,
} from '@fingerpost/domain/records/bookings';
import type { BookingFilter } from '@fingerpost/domain/routes/staff-bookings';
import { formatDate } from '@fingerpost/domain/time/format';
import { useBreakpoints } from '@/styles';
import { DateRangeFilter } from '../../filters/DateRangeFilter';
import { FilterBar } from '../../filters/FilterBar';
import { FilterMenu } from '../../filters/FilterMenu';
import { describeLoad } from '../dates/LoadSummary';

const STATUS_OPTIONS = [
  { value: undefined, label: 'Any status' },
  { value: 'booked', label: 'Booked', description: 'Everything that is not cancelled' },
  ...BOOKING_STATUSES.map((value) => ({ value, label: BOOKING_STATUS_LABELS[value] })),
] as const;

interface BookingFiltersProps {
  filter: BookingFilter;
  isFiltered: boolean;
  loads: CollectionLoad[];
  /** Merges into the filter; undefined clears a key. */
  onChange(changes: BookingFilter): void;
  onClear(): void;
}

export function BookingFilters({ filter, loads, onChange, ...barProps }: BookingFiltersProps) {
  const hasCollectionList = useBreakpoints().isDesk;
  const collectionOptions = [
    { value: undefined, label: 'All dates' },
    ...loads.map((load) => ({
      value: load.id,
      label: formatDate(load.date, 'medium'),
      description: describeLoad(load),
    })),
  ];

  return (
    <FilterBar
      {...barProps}
      search={{ label: 'Search bookings', placeholder: 'Reference or address', urlText: filter.q, onChange }}
    >
      <FilterMenu
        title="Status"
        options={STATUS_OPTIONS}
        value={filter.status}
        onChange={(status) => onChange({ status })}
      />
      {!hasCollectionList && (
        <FilterMenu
          title="Collection"
          options={collectionOptions}
          value={filter.collection_date_id}
          onChange={(id) => onChange({ collection_date_id: id })}
        />
      )}
      <DateRangeFilter title="Dates" range={filter} onChange={onChange} />
    </FilterBar>
  );
}
