import type { DeskReport } from '@fingerpost/domain/records/report-desk';
import { reportActionRoutes } from '@fingerpost/domain/routes/report-actions';
import { formatCount } from '@fingerpost/domain/text';
import { useState } from 'react';
import { Button, type ButtonProps } from '@/components/base/Button';
import { OptionDialog } from '@/components/form/OptionDialog';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { showErrorToast, showToast } from '@/lib/toasts';
import { useStaffOptions } from './useStaffOptions';

interface AssignButtonProps extends Pick<ButtonProps, 'icon' | 'accessibleName' | 'style'> {
  reports: DeskReport[];
}

export function AssignButton({ reports, ...buttonProps }: AssignButtonProps) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const options = [...useStaffOptions(), { value: null, label: 'Nobody' }];
  const [assigneeId, ...otherAssigneeIds] = new Set(reports.map((report) => report.assignee_id));
  const assign = useRouteMutation(reportActionRoutes.changeMany, {
    onSuccess: (changedReports, { body }) =>
      showToast(
        `${formatCount(changedReports.length, 'report')} ${body.assignee_id ? 'assigned' : 'unassigned'}.`,
      ),
    onError: showErrorToast,
  });

  return (
    <>
      <Button
        {...buttonProps}
        label="Assign"
        variant="tinted"
        size="small"
        isBusy={assign.isPending}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <OptionDialog
          title="Assign to"
          options={options}
          value={otherAssigneeIds.length === 0 ? assigneeId : undefined}
          onSelect={(assignee_id) =>
            assign.mutate({ body: { ids: reports.map(({ id }) => id), assignee_id } })
          }
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
