import type { PublicBusiness } from '@fingerpost/domain/records/guide';
import { StyleSheet } from 'react-native';
import { spacing } from '@/styles';
import { IconButton } from '../../base/Button';
import { DetailPane } from '../../screen/DetailPane';
import { BusinessDetails } from '../business/BusinessDetails';

/** At desk width, the selected business in place of the map. */
export function BusinessPane({ business, onClose }: { business: PublicBusiness; onClose(): void }) {
  return (
    <DetailPane label={business.name} shouldTakeFocus>
      <IconButton
        label={`Close ${business.name}`}
        icon="close"
        variant="dark"
        onPress={onClose}
        style={styles.closeButton}
      />
      <BusinessDetails business={business} />
    </DetailPane>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', top: spacing.xl, right: spacing.xl, zIndex: 1 },
});
