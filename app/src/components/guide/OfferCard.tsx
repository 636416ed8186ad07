import type { PublicOffer } from '@fingerpost/domain/records/guide';
import { StyleSheet } from 'react-native';
import { useNavigate } from '@/hooks/useNavigate';
import { Card } from '../base/Card';
import { Chevron, ListRow } from '../base/ListRow';
import { Picture } from '../base/Picture';
import { getCategoryAppearance } from './categoryAppearance';
import { OfferExpiry } from './OfferExpiry';

export function OfferCard({ offer }: { offer: PublicOffer }) {
  const { navigateTo } = useNavigate();
  return (
    <Card onPress={() => navigateTo('BusinessDetail', { id: offer.business_id })} style={styles.card}>
      <ListRow
        title={offer.title}
        subtitle={offer.business_name}
        leading={
          <Picture
            url={offer.business_photo_url}
            {...getCategoryAppearance(offer.business_category)}
            width={62}
          />
        }
        trailing={<Chevron />}
      >
        <OfferExpiry offer={offer} />
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
