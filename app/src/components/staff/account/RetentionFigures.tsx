import type { RetentionPreview } from '@fingerpost/domain/routes/retention';
import { formatCount } from '@fingerpost/domain/text';
import { formatDate } from '@fingerpost/domain/time/format';
import { Card } from '@/components/base/Card';
import { ListRow } from '@/components/base/ListRow';
import { Text } from '@/components/base/Text';

export function RetentionFigures({ preview }: { preview: RetentionPreview }) {
  const { cutoff_date, report_count, photo_count, booking_count } = preview;
  return (
    <Card title={`Records from before ${formatDate(cutoff_date, 'shortWithYear')}`}>
      <ListRow
        icon="clipboard-text-clock-outline"
        title={formatCount(report_count, 'closed report')}
        subtitle="Removes the reporter, description, landmark, replies, private notes and followers."
      />
      <ListRow
        icon="image-outline"
        title={formatCount(photo_count, 'photo')}
        subtitle="Deletes the photos of those reports."
      />
      <ListRow
        icon="truck-outline"
        title={formatCount(booking_count, 'past booking')}
        subtitle="Removes the resident and street address."
      />
      <Text variant="caption">
        Categories, pins, statuses, dates and volumes stay, so the overview’s figures do not change. Open
        reports are never touched.
      </Text>
    </Card>
  );
}
