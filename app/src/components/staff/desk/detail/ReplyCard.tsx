import type { DeskReport } from '@fingerpost/domain/records/report-desk';
import { reportActionRoutes } from '@fingerpost/domain/routes/report-actions';
import { Button, IconButton } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Row, Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { useNavigate } from '@/hooks/useNavigate';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { showToast } from '@/lib/toasts';
import { useBreakpoints } from '@/styles';
import { ReplyForm } from '../ReplyForm';

function describeDelivery({ user_id, caller_phone }: DeskReport): string {
  if (user_id) return 'They are told by email and in the app.';
  return caller_phone ? 'A call goes on the To phone list.' : 'There is nobody to tell.';
}

export function ReplyCard({ report }: { report: DeskReport }) {
  const { navigateTo } = useNavigate();
  const EditButton = useBreakpoints().isPhone ? IconButton : Button;
  const changeStatus = useRouteMutation(reportActionRoutes.changeStatus, {
    onSuccess: () => showToast(`${report.reference} updated.`),
  });
  return (
    <Card gap="sm">
      <Row>
        <Stack fill gap="none">
          <Text variant="subheading" headingLevel={2}>
            Update the reporter
          </Text>
          <Text variant="caption">{describeDelivery(report)}</Text>
        </Stack>
        <EditButton
          label="Edit templates"
          icon="text-box-edit-outline"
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
