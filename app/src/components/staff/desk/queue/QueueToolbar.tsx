import {
  REPORT_CATEGORIES,
  REPORT_CATEGORY_LABELS,
  REPORT_STATUS_LABELS,
  REPORT_STATUSES,
} from '@fingerpost/domain/records/reports';
import { capitalizeText } from '@fingerpost/domain/text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/base/Button';
import { Chip, ChipGroup } from '@/components/base/Chip';
import { Stack } from '@/components/base/Layout';
import { useBreakpoints } from '@/styles';
import { FilterMenu } from '../../filters/FilterMenu';
import { formatDateRange } from '../deskLabels';
import { useStaffOptions } from '../useStaffOptions';
import { DateFilterDialog, getDateFilter } from './DateFilterDialog';
import { QueueSearch } from './QueueSearch';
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

export function QueueToolbar(filterState: QueueFilterState) {
  const { filter, isFiltered, updateFilter, clearFilter } = filterState;
  const { isDesk } = useBreakpoints();
  const [isDateDialogOpen, setIsDateDialogOpen] = useState(false);
  const assigneeOptions = [
    { value: undefined, label: 'Anyone' },
    { value: 'none', label: 'Nobody' },
    ...useStaffOptions(),
  ];
  const dateFilter = getDateFilter(filter);
  const dateRangeText = formatDateRange(dateFilter);
  const isOverdueOnly = filter.overdue === 'true';

  return (
    <Stack gap="sm" style={isDesk && styles.row}>
      <View style={isDesk && styles.search}>
        <QueueSearch {...filterState} />
      </View>
      <View style={styles.chips}>
        <ChipGroup label="Filters" isScrollable>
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
          <Chip
            role="button"
            label={dateRangeText ? `${capitalizeText(dateFilter.kind)} ${dateRangeText}` : 'Dates'}
            isSelected={dateRangeText !== ''}
            onPress={() => setIsDateDialogOpen(true)}
          />
          {isFiltered && (
            <Button
              label="Clear"
              accessibleName="Clear filters"
              variant="quiet"
              size="small"
              onPress={clearFilter}
            />
          )}
        </ChipGroup>
      </View>
      {isDateDialogOpen && (
        <DateFilterDialog
          filter={filter}
          onChange={updateFilter}
          onClose={() => setIsDateDialogOpen(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  search: { flexGrow: 1, flexBasis: 300 },
  chips: { maxWidth: '100%' },
});
