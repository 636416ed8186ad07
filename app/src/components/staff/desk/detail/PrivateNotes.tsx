import type { DeskReportDetail } from '@fingerpost/domain/records/report-desk';
import { reportDeskRoutes } from '@fingerpost/domain/routes/report-desk';
import { formatDateTime } from '@fingerpost/domain/time/format';
import { randomUUID } from 'expo-crypto';
import { Card } from '@/components/base/Card';
import { Icon } from '@/components/base/Icon';
import { Row, Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { FormTextField } from '@/components/form/FormTextField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { useVillageTime } from '@/hooks/useVillage';
import { showToast } from '@/lib/toasts';
import { createStyles, spacing } from '@/styles';
import { formatStaffName } from '../deskLabels';
import { useDraftForm } from '../useDraftForm';

export function PrivateNotes({ report }: { report: DeskReportDetail }) {
  const styles = useStyles();
  const time = useVillageTime();
  const addNote = useRouteMutation(reportDeskRoutes.addNote, {
    onSuccess: () => showToast('Private note added.'),
  });
  const { form, submitForm } = useDraftForm(
    `report-note:${report.id}`,
    reportDeskRoutes.addNote.body,
    { text: '' },
    (body) => addNote.mutateAsync({ id: report.id, body }),
  );

  return (
    <Card gap="sm" style={styles.card}>
      <Row>
        <Icon name="lock" color="warning" />
        <Text variant="subheading" headingLevel={2} color="warning">
          Private notes
        </Text>
      </Row>
      {report.notes.map(({ id, text, author_email, at }) => (
        <Stack key={id} gap="none" style={styles.note}>
          <Text selectable>{text}</Text>
          <Text variant="caption">
            {formatStaffName(author_email)}, {formatDateTime(at, time)}
          </Text>
        </Stack>
      ))}
      <FormTextField
        control={form.control}
        name="text"
        label="Note for staff"
        hint="Residents never see these."
        multiline
        // A retry of the same text keeps its id, so the server stores it once.
        onChange={() => form.setValue('id', randomUUID())}
      />
      <SubmitButton
        control={form.control}
        label="Add private note"
        icon="lock-outline"
        variant="secondary"
        size="small"
        onPress={submitForm}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors: { tones } }) => ({
  card: { backgroundColor: tones.warning.tint, borderColor: tones.warning.border },
  note: { paddingBottom: spacing.sm, borderBottomWidth: 1, borderColor: tones.warning.border },
}));
