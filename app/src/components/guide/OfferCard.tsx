import type { PublicOffer } from '@fingerpost/domain/records/guide';
import { getToday } from '@fingerpost/domain/time/calendar';
import { formatRelativeDate } from '@fingerpost/domain/time/format';
import { StyleSheet } from 'react-native';
import { useNavigate } from '@/hooks/useNavigate';
import { useVillageTime } from '@/hooks/useVillage';
import { Card } from '../base/Card';
import { IconText } from '../base/IconText';
import { Chevron, ListRow } from '../base/ListRow';
import { Picture } from '../base/Picture';
import { getCategoryAppearance } from './categoryAppearance';

export function OfferCard({ offer }: { offer: PublicOffer }) {
  const { navigateTo } = useNavigate();
  const lastDay = formatRelativeDate(offer.valid_to, getToday(useVillageTime()), 'medium');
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
        <IconText icon="tag-outline" text={`Last day: ${lastDay}`} color="accentText" />
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
