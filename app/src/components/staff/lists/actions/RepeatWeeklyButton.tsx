import type { FieldValues } from '@fingerpost/domain/lists/record-changes';
import type { CalendarDate } from '@fingerpost/domain/records/common';
import { eventSeriesRoutes } from '@fingerpost/domain/routes/event-series';
import type { TimeRange } from '@fingerpost/domain/rules/time-range';
import { formatCount } from '@fingerpost/domain/text';
import { useState } from 'react';
import { Button, type ButtonProps } from '@/components/base/Button';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { useIsUploadingPicture } from '../fields/usePictureUpload';
import type { RecordEditor } from '../form/useRecordEditor';
import { RepeatWeeklyDialog } from './RepeatWeeklyDialog';

type EventValues = FieldValues & TimeRange;

/** Saves the event's form, new or not, and then adds its weekly copies. */
export function RepeatWeeklyButton({
  editor,
  ...buttonProps
}: { editor: RecordEditor } & Partial<ButtonProps>) {
  const [eventValues, setEventValues] = useState<EventValues | null>(null);
  const repetition = useRouteMutation(eventSeriesRoutes.repeatWeekly);
  const isUploadingPicture = useIsUploadingPicture();
  const openDialog = editor.createSubmitHandler(async (values) => setEventValues(values as EventValues));

  async function repeatEvent(values: EventValues, until: CalendarDate): Promise<void> {
    const { id } = await editor.saveRecord(values).catch((error: Error) => {
      // A refused save is resolved in the form, which may by now hold a colleague's changes.
      setEventValues(null);
      editor.form.setError('root', { message: error.message });
      throw error;
    });
    const { length } = await repetition.mutateAsync({ id, body: { until } });
    editor.closeForm(
      length > 0
        ? `Saved, and added ${formatCount(length, 'more week')}.`
        : 'Saved. Those weeks were already there.',
    );
  }

  return (
    <>
      <Button
        {...buttonProps}
        label="Repeat weekly"
        icon="calendar-sync"
        disabled={isUploadingPicture}
        onPress={openDialog}
      />
      {eventValues && (
        <RepeatWeeklyDialog
          range={eventValues}
          onRepeat={(until) => repeatEvent(eventValues, until)}
          onClose={() => setEventValues(null)}
        />
      )}
    </>
  );
}
