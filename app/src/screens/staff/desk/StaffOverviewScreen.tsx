import {
  DEFAULT_OVERVIEW_WEEK_COUNT,
  OVERVIEW_WEEK_COUNTS,
  overviewRoutes,
} from '@fingerpost/domain/routes/overview';
import { keepPreviousData } from '@tanstack/react-query';
import { Stack } from '@/components/base/Layout';
import { QueryView } from '@/components/base/QueryView';
import { SegmentedControl } from '@/components/base/SegmentedControl';
import { Screen } from '@/components/screen/Screen';
import { OverviewCharts } from '@/components/staff/desk/overview/OverviewCharts';
import { OverviewTiles } from '@/components/staff/desk/overview/OverviewTiles';
import { formatDateRange } from '@/components/staff/filters/formatDateRange';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import type { ScreenProps } from '@/navigation/screenTable';
import { useBreakpoints } from '@/styles';

const PERIOD_OPTIONS = OVERVIEW_WEEK_COUNTS.map((value) => ({ value, label: `${value} weeks` }));

export function StaffOverviewScreen({ route, navigation }: ScreenProps<'StaffOverview'>) {
  const { isPhone } = useBreakpoints();
  const weeks =
    OVERVIEW_WEEK_COUNTS.find((count) => count === route.params?.weeks) ?? DEFAULT_OVERVIEW_WEEK_COUNT;
  const query = useRouteQuery(
    overviewRoutes.getOverview,
    { query: { weeks } },
    { placeholderData: keepPreviousData },
  );
  return (
    <Screen
      title="Overview"
      subtitle={query.data && formatDateRange(query.data)}
      appearance="staff"
      width="wide"
      queries={[query]}
    >
      <Stack align={isPhone ? 'stretch' : 'flex-start'}>
        <SegmentedControl
          label="Period"
          options={PERIOD_OPTIONS}
          value={weeks}
          onChange={(weekCount) => navigation.setParams({ weeks: weekCount })}
        />
      </Stack>
      <QueryView query={query}>
        {(overview) => (
          <>
            <OverviewTiles overview={overview} />
            <OverviewCharts overview={overview} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
