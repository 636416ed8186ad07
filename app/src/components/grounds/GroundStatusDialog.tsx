import { GROUND_STATUS_LABELS, GROUND_STATUSES } from '@fingerpost/domain/records/grounds';
import { formatList } from '@fingerpost/domain/text';
import { getToday } from '@fingerpost/domain/time/calendar';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useVillageTime } from '@/hooks/useVillage';
import { Dialog } from '../base/Dialog';
import { IconText } from '../base/IconText';
import { SegmentedControl } from '../base/SegmentedControl';
import { Text } from '../base/Text';
import { DateTimeField } from '../form/DateTimeField';
import { FormTextField } from '../form/FormTextField';
import { SubmitButton } from '../form/SubmitButton';
import { type GroundStatusFormProps, useGroundStatusForm } from './useGroundStatusForm';

const STATUS_OPTIONS = GROUND_STATUSES.map((value) => ({ value, label: GROUND_STATUS_LABELS[value] }));

export function GroundStatusDialog({ onClose, ...formProps }: GroundStatusFormProps & { onClose(): void }) {
  const today = getToday(useVillageTime());
  const { control, status, outcome, hasAlert, changeStatus, submitForm } = useGroundStatusForm(formProps);
  const inspection = useController({ control, name: 'next_inspection_at' });

  return (
    <Dialog
      title="Set status"
      onClose={onClose}
      actions={
        <SubmitButton
          control={control}
          label={`Mark ${outcome}`}
          onPress={submitForm}
          style={styles.submit}
        />
      }
    >
      <Text color="mutedText">{formatList(formProps.grounds.map(({ name }) => name))}</Text>
      <SegmentedControl label="Status" options={STATUS_OPTIONS} value={status} onChange={changeStatus} />
      <FormTextField control={control} name="note" label="Note" isOptional multiline />
      <DateTimeField
        label="Next inspection"
        isOptional
        minDate={today}
        value={inspection.field.value ?? null}
        onChange={inspection.field.onChange}
        error={inspection.fieldState.error?.message}
      />
      {hasAlert ? (
        <IconText icon="bell-outline" text="People with alerts on get one message." />
      ) : (
        <IconText icon="bell-off-outline" text="The status and note are unchanged, so no alert is sent." />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({ submit: { flex: 1 } });
