import type { PublicBusiness } from '@fingerpost/domain/records/guide';
import type { LocalTime } from '@fingerpost/domain/rules/opening-hours';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { spacing } from '@/styles';
import { Badge } from '../../base/Badge';
import { Card } from '../../base/Card';
import { createSlots } from '../../base/createSlots';
import { Row } from '../../base/Layout';
import { ListRow } from '../../base/ListRow';
import { Picture } from '../../base/Picture';
import { Text } from '../../base/Text';
import { OpeningStatusText } from '../business/OpeningStatusText';
import { getCategoryAppearance } from '../categoryAppearance';

const PICTURE_DELAY_MS = 400;

interface BusinessCardProps {
  business: PublicBusiness;
  localTime: LocalTime;
  hasOffer: boolean;
  distanceLabel: string | undefined;
  isSelected: boolean;
  onOpen(id: string): void;
}

const { SlotProvider, Slot } = createSlots<'picture' | 'title' | 'subtitle' | 'facts'>();

function BusinessPicture({ url, category }: { url: string | null; category: string }) {
  // Each keystroke gives the row another business, so its picture is not downloaded until typing pauses.
  const isSettled = useDebouncedValue(url, PICTURE_DELAY_MS) === url;
  return <Picture url={isSettled ? url : null} {...getCategoryAppearance(category)} width={68} />;
}

export const BusinessCard = memo(function BusinessCard({
  business,
  localTime,
  hasOffer,
  distanceLabel,
  isSelected,
  onOpen,
}: BusinessCardProps) {
  const openBusiness = useLatestCallback(() => onOpen(business.id));
  const openingStatus = business.weekly_hours && (
    <OpeningStatusText hours={business.weekly_hours} localTime={localTime} variant="smallLabel" />
  );
  const content = {
    picture: <BusinessPicture url={business.photo_url} category={business.category} />,
    title: business.name,
    subtitle: `${business.category} · ${business.address}`,
    facts:
      distanceLabel === undefined && !hasOffer ? (
        openingStatus
      ) : (
        <Row wrap gap="xs" style={styles.facts}>
          {openingStatus}
          {distanceLabel !== undefined && <Text variant="smallLabel">{distanceLabel}</Text>}
          {hasOffer && <Badge label="Offer" icon="tag" tone="warning" />}
        </Row>
      ),
  };

  return (
    <SlotProvider value={content}>
      <Card onPress={openBusiness} isSelected={isSelected} style={styles.card} testID="business-card">
        <ListRow
          title={<Slot name="title" />}
          subtitle={<Slot name="subtitle" />}
          leading={<Slot name="picture" />}
        >
          <Slot name="facts" />
        </ListRow>
      </Card>
    </SlotProvider>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.sm + spacing.xs },
  facts: { columnGap: spacing.sm },
});
