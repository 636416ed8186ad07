import type { DeskReport } from '@fingerpost/domain/records/report-desk';
import { reportActionRoutes, type ReportUpdate } from '@fingerpost/domain/routes/report-actions';
import { formatCount } from '@fingerpost/domain/text';
import { useEffect, useState } from 'react';
import { Button } from '@/components/base/Button';
import { Dialog } from '@/components/base/Dialog';
import { Row } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { saveFocus } from '@/device/focusRestoration';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { showToast } from '@/lib/toasts';
import { AssignButton } from '../AssignButton';
import { ReplyForm } from '../ReplyForm';

export function BatchActions({ reports, onUpdated }: { reports: DeskReport[]; onUpdated(): void }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const changeMany = useRouteMutation(reportActionRoutes.changeMany);
  const countText = formatCount(reports.length, 'report');
  // An update removes these buttons, so the focus returns to the checkbox that showed them.
  useEffect(() => saveFocus(), []);

  async function sendUpdate(update: ReportUpdate): Promise<void> {
    await changeMany.mutateAsync({ body: { ...update, ids: reports.map(({ id }) => id) } });
    showToast(`${countText} updated.`);
    onUpdated();
  }

  return (
    <Row gap="xs">
      <AssignButton reports={reports} accessibleName={`Assign ${countText}`} />
      <Button
        label="Update"
        accessibleName={`Update ${countText}`}
        size="small"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog title={`Update ${countText}`} onClose={() => setIsDialogOpen(false)}>
          <Text color="mutedText">Each reporter is told the new status and gets the same reply.</Text>
          <ReplyForm draftName="batch-reply" reports={reports} onSend={sendUpdate} />
        </Dialog>
      )}
    </Row>
  );
}
