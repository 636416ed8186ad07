import type { Offer } from '@fingerpost/domain/records/guide';
import { View } from 'react-native';
import { createStyles, radius, spacing } from '@/styles';
import { Icon } from '../../base/Icon';
import { ListRow } from '../../base/ListRow';
import { OfferExpiry } from '../OfferExpiry';

export function OfferCoupon({ offer }: { offer: Offer }) {
  return (
    <View style={useStyles().coupon}>
      <ListRow
        title={offer.title}
        subtitle={offer.terms}
        leading={<Icon name="ticket-percent" size={32} color="warning" />}
      >
        <OfferExpiry offer={offer} />
      </ListRow>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  coupon: {
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.tones.warning.border,
    backgroundColor: colors.tones.warning.tint,
  },
}));
