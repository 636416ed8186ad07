import { formatNumber } from '@fingerpost/domain/text';
import { View } from 'react-native';
import { createStyles, MIN_TARGET_SIZE, radius, spacing } from '@/styles';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import type { PinCluster } from './clusters';
import { MapMarker } from './MapMarker';

export function ClusterMarker({ cluster, onPress }: { cluster: PinCluster; onPress?(): void }) {
  const styles = useStyles();
  const count = formatNumber(cluster.pinCount);
  return (
    <MapMarker
      position={cluster}
      contentKey={count}
      accessibleName={`Group of ${count} pins`}
      onPress={onPress}
    >
      <View style={styles.disc}>
        {/* The icon distinguishes a number of pins from a car park's count. */}
        <Icon name="map-marker-multiple" size={13} color="paleGreen" />
        <Text variant="smallLabel" color="white" maxFontSizeMultiplier={1}>
          {count}
        </Text>
      </View>
    </MapMarker>
  );
}

const useStyles = createStyles(({ colors }) => ({
  disc: {
    minWidth: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    paddingTop: 2,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.paleGreen,
    backgroundColor: colors.deepGreen,
  },
}));
