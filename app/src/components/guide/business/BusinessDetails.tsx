import type { PublicBusiness } from '@fingerpost/domain/records/guide';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalTime } from '@/hooks/useLocalTime';
import { usePublicList } from '@/hooks/usePublicList';
import { Card } from '../../base/Card';
import { Deferred } from '../../base/Deferred';
import { Stack } from '../../base/Layout';
import { ListRow } from '../../base/ListRow';
import { Text } from '../../base/Text';
import { ContactRows } from '../../contact/ContactRows';
import { VillageMap } from '../../map/VillageMap';
import { getCategoryAppearance } from '../categoryAppearance';
import { HeroCard } from '../HeroCard';
import { BusinessActions } from './BusinessActions';
import { toBusinessPins } from './businessPins';
import { HoursCard } from './HoursCard';
import { OfferCoupon } from './OfferCoupon';
import { OpeningStatusText } from './OpeningStatusText';

export function BusinessDetails({ business }: { business: PublicBusiness }) {
  const localTime = useLocalTime();
  const offers = usePublicList('offers').data?.filter((offer) => offer.business_id === business.id);
  const pins = useMemo(() => toBusinessPins([business]), [business]);

  return (
    <Stack>
      <HeroCard
        pictureUrl={business.photo_url}
        {...getCategoryAppearance(business.category)}
        eyebrow={business.category}
        title={business.name}
      >
        {business.weekly_hours && (
          <OpeningStatusText hours={business.weekly_hours} localTime={localTime} variant="label" />
        )}
        <BusinessActions business={business} />
        {business.description !== '' && <Text selectable>{business.description}</Text>}
      </HeroCard>
      <Deferred>
        {offers?.map((offer) => (
          <OfferCoupon key={offer.id} offer={offer} />
        ))}
        <HoursCard business={business} today={localTime.date} />
        <Card title="Address and contact" gap="sm">
          <VillageMap
            label={`Map of ${business.name}`}
            pins={pins}
            centre={business}
            isInteractive={false}
            style={styles.map}
          />
          <ListRow icon="map-marker" title={business.address} />
          <ContactRows phone={business.phone} website={business.website} />
        </Card>
      </Deferred>
    </Stack>
  );
}

const styles = StyleSheet.create({ map: { height: 180 } });
