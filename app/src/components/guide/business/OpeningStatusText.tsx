import type { WeeklyHours } from '@fingerpost/domain/records/guide';
import { getOpeningStatus, type LocalTime } from '@fingerpost/domain/rules/opening-hours';
import { formatOpeningStatus } from '@fingerpost/domain/rules/opening-hours-text';
import { Text } from '../../base/Text';

interface OpeningStatusTextProps {
  hours: WeeklyHours;
  localTime: LocalTime;
  variant: 'label' | 'smallLabel';
}

export function OpeningStatusText({ hours, localTime, variant }: OpeningStatusTextProps) {
  const status = getOpeningStatus(hours, localTime);
  return (
    <Text variant={variant} color={status.isOpen ? 'accentText' : 'warning'}>
      {formatOpeningStatus(status, localTime)}
    </Text>
  );
}
