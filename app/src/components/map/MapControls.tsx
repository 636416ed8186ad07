import { StyleSheet } from 'react-native';
import { spacing } from '@/styles';
import { IconButton } from '../base/Button';
import { Stack } from '../base/Layout';
import { MAX_ZOOM, MIN_ZOOM } from './viewport';

interface MapControlsProps {
  zoom: number;
  onChangeZoom(zoom: number): void;
  onReset(): void;
}

export function MapControls({ zoom, onChangeZoom, onReset }: MapControlsProps) {
  return (
    <Stack gap="xs" style={styles.controls}>
      <IconButton
        label="Zoom in"
        icon="plus"
        variant="dark"
        onPress={() => onChangeZoom(Math.min(zoom + 1, MAX_ZOOM))}
      />
      <IconButton
        label="Zoom out"
        icon="minus"
        variant="dark"
        onPress={() => onChangeZoom(Math.max(zoom - 1, MIN_ZOOM))}
      />
      <IconButton label="Reset view" icon="image-filter-center-focus" variant="dark" onPress={onReset} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', top: spacing.sm, right: spacing.sm, pointerEvents: 'box-none' },
});
