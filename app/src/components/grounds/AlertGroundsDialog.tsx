import type { Ground } from '@fingerpost/domain/records/grounds';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useAppServices } from '@/hooks/useAppServices';
import { ApiError } from '@/lib/apiErrors';
import { saveProfileChanges } from '@/lib/profileRequests';
import { Button } from '../base/Button';
import { Dialog } from '../base/Dialog';
import { Stack } from '../base/Layout';
import { SegmentedControl } from '../base/SegmentedControl';
import { Checkbox } from '../form/Checkbox';
import { FieldError } from '../form/Field';

const SCOPE_OPTIONS = [
  { value: 'all', label: 'All grounds' },
  { value: 'chosen', label: 'Only some' },
];

interface AlertGroundsDialogProps {
  grounds: Ground[];
  /** Null means every ground, including any added later. */
  initialIds: string[] | null;
  onClose(): void;
}

export function AlertGroundsDialog({ grounds, initialIds, onClose }: AlertGroundsDialogProps) {
  const services = useAppServices();
  const [chosenIds, setChosenIds] = useState(initialIds);
  const save = useMutation({
    mutationFn: () => saveProfileChanges(services, { alert_ground_ids: chosenIds }),
    onSuccess: onClose,
  });
  const fieldError = save.error instanceof ApiError ? save.error.fields.alert_ground_ids : undefined;

  return (
    <Dialog
      title="Alert me about"
      onClose={onClose}
      actions={<Button label="Save" isBusy={save.isPending} onPress={save.mutate} />}
    >
      <SegmentedControl
        label="Grounds"
        options={SCOPE_OPTIONS}
        value={chosenIds ? 'chosen' : 'all'}
        onChange={(scope) => setChosenIds(scope === 'all' ? null : (chosenIds ?? initialIds ?? []))}
      />
      <FieldError message={fieldError ?? save.error?.message} />
      {chosenIds && (
        <Stack gap="none">
          {grounds.map(({ id, name }) => (
            <Checkbox
              key={id}
              label={name}
              isChecked={chosenIds.includes(id)}
              onChange={(isChecked) =>
                setChosenIds(isChecked ? [...chosenIds, id] : chosenIds.filter((chosenId) => chosenId !== id))
              }
            />
          ))}
        </Stack>
      )}
    </Dialog>
  );
}
