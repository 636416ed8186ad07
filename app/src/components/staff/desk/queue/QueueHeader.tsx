import { reportDeskRoutes } from '@fingerpost/domain/routes/report-desk';
import { formatCount } from '@fingerpost/domain/text';
import { keepPreviousData } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/base/Button';
import { Row } from '@/components/base/Layout';
import { FIXED_BAR_MAX_FONT_SCALE, MaxFontScaleContext, Text } from '@/components/base/Text';
import { Checkbox } from '@/components/form/Checkbox';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { spacing, useBreakpoints } from '@/styles';
import { STAFF_POLLING } from '../../polling';
import { BatchActions } from './BatchActions';
import type { QueueFilterState } from './useQueueFilter';
import type { ReportSelection } from './useReportSelection';

export function QueueHeader({
  filterState,
  selection,
}: {
  filterState: QueueFilterState;
  selection: ReportSelection;
}) {
  const { isLargeText } = useBreakpoints();
  const { filter, updateFilter } = filterState;
  const { selectedReports, selectAll, clearSelection } = selection;
  const { data: total } = useRouteQuery(
    reportDeskRoutes.count,
    { query: filter },
    { ...STAFF_POLLING, placeholderData: keepPreviousData },
  );
  const hasSelection = selectedReports.length > 0;
  const isOldestFirst = filter.order === 'oldest';
  const countText = total ? formatCount(total.count, 'report') : '';
  useAnnouncement(countText);

  return (
    <MaxFontScaleContext value={FIXED_BAR_MAX_FONT_SCALE}>
      <Row wrap gap="none" justify="space-between" style={styles.header}>
        <Row gap="none">
          <Checkbox
            label={hasSelection ? 'Deselect all' : 'Select all shown'}
            isLabelHidden
            isChecked={hasSelection}
            onChange={hasSelection ? clearSelection : selectAll}
          />
          <Text variant="label" aria-live="polite">
            {hasSelection ? `${selectedReports.length} selected` : countText}
          </Text>
        </Row>
        {hasSelection ? (
          <BatchActions reports={selectedReports} onUpdated={clearSelection} />
        ) : (
          <Button
            label={isOldestFirst ? 'Oldest first' : 'Newest first'}
            icon={isLargeText ? undefined : 'swap-vertical'}
            variant="quiet"
            size="small"
            onPress={() => updateFilter({ order: isOldestFirst ? undefined : 'oldest' })}
          />
        )}
      </Row>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs } });
