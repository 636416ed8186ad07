import type { DeskReport } from '@fingerpost/domain/records/report-desk';
import { reportActionRoutes } from '@fingerpost/domain/routes/report-actions';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Row, Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { useNavigate } from '@/hooks/useNavigate';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { showToast } from '@/lib/toasts';
import { ReplyForm } from '../ReplyForm';

function describeDelivery({ user_id, caller_phone }: DeskReport): string {
  if (user_id) return 'They are told by email and in the app.';
  return caller_phone ? 'A call goes on the To phone list.' : 'There is nobody to tell.';
}

export function ReplyCard({ report }: { report: DeskReport }) {
  const { navigateTo } = useNavigate();
  const changeStatus = useRouteMutation(reportActionRoutes.changeStatus, {
    onSuccess: () => showToast(`${report.reference} updated.`),
  });
  return (
    <Card gap="sm">
      <Row wrap justify="space-between">
        <Stack gap="none" style={{ maxWidth: '100%' }}>
          <Text variant="subheading" headingLevel={2}>
            Update the reporter
          </Text>
          <Text variant="caption">{describeDelivery(report)}</Text>
        </Stack>
        <Button
          label="Edit templates"
          variant="quiet"
          size="small"
          onPress={() => navigateTo('StaffList', { list: 'reply-templates' })}
        />
      </Row>
      <ReplyForm
        draftName={`report-reply:${report.id}`}
        reports={[report]}
        onSend={(body) => changeStatus.mutateAsync({ id: report.id, body })}
      />
    </Card>
  );
}
