import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { type LayoutChangeEvent, type StyleProp, View, type ViewStyle } from 'react-native';
import { isMapAvailable } from '@/device/mapAvailability';
import { buildChunkQuery } from '@/lib/chunkQuery';
import { createStyles, radius } from '@/styles';
import { Button } from '../base/Button';
import { Stack } from '../base/Layout';
import { Text } from '../base/Text';
import type { MapProps, MapSize } from './mapTypes';

export type { MapPin } from './mapTypes';

const MAP_CHUNK_QUERY = buildChunkQuery('map', () => import('./ClusteredMap'));

/** `style` must give the map a height or a flex. It renders nothing where `isMapAvailable()` is false. */
export function VillageMap({ style, ...mapProps }: MapProps & { style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const [size, setSize] = useState<MapSize | null>(null);
  const bundle = useQuery({ ...MAP_CHUNK_QUERY, enabled: size !== null });
  if (!isMapAvailable()) return null;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports a size of zero.
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View testID="village-map" onLayout={handleLayout} style={[styles.frame, style]}>
      {bundle.data && size ? (
        <bundle.data.ClusteredMap {...mapProps} size={size} />
      ) : bundle.error ? (
        <Stack fill gap="sm" align="center" justify="center">
          <Text variant="caption">The map could not be loaded.</Text>
          <Button label="Reload map" variant="secondary" size="small" onPress={bundle.refetch} />
        </Stack>
      ) : (
        <Stack fill accessible role="progressbar" aria-label="Loading" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    minHeight: 120,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
}));
