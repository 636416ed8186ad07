import type { CarPark } from '@fingerpost/domain/records/parking';
import { formatCount, formatNumber } from '@fingerpost/domain/text';
import { formatAge } from '@fingerpost/domain/time/format';
import { getShownStatus } from '@/hooks/useLiveParking';
import { useNow } from '@/hooks/useVillage';
import { typography } from '@/styles';
import { Badge } from '../base/Badge';
import { Gauge } from '../base/Gauge';
import { IconText } from '../base/IconText';
import { Row, Stack } from '../base/Layout';
import { Text } from '../base/Text';
import { BAND_TONES, getParkingBadge } from './parkingAppearance';

/** A car park's count, band and age, or the reason that it has no count. */
export function CarParkCount({ carPark, isLive = true }: { carPark: CarPark; isLive?: boolean }) {
  const { capacity, reported_at } = carPark;
  const now = useNow();
  const status = getShownStatus(carPark, now, isLive);
  const tone = BAND_TONES[status.band];

  if (!('freeSpaces' in status)) {
    return (
      <Row wrap align="baseline">
        <Text variant="title" color={tone}>
          {status.state === 'closed' ? 'Closed' : 'No live count'}
        </Text>
        <Text variant="caption">{formatCount(capacity, 'space')} in all</Text>
      </Row>
    );
  }

  const badge = getParkingBadge(status);
  return (
    <Stack gap="xs">
      <Row wrap justify="space-between">
        {/* Android gives a whole line the height of its last span, which would crop the figure. */}
        <Text color="mutedText" style={{ lineHeight: typography.display.lineHeight }}>
          <Text variant="display" color={tone}>
            {formatNumber(status.freeSpaces)}
          </Text>
          {` / ${formatNumber(capacity)} free`}
        </Text>
        {badge && <Badge {...badge} />}
      </Row>
      <Gauge testID="parking-band" fraction={status.freeSpaces / capacity} tone={tone} />
      <Row wrap justify="space-between">
        {reported_at && <Text variant="caption">updated {formatAge(reported_at, now)}</Text>}
        {status.state === 'stale' && (
          <IconText icon="clock-alert-outline" text="Data may be out of date" color="warning" />
        )}
      </Row>
    </Stack>
  );
}
