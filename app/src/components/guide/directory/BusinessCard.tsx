import type { PublicBusiness } from '@fingerpost/domain/records/guide';
import type { LocalTime } from '@fingerpost/domain/rules/opening-hours';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { spacing } from '@/styles';
import { Badge } from '../../base/Badge';
import { Card } from '../../base/Card';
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

export const BusinessCard = memo(function BusinessCard({
  business,
  localTime,
  hasOffer,
  distanceLabel,
  isSelected,
  onOpen,
}: BusinessCardProps) {
  // Each keystroke gives the row another business, so its picture is not downloaded until typing pauses.
  const isSettled = useDebouncedValue(business.photo_url, PICTURE_DELAY_MS) === business.photo_url;
  const openingStatus = business.weekly_hours && (
    <OpeningStatusText hours={business.weekly_hours} localTime={localTime} variant="smallLabel" />
  );

  return (
    <Card
      onPress={() => onOpen(business.id)}
      isSelected={isSelected}
      style={styles.card}
      testID="business-card"
    >
      <ListRow
        title={business.name}
        subtitle={`${business.category} · ${business.address}`}
        leading={
          <Picture
            url={isSettled ? business.photo_url : null}
            {...getCategoryAppearance(business.category)}
            width={68}
          />
        }
      >
        {distanceLabel === undefined && !hasOffer ? (
          openingStatus
        ) : (
          <Row wrap gap="xs" style={styles.facts}>
            {openingStatus}
            {distanceLabel !== undefined && <Text variant="smallLabel">{distanceLabel}</Text>}
            {hasOffer && <Badge label="Offer" icon="tag" tone="warning" />}
          </Row>
        )}
      </ListRow>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.sm + spacing.xs },
  facts: { columnGap: spacing.sm },
});
