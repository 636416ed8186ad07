import type { Overview } from '@fingerpost/domain/records/overview';
import { formatNumber } from '@fingerpost/domain/text';
import { FigureTile } from '@/components/base/FigureTile';
import { Grid } from '@/components/base/Layout';
import { useNavigate } from '@/hooks/useNavigate';
import { useBreakpoints } from '@/styles';
import { buildReceivedFilter, buildResolvedFilter, roundDays } from './reportFigures';

export function OverviewTiles({ overview }: { overview: Overview }) {
  const { navigateTo } = useNavigate();
  const { isPhone } = useBreakpoints();
  const { received, resolved, median_days_to_resolve, overdue } = overview.totals;
  const openResolvedReports = () => navigateTo('StaffReports', buildResolvedFilter(overview));
  return (
    <Grid columns={isPhone ? 2 : 4}>
      <FigureTile
        figure={formatNumber(received)}
        label="Reports received"
        icon="inbox-arrow-down"
        tone="info"
        onPress={() => navigateTo('StaffReports', buildReceivedFilter(overview))}
      />
      <FigureTile
        figure={formatNumber(resolved)}
        label="Reports resolved"
        icon="check-circle"
        onPress={openResolvedReports}
      />
      <FigureTile
        figure={String(roundDays(median_days_to_resolve) ?? '–')}
        label="Median days to resolve"
        icon="timer-sand"
        tone="teal"
        onPress={openResolvedReports}
      />
      <FigureTile
        figure={formatNumber(overdue)}
        label="Overdue now"
        icon="clock-alert"
        tone={overdue > 0 ? 'danger' : 'neutral'}
        onPress={() => navigateTo('StaffReports', { overdue: 'true' })}
      />
    </Grid>
  );
}
