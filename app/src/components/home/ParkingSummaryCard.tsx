import type { CarPark } from '@fingerpost/domain/records/parking';
import { type ParkingSummary, summarizeParking } from '@fingerpost/domain/rules/parking';
import { formatCount, formatNumber } from '@fingerpost/domain/text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNavigate } from '@/hooks/useNavigate';
import type { QueryState } from '@/hooks/useRouteQuery';
import { useNow } from '@/hooks/useVillage';
import { createStyles, typography } from '@/styles';
import { Card } from '../base/Card';
import { Row, Stack } from '../base/Layout';
import { Chevron } from '../base/ListRow';
import { Skeleton } from '../base/Skeleton';
import { Text } from '../base/Text';

// Android gives a whole line the height of its last span, which would crop the figure.
const FIGURE_LINE_STYLE = { lineHeight: typography.hero.lineHeight };

function ParkingTotal({ summary }: { summary: ParkingSummary | null }) {
  if (!summary || summary.includedCount === 0) {
    return (
      <>
        <Text variant="title">Live data unavailable</Text>
        <Text variant="caption">See where the car parks are.</Text>
      </>
    );
  }
  const { freeSpaces, includedCount, excludedCount } = summary;
  return (
    <>
      <Text variant="subheading" style={FIGURE_LINE_STYLE}>
        <Text variant="hero" color="accentText">
          {formatNumber(freeSpaces)}
        </Text>{' '}
        {freeSpaces === 1 ? 'space' : 'spaces'} free
      </Text>
      <Text variant="caption">
        In {formatCount(includedCount, 'car park')}
        {excludedCount > 0 && ` · ${excludedCount} not counted (closed or no live count)`}
      </Text>
    </>
  );
}

export function ParkingSummaryCard({ carParks }: { carParks: QueryState<CarPark[]> }) {
  const styles = useStyles();
  const { navigateTo } = useNavigate();
  const now = useNow();
  const isOnline = useIsOnline();
  const isLoading = !carParks.data && !carParks.error;

  return (
    <Card onPress={() => navigateTo('Parking')} style={styles.card}>
      <Row>
        <Stack fill gap="none">
          <Text variant="eyebrow">Parking now</Text>
          {isLoading ? (
            <Skeleton rowCount={1} rowHeight={72} />
          ) : (
            <ParkingTotal summary={isOnline && carParks.data ? summarizeParking(carParks.data, now) : null} />
          )}
        </Stack>
        <Chevron />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    backgroundColor: colors.frostedSurface,
    backdropFilter: 'blur(12px)',
    boxShadow: shadows.floating,
  },
}));
