import type { LibraryItem } from '@fingerpost/domain/records/library';
import { Badge, type BadgeProps } from '../base/Badge';
import { Card } from '../base/Card';
import { Icon, type IconName } from '../base/Icon';
import { ListRow } from '../base/ListRow';

const FORMAT_ICONS: [pattern: RegExp, icon: IconName][] = [
  [/electronic|computer/i, 'tablet'],
  [/spoken/i, 'headphones'],
  [/music/i, 'music-note'],
  [/video/i, 'movie-open-outline'],
  [/magazine/i, 'newspaper-variant-outline'],
  [/map/i, 'map-outline'],
];

function getAvailabilityBadge(available: boolean | null): BadgeProps {
  if (available === null) return { label: 'Check catalogue', icon: 'help-circle-outline', tone: 'neutral' };
  return available
    ? { label: 'Available', icon: 'check-circle', tone: 'success' }
    : { label: 'Not available', icon: 'clock-outline', tone: 'warning' };
}

export function LibraryItemCard({ item, onPress }: { item: LibraryItem; onPress(): void }) {
  const icon = FORMAT_ICONS.find(([pattern]) => pattern.test(item.format))?.[1] ?? 'book-open-variant';
  return (
    <Card onPress={onPress}>
      <ListRow
        icon={icon}
        tone="teal"
        title={item.title}
        subtitle={[item.author, item.format].filter(Boolean).join(' · ')}
        trailing={<Icon name="open-in-new" color="mutedText" />}
      >
        <Badge {...getAvailabilityBadge(item.available)} />
      </ListRow>
    </Card>
  );
}
