import { getRecordTitle, LIST_DESCRIPTIONS } from '@fingerpost/domain/lists/descriptions';
import type { ListName } from '@fingerpost/domain/lists/names';
import { getHiddenReason } from '@fingerpost/domain/rules/hidden-reason';
import { Callout } from '@/components/base/Callout';
import { Grid, Stack } from '@/components/base/Layout';
import { useBreakpoints } from '@/styles';
import { FormScreen } from '../../FormScreen';
import { DeleteRecordButton } from '../actions/DeleteRecordButton';
import { RecordActions } from '../actions/RecordActions';
import { useIsUploadingPicture } from '../fields/usePictureUpload';
import { HIDDEN_REASONS } from '../listAppearance';
import { type ListRecord, useListingContext } from '../useStaffList';
import { getFormLayout, getFormWidth } from './formLayouts';
import { SectionCard } from './SectionCard';
import { useRecordEditor } from './useRecordEditor';

interface RecordFormProps {
  listName: ListName;
  /** Null for a new record. */
  record: ListRecord | null;
  initialValues: object;
}

export function RecordForm({ listName, record: openedRecord, initialValues }: RecordFormProps) {
  const { isDesk } = useBreakpoints();
  const context = useListingContext(listName);
  const editor = useRecordEditor(listName, openedRecord, initialValues);
  const isUploadingPicture = useIsUploadingPicture();
  const { record } = editor;
  const { singular } = LIST_DESCRIPTIONS[listName];
  const columns = getFormLayout(listName);

  function describeHiddenReason(candidate: ListRecord | null) {
    const reason = candidate && getHiddenReason(listName, candidate, context);
    return reason && HIDDEN_REASONS[reason];
  }

  const submitForm = editor.createSubmitHandler(async (values) => {
    const saved = await editor.saveRecord(values);
    const explanation = describeHiddenReason(saved)?.explanation ?? '';
    editor.closeForm(`Saved “${getRecordTitle(listName, saved)}”. ${explanation}`.trim());
  });
  const hiddenReason = describeHiddenReason(record);

  return (
    <FormScreen
      width={getFormWidth(listName)}
      title={record ? getRecordTitle(listName, record) : `New ${singular}`}
      subtitle={record ? `Edit ${singular}` : undefined}
      control={editor.form.control}
      submitLabel={`Save ${singular}`}
      isSubmitDisabled={isUploadingPicture}
      onSubmit={submitForm}
    >
      {hiddenReason && (
        <Callout
          tone={hiddenReason.tone}
          icon={hiddenReason.icon}
          title={hiddenReason.label}
          message={hiddenReason.explanation}
        />
      )}
      <RecordActions editor={editor} isPublic={!hiddenReason} />
      <Grid columns={isDesk ? columns.length : 1} gap="md">
        {columns.map((sections, index) => (
          <Stack key={index}>
            {sections.map((section) => (
              <SectionCard key={section[0]} editor={editor} section={section} />
            ))}
          </Stack>
        ))}
      </Grid>
      {record && <DeleteRecordButton editor={editor} record={record} />}
    </FormScreen>
  );
}
