import {
  type Ground,
  GROUND_STATUS_LABELS,
  GROUND_STATUSES,
  type GroundStatus,
} from '@fingerpost/domain/records/grounds';
import { groundConditionSchema, groundRoutes } from '@fingerpost/domain/routes/grounds';
import { isAlertDue } from '@fingerpost/domain/rules/ground-alerts';
import { getSharedCondition } from '@fingerpost/domain/rules/ground-condition';
import { formatCount, formatList } from '@fingerpost/domain/text';
import { getToday } from '@fingerpost/domain/time/calendar';
import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useVillageTime } from '@/hooks/useVillage';
import { ApiError } from '@/lib/apiErrors';
import { showToast } from '@/lib/toasts';
import { Dialog } from '../base/Dialog';
import { IconText } from '../base/IconText';
import { SegmentedControl } from '../base/SegmentedControl';
import { Text } from '../base/Text';
import { DateTimeField } from '../form/DateTimeField';
import { FormTextField } from '../form/FormTextField';
import { SubmitButton } from '../form/SubmitButton';

const STATUS_OPTIONS = GROUND_STATUSES.map((value) => ({ value, label: GROUND_STATUS_LABELS[value] }));

interface GroundStatusDialogProps {
  grounds: Ground[];
  initialStatus: GroundStatus;
  onSaved(): void;
  onClose(): void;
}

export function GroundStatusDialog({ grounds, initialStatus, onSaved, onClose }: GroundStatusDialogProps) {
  const time = useVillageTime();
  const { form, createSubmitHandler } = useSchemaForm(
    groundConditionSchema,
    getSharedCondition(grounds, initialStatus, time.now),
  );
  const [status, note] = useWatch({ control: form.control, name: ['status', 'note'] });
  const { dirtyFields } = form.formState;
  const outcome = `${formatCount(grounds.length, 'ground')} ${GROUND_STATUS_LABELS[status].toLowerCase()}`;
  const willAlert = grounds.some((ground) => isAlertDue(ground, { status, note: note?.trim() || null }));

  // A background refresh must not hide a colleague's change. After the refusal, saving again overrides it.
  const [groundsAtOpening, setGroundsAtOpening] = useState<Ground[] | null>(grounds);
  const save = useRouteMutation(groundRoutes.setStatus, {
    onSuccess() {
      showToast(`Marked ${outcome}.`);
      onSaved();
    },
    onError(error) {
      if (error instanceof ApiError && [404, 409].includes(error.status)) setGroundsAtOpening(null);
    },
  });
  const submitForm = createSubmitHandler((condition) => {
    const versions = (groundsAtOpening ?? grounds).map(({ id, version }) => ({ id, version }));
    return save.mutateAsync({ body: { ...condition, grounds: versions } });
  });

  /** A stored note explains the stored status, so it does not carry over to another. Typed text does. */
  function changeStatus(nextStatus: GroundStatus): void {
    const condition = getSharedCondition(grounds, nextStatus, time.now);
    form.setValue('status', nextStatus);
    for (const name of ['note', 'next_inspection_at'] as const) {
      if (!dirtyFields[name]) form.resetField(name, { defaultValue: condition[name] });
    }
  }

  return (
    <Dialog
      title="Set status"
      onClose={onClose}
      actions={
        <SubmitButton
          control={form.control}
          label={`Mark ${outcome}`}
          onPress={submitForm}
          style={styles.submit}
        />
      }
    >
      <Text>{formatList(grounds.map(({ name }) => name))}</Text>
      <SegmentedControl label="Status" options={STATUS_OPTIONS} value={status} onChange={changeStatus} />
      <FormTextField
        control={form.control}
        name="note"
        label="Note"
        isOptional
        onSubmitEditing={submitForm}
      />
      <Controller
        control={form.control}
        name="next_inspection_at"
        render={({ field, fieldState }) => (
          <DateTimeField
            label="Next inspection"
            isOptional
            minDate={getToday(time)}
            value={field.value ?? null}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      {willAlert ? (
        <IconText icon="bell-outline" text="People with alerts on get one message." />
      ) : (
        <IconText icon="bell-off-outline" text="The status and note are unchanged, so no alert is sent." />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({ submit: { flex: 1 } });
