import type { VillageEvent } from '@fingerpost/domain/records/guide';
import { formatEventTimes, getListingDate, hasEventStarted } from '@fingerpost/domain/rules/event-schedule';
import { formatDate } from '@fingerpost/domain/time/format';
import { StyleSheet } from 'react-native';
import { useVillageTime } from '@/hooks/useVillage';
import { spacing } from '@/styles';
import { Badge } from '../../base/Badge';
import { IconText } from '../../base/IconText';
import { Row, Stack } from '../../base/Layout';
import { AddToCalendarButton } from '../../calendar/AddToCalendarButton';
import { SaveButton } from '../../saved/SaveButton';
import { ShareButton } from '../../share/ShareButton';
import { HeroCard } from '../HeroCard';
import { TextCard } from '../TextCard';
import { EVENT_APPEARANCE, IN_PROGRESS_BADGE } from './eventAppearance';

export function EventDetails({ event }: { event: VillageEvent }) {
  const time = useVillageTime();
  return (
    <Stack>
      <HeroCard
        pictureUrl={event.image_url}
        {...EVENT_APPEARANCE}
        eyebrow={formatDate(getListingDate(event, time), 'full')}
        title={event.title}
      >
        {hasEventStarted(event, time.now) && <Badge {...IN_PROGRESS_BADGE} />}
        <IconText variant="body" icon="clock-outline" text={formatEventTimes(event, time.timeZone)} />
        {event.venue !== '' && <IconText variant="body" icon="map-marker-outline" text={event.venue} />}
        <Row wrap style={styles.actions}>
          <Stack style={styles.mainAction}>
            <AddToCalendarButton entry={event} />
          </Stack>
          <Row>
            <SaveButton kind="events" id={event.id} name={event.title} />
            <ShareButton title={event.title} path={`/events/${event.id}`} />
          </Row>
        </Row>
      </HeroCard>
      <TextCard title="About" text={event.description} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  actions: { paddingTop: spacing.sm },
  mainAction: { flexGrow: 1, flexShrink: 1, maxWidth: 320 },
});
