import { type Ground, GROUND_STATUS_LABELS, type GroundStatus } from '@fingerpost/domain/records/grounds';
import { groundConditionSchema, groundRoutes } from '@fingerpost/domain/routes/grounds';
import { isAlertDue } from '@fingerpost/domain/rules/ground-alerts';
import {
  applyConditionChange,
  type ConditionChange,
  getSharedCondition,
} from '@fingerpost/domain/rules/ground-condition';
import { formatCount } from '@fingerpost/domain/text';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useVillageTime } from '@/hooks/useVillage';
import { ApiError } from '@/lib/apiErrors';
import { showToast } from '@/lib/toasts';

export interface GroundStatusFormProps {
  grounds: Ground[];
  initialStatus: GroundStatus;
  onSaved(): void;
}

export function useGroundStatusForm({ grounds, initialStatus, onSaved }: GroundStatusFormProps) {
  const { now } = useVillageTime();
  const { form, createSubmitHandler } = useSchemaForm(
    groundConditionSchema,
    getSharedCondition(grounds, initialStatus, now),
  );
  const [status, typedNote] = useWatch({ control: form.control, name: ['status', 'note'] });
  const { dirtyFields } = useFormState({ control: form.control });
  const outcome = `${formatCount(grounds.length, 'ground')} ${GROUND_STATUS_LABELS[status].toLowerCase()}`;

  /** Omits the untouched fields, so that closing every ground keeps the note of one that was already closed. */
  function selectEdits({ note, next_inspection_at }: Partial<ConditionChange>): ConditionChange {
    return {
      status,
      ...(dirtyFields.note && { note }),
      ...(dirtyFields.next_inspection_at && { next_inspection_at }),
    };
  }

  /** A stored note explains the stored status, so it does not carry over to another. Typed text does. */
  function changeStatus(nextStatus: GroundStatus): void {
    const condition = getSharedCondition(grounds, nextStatus, now);
    form.setValue('status', nextStatus);
    for (const name of ['note', 'next_inspection_at'] as const) {
      if (!dirtyFields[name]) form.resetField(name, { defaultValue: condition[name] });
    }
  }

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
  const submitForm = createSubmitHandler((values) => {
    const versions = (groundsAtOpening ?? grounds).map(({ id, version }) => ({ id, version }));
    return save.mutateAsync({ body: { ...selectEdits(values), grounds: versions } });
  });

  const pendingChange = selectEdits({ note: typedNote?.trim() || null });
  const hasAlert = grounds.some((ground) => isAlertDue(ground, applyConditionChange(ground, pendingChange)));

  return {
    control: form.control,
    status,
    outcome,
    hasAlert,
    hasTypedNote: dirtyFields.note,
    changeStatus,
    submitForm,
  };
}
