import type { CalendarEntry } from '@fingerpost/domain/schemas/calendar-entry';
import { useMutation } from '@tanstack/react-query';
import { addToCalendar } from '@/device/calendar';
import { useAppServices } from '@/hooks/useAppServices';
import { useVillage } from '@/hooks/useVillage';
import { Button, type ButtonProps } from '../base/Button';

interface AddToCalendarButtonProps extends Pick<ButtonProps, 'variant'> {
  /** For a whole day, such as a cleanup, take the times from `getAllDayTimes`. */
  entry: CalendarEntry;
}

export function AddToCalendarButton({ entry, variant }: AddToCalendarButtonProps) {
  const { api } = useAppServices();
  const village = useVillage();
  const { mutate, isPending } = useMutation({ mutationFn: () => addToCalendar(entry, { village, api }) });
  return (
    <Button
      label="Add to calendar"
      icon="calendar-plus"
      variant={variant}
      isBusy={isPending}
      onPress={mutate}
    />
  );
}
