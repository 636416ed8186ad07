import type { WeeklyHours } from '@fingerpost/domain/records/guide';
import { getOpeningStatus, type LocalTime } from '@fingerpost/domain/rules/opening-hours';
import { formatOpeningStatus } from '@fingerpost/domain/rules/opening-hours-text';
import { createSlots } from '../../base/createSlots';
import { Text } from '../../base/Text';

interface OpeningStatusTextProps {
  hours: WeeklyHours;
  localTime: LocalTime;
  variant: 'label' | 'smallLabel';
}

const { SlotProvider, Slot } = createSlots<'text'>();

export function OpeningStatusText({ hours, localTime, variant }: OpeningStatusTextProps) {
  const status = getOpeningStatus(hours, localTime);
  return (
    <SlotProvider value={{ text: formatOpeningStatus(status, localTime) }}>
      <Text variant={variant} color={status.isOpen ? 'accentText' : 'warning'}>
        <Slot name="text" />
      </Text>
    </SlotProvider>
  );
}
