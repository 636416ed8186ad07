import { GROUND_STATUS_LABELS, GROUND_STATUSES } from '@fingerpost/domain/records/grounds';
import { formatList } from '@fingerpost/domain/text';
import { getToday } from '@fingerpost/domain/time/calendar';
import { useController } from 'react-hook-form';
import { IconText } from '@/components/base/IconText';
import { SegmentedControl } from '@/components/base/SegmentedControl';
import { Text } from '@/components/base/Text';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormTextField } from '@/components/form/FormTextField';
import { useVillageTime } from '@/hooks/useVillage';
import { FormDialog } from '../FormDialog';
import { type GroundStatusFormProps, useGroundStatusForm } from './useGroundStatusForm';

const STATUS_OPTIONS = GROUND_STATUSES.map((value) => ({ value, label: GROUND_STATUS_LABELS[value] }));

export function GroundStatusDialog({ onClose, ...formProps }: GroundStatusFormProps & { onClose(): void }) {
  const today = getToday(useVillageTime());
  const { control, status, outcome, hasAlert, hasTypedNote, changeStatus, submitForm } =
    useGroundStatusForm(formProps);
  const inspection = useController({ control, name: 'next_inspection_at' });

  return (
    <FormDialog
      title="Set status"
      control={control}
      submitLabel={`Mark ${outcome}`}
      hasTypedText={hasTypedNote}
      onSubmit={submitForm}
      onClose={onClose}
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
    </FormDialog>
  );
}
