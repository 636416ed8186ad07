import {
  REPORT_CATEGORIES,
  REPORT_CATEGORY_LABELS,
  REPORT_STATUS_LABELS,
  REPORT_STATUSES,
} from '@fingerpost/domain/records/reports';
import { Chip } from '@/components/base/Chip';
import { DateRangeFilter } from '../../filters/DateRangeFilter';
import { FilterBar } from '../../filters/FilterBar';
import { FilterMenu } from '../../filters/FilterMenu';
import { useStaffOptions } from '../useStaffOptions';
import type { QueueFilterState } from './useQueueFilter';

const STATUS_OPTIONS = [
  { value: 'open', label: 'Open', description: 'Not yet resolved or rejected' },
  ...REPORT_STATUSES.map((value) => ({ value, label: REPORT_STATUS_LABELS[value] })),
  { value: 'all', label: 'All', description: 'Includes duplicates' },
] as const;

const CATEGORY_OPTIONS = [
  { value: undefined, label: 'Any category' },
  ...REPORT_CATEGORIES.map((value) => ({ value, label: REPORT_CATEGORY_LABELS[value] })),
];

export function QueueToolbar({ filter, isFiltered, updateFilter, clearFilter }: QueueFilterState) {
  const assigneeOptions = [
    { value: undefined, label: 'Anyone' },
    { value: 'none', label: 'Nobody' },
    ...useStaffOptions(),
  ];
  const resolvedRange = { from: filter.resolved_from, to: filter.resolved_to };
  const isResolvedOnly = filter.status === 'resolved' || Boolean(resolvedRange.from ?? resolvedRange.to);
  const isOverdueOnly = filter.overdue === 'true';

  return (
    <FilterBar
      search={{
        label: 'Search reports',
        placeholder: 'Reference, words or email',
        urlText: filter.q,
        onChange: updateFilter,
      }}
      isFiltered={isFiltered}
      onClear={clearFilter}
    >
      <FilterMenu
        title="Status"
        options={STATUS_OPTIONS}
        value={filter.status}
        onChange={(status) => updateFilter({ status })}
      />
      <Chip
        label="Overdue"
        icon="clock-alert-outline"
        isSelected={isOverdueOnly}
        onPress={() => updateFilter({ overdue: isOverdueOnly ? undefined : 'true' })}
      />
      <FilterMenu
        title="Category"
        options={CATEGORY_OPTIONS}
        value={filter.category}
        onChange={(category) => updateFilter({ category })}
      />
      <FilterMenu
        title="Assignee"
        options={assigneeOptions}
        value={filter.assignee}
        onChange={(assignee) => updateFilter({ assignee })}
      />
      <DateRangeFilter
        title="Received"
        range={{ from: filter.received_from, to: filter.received_to }}
        onChange={({ from, to }) => updateFilter({ received_from: from, received_to: to })}
      />
      {isResolvedOnly && (
        <DateRangeFilter
          title="Resolved"
          range={resolvedRange}
          onChange={({ from, to }) => updateFilter({ resolved_from: from, resolved_to: to })}
        />
      )}
    </FilterBar>
  );
}
