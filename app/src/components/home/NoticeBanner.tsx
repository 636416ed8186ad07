import type { Notice } from '@fingerpost/domain/records/guide';
import { formatDateTime } from '@fingerpost/domain/time/format';
import { useVillageTime } from '@/hooks/useVillage';
import { Callout } from '../base/Callout';
import { Text } from '../base/Text';

export function NoticeBanner({ notice }: { notice: Notice }) {
  const time = useVillageTime();
  return (
    <Callout
      role={notice.urgent ? 'alert' : undefined}
      tone={notice.urgent ? 'danger' : 'info'}
      icon={notice.urgent ? 'alert' : 'bullhorn'}
      title={notice.title}
      message={notice.body}
    >
      <Text variant="caption">
        {notice.urgent ? 'Urgent notice' : 'Notice'} · until {formatDateTime(notice.ends_at, time)}
      </Text>
    </Callout>
  );
}
