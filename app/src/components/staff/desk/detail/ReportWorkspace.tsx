import type { DeskReportDetail } from '@fingerpost/domain/records/report-desk';
import type { ReactNode } from 'react';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { ReportTimeline } from '@/components/reports/ReportTimeline';
import { useNavigate } from '@/hooks/useNavigate';
import { PrivateNotes } from './PrivateNotes';
import { RelatedReports } from './RelatedReports';
import { ReplyCard } from './ReplyCard';
import { ReportActions } from './ReportActions';
import { ReportFacts } from './ReportFacts';

interface ReportWorkspaceProps {
  report: DeskReportDetail;
  /** The photo and map, where they have no pane of their own. */
  media?: ReactNode;
  onOpenReport(id: string): void;
}

/** Everything that staff read and do on one report. Key it by the report's id. */
export function ReportWorkspace({ report, media, onOpenReport }: ReportWorkspaceProps) {
  const { navigateTo } = useNavigate();
  return (
    <>
      <Card gap="sm">
        <ReportFacts report={report} />
        {media}
        <ReportActions report={report} />
      </Card>
      <RelatedReports report={report} onOpenReport={onOpenReport} />
      <ReplyCard report={report} />
      <PrivateNotes report={report} />
      <Card title="What the reporter sees">
        <ReportTimeline history={report.history} />
        <Button
          label="Who changed what"
          icon="history"
          variant="tinted"
          size="small"
          onPress={() => navigateTo('StaffActivity', { subject_id: report.id })}
        />
      </Card>
    </>
  );
}
