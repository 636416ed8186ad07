import { StyleSheet, View } from 'react-native';
import { useBreakpoints } from '@/styles';
import { IconButton } from '../../base/Button';
import { type Option, SegmentedControl } from '../../base/SegmentedControl';

export type DirectoryView = 'list' | 'map';

const VIEW_OPTIONS: Option<DirectoryView>[] = [
  { value: 'list', label: 'List' },
  { value: 'map', label: 'Map' },
];

/** In a narrow window it is one button for the other view, so that the title bar stays on one line. */
export function ViewSwitch({ view, onChange }: { view: DirectoryView; onChange(view: DirectoryView): void }) {
  const { isCompact } = useBreakpoints();
  if (!isCompact) {
    return (
      <View style={styles.segments}>
        <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={onChange} />
      </View>
    );
  }
  return view === 'list' ? (
    <IconButton label="Show map" icon="map-outline" onPress={() => onChange('map')} />
  ) : (
    <IconButton label="Show list" icon="format-list-bulleted" onPress={() => onChange('list')} />
  );
}

// Yoga stretches a row of growing children to the available width.
const styles = StyleSheet.create({ segments: { width: 132 } });
