import type { DeskReportDetail } from '@fingerpost/domain/records/report-desk';
import { reportActionRoutes } from '@fingerpost/domain/routes/report-actions';
import { isOpenStatus } from '@fingerpost/domain/rules/report-status';
import { useState } from 'react';
import { Button } from '@/components/base/Button';
import { Row } from '@/components/base/Layout';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { requestConfirmation } from '@/lib/confirmation';
import { showErrorToast, showToast } from '@/lib/toasts';
import { AssignButton } from '../AssignButton';
import { usePrintJobSheet } from '../print/usePrintJobSheet';
import { DuplicateDialog } from './DuplicateDialog';

const BUTTON_PROPS = { variant: 'tinted', size: 'small', style: { flexGrow: 1 } } as const;

export function ReportActions({ report }: { report: DeskReportDetail }) {
  const [isDuplicateDialogOpen, setIsDuplicateDialogOpen] = useState(false);
  const printJobSheet = usePrintJobSheet();
  const unmarkDuplicate = useRouteMutation(reportActionRoutes.unmarkDuplicate, {
    onSuccess: () => showToast(`${report.reference} is back in the queue.`),
    onError: showErrorToast,
  });

  async function separateReport(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Separate it from ${report.duplicate_of_reference}?`,
      message: 'The reporter is told that their report is now being handled on its own.',
      confirmLabel: 'Separate',
    });
    if (isConfirmed) unmarkDuplicate.mutate({ id: report.id });
  }

  return (
    <Row wrap>
      <AssignButton reports={[report]} icon="account-arrow-right-outline" style={BUTTON_PROPS.style} />
      {isOpenStatus(report.status) &&
        (report.duplicate_of_id ? (
          <Button
            {...BUTTON_PROPS}
            label="Not a duplicate"
            icon="call-split"
            isBusy={unmarkDuplicate.isPending}
            onPress={separateReport}
          />
        ) : (
          <Button
            {...BUTTON_PROPS}
            label="Mark duplicate"
            icon="call-merge"
            onPress={() => setIsDuplicateDialogOpen(true)}
          />
        ))}
      <Button
        {...BUTTON_PROPS}
        label="Job sheet"
        icon="printer-outline"
        isBusy={printJobSheet.isPending}
        onPress={() => printJobSheet.mutate(report)}
      />
      {isDuplicateDialogOpen && (
        <DuplicateDialog report={report} onClose={() => setIsDuplicateDialogOpen(false)} />
      )}
    </Row>
  );
}
