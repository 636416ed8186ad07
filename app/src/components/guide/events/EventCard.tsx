import type { VillageEvent } from '@fingerpost/domain/records/guide';
import { formatEventTimes } from '@fingerpost/domain/rules/event-schedule';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTimeZone } from '@/hooks/useVillage';
import { spacing } from '@/styles';
import { Badge } from '../../base/Badge';
import { Card } from '../../base/Card';
import { IconText } from '../../base/IconText';
import { ListRow } from '../../base/ListRow';
import { Picture } from '../../base/Picture';
import { EVENT_APPEARANCE, IN_PROGRESS_BADGE } from './eventAppearance';

interface EventCardProps {
  event: VillageEvent;
  isInProgress: boolean;
  isSelected: boolean;
  onOpen(id: string): void;
}

export const EventCard = memo(function EventCard({
  event,
  isInProgress,
  isSelected,
  onOpen,
}: EventCardProps) {
  const timeZone = useTimeZone();
  return (
    <Card onPress={() => onOpen(event.id)} isSelected={isSelected} style={styles.card} testID="event-card">
      <ListRow
        title={event.title}
        leading={<Picture url={event.image_url} {...EVENT_APPEARANCE} width={80} />}
      >
        <IconText icon="clock-outline" text={formatEventTimes(event, timeZone)} />
        {event.venue !== '' && <IconText icon="map-marker-outline" text={event.venue} color="accentText" />}
        {isInProgress && <Badge {...IN_PROGRESS_BADGE} />}
      </ListRow>
    </Card>
  );
});

const styles = StyleSheet.create({ card: { padding: spacing.sm + spacing.xs } });
