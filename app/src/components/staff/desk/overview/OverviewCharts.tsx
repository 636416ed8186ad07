import type { DateRange } from '@fingerpost/domain/records/common';
import type { Overview, ReportFigures } from '@fingerpost/domain/records/overview';
import { REPORT_CATEGORY_LABELS } from '@fingerpost/domain/records/reports';
import type { ReportFilter } from '@fingerpost/domain/schemas/report-filter';
import { formatDate } from '@fingerpost/domain/time/format';
import { Grid } from '@/components/base/Layout';
import { useNavigate } from '@/hooks/useNavigate';
import { useBreakpoints } from '@/styles';
import type { ChartData, ChartGroup } from '../../charts/chartData';
import { ChartCard } from './ChartCard';
import { CleanupChart } from './CleanupChart';
import { buildReceivedFilter, buildResolvedFilter, roundDays } from './reportFigures';

const VOLUME_SERIES: ChartData['series'] = [
  { name: 'Received', tone: 'info' },
  { name: 'Resolved', tone: 'success' },
];

function buildVolumeFilter(range: DateRange, seriesIndex: number): ReportFilter {
  return seriesIndex === 0 ? buildReceivedFilter(range) : buildResolvedFilter(range);
}

export function OverviewCharts({ overview }: { overview: Overview }) {
  const { navigateTo } = useNavigate();
  const { isDesk } = useBreakpoints();
  const { weeks, categories, totals } = overview;
  const noVolumeMessage =
    totals.received + totals.resolved === 0 && 'No report was received or resolved in this period.';

  function buildCategoryGroups(getValues: (figures: ReportFigures) => ChartGroup['values']): ChartGroup[] {
    return categories.map((figures) => ({
      label: REPORT_CATEGORY_LABELS[figures.category],
      values: getValues(figures),
    }));
  }

  function openWeek(weekIndex: number, seriesIndex: number): void {
    const week = weeks[weekIndex];
    if (week) navigateTo('StaffReports', buildVolumeFilter(week, seriesIndex));
  }

  function openCategory(categoryIndex: number, filter: ReportFilter): void {
    navigateTo('StaffReports', { ...filter, category: categories[categoryIndex]?.category });
  }

  return (
    <>
      <ChartCard
        label="Reports by week"
        emptyMessage={noVolumeMessage}
        groupHeading="Week"
        series={VOLUME_SERIES}
        groups={weeks.map(({ from, received, resolved }) => ({
          label: `From ${formatDate(from, 'short')}`,
          axisLabel: formatDate(from, 'short'),
          values: [received, resolved],
        }))}
        onSelect={openWeek}
      />
      <Grid columns={isDesk ? 2 : 1} gap="md">
        <ChartCard
          label="Reports by category"
          emptyMessage={noVolumeMessage}
          groupHeading="Category"
          series={VOLUME_SERIES}
          groups={buildCategoryGroups(({ received, resolved }) => [received, resolved])}
          onSelect={(categoryIndex, seriesIndex) =>
            openCategory(categoryIndex, buildVolumeFilter(overview, seriesIndex))
          }
        />
        <CleanupChart collectionDates={overview.collection_dates} />
        <ChartCard
          label="Median days by category"
          emptyMessage={totals.resolved === 0 && 'No report was resolved in this period.'}
          groupHeading="Category"
          series={[{ name: 'Days', tone: 'teal' }]}
          groups={buildCategoryGroups((figures) => [roundDays(figures.median_days_to_resolve)])}
          onSelect={(categoryIndex) => openCategory(categoryIndex, buildResolvedFilter(overview))}
        />
        <ChartCard
          label="Overdue by category"
          emptyMessage={
            totals.overdue === 0 && 'Nothing is overdue. Only categories that have a target count.'
          }
          groupHeading="Category"
          series={[{ name: 'Overdue', tone: 'danger' }]}
          groups={buildCategoryGroups(({ overdue }) => [overdue])}
          onSelect={(categoryIndex) => openCategory(categoryIndex, { overdue: 'true' })}
        />
      </Grid>
    </>
  );
}
