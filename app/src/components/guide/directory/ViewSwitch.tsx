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
  if (!isCompact)
    return <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={onChange} />;
  return view === 'list' ? (
    <IconButton label="Show map" icon="map-outline" onPress={() => onChange('map')} />
  ) : (
    <IconButton label="Show list" icon="format-list-bulleted" onPress={() => onChange('list')} />
  );
}
