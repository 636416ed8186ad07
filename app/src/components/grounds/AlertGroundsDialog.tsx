import type { Ground } from '@fingerpost/domain/records/grounds';
import { accountRoutes } from '@fingerpost/domain/routes/account';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useAppServices } from '@/hooks/useAppServices';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { saveProfileChanges } from '@/lib/profileRequests';
import { Dialog } from '../base/Dialog';
import { Stack } from '../base/Layout';
import { SegmentedControl } from '../base/SegmentedControl';
import { Checkbox } from '../form/Checkbox';
import { FieldError } from '../form/Field';
import { SubmitButton } from '../form/SubmitButton';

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
  const { form, createSubmitHandler } = useSchemaForm(accountRoutes.update.body, {
    alert_ground_ids: initialIds,
  });
  const { field, fieldState } = useController({ control: form.control, name: 'alert_ground_ids' });
  const chosenIds = field.value;
  const submitForm = createSubmitHandler((changes) => saveProfileChanges(services, changes).then(onClose));

  return (
    <Dialog
      title="Alert me about"
      onClose={onClose}
      actions={
        <SubmitButton control={form.control} label="Save" onPress={submitForm} style={styles.submit} />
      }
    >
      <SegmentedControl
        label="Grounds"
        options={SCOPE_OPTIONS}
        value={chosenIds ? 'chosen' : 'all'}
        onChange={(scope) => field.onChange(scope === 'all' ? null : (chosenIds ?? initialIds ?? []))}
      />
      <FieldError message={fieldState.error?.message} />
      {chosenIds && (
        <Stack gap="none">
          {grounds.map(({ id, name }) => (
            <Checkbox
              key={id}
              label={name}
              isChecked={chosenIds.includes(id)}
              onChange={(isChecked) =>
                field.onChange(
                  isChecked ? [...chosenIds, id] : chosenIds.filter((chosenId) => chosenId !== id),
                )
              }
            />
          ))}
        </Stack>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({ submit: { flex: 1 } });
