import type { DeskReport } from '@fingerpost/domain/records/report-desk';
import { formatDateTime } from '@fingerpost/domain/time/format';
import { IconText } from '@/components/base/IconText';
import { Row, Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { useVillageTime } from '@/hooks/useVillage';
import { ReportBadges } from '../ReportBadges';

function describeReporter({ reporter_email, caller_name, caller_phone }: DeskReport): string {
  if (reporter_email) return `From ${reporter_email}`;
  return caller_phone
    ? `Phoned in by ${caller_name}, ${caller_phone}`
    : 'The reporter’s details have been removed';
}

export function ReportFacts({ report }: { report: DeskReport }) {
  const time = useVillageTime();
  return (
    <>
      <Row wrap gap="xs">
        <ReportBadges report={report} />
      </Row>
      <Text selectable>{report.description}</Text>
      <Stack gap="xs">
        {!!report.landmark && <IconText icon="map-marker-outline" text={report.landmark} />}
        <IconText icon="clock-outline" text={`Received ${formatDateTime(report.created_at, time)}`} />
        {report.due_at !== null && (
          <IconText icon="flag-outline" text={`Due ${formatDateTime(report.due_at, time)}`} />
        )}
        <IconText
          icon={report.caller_phone ? 'phone-outline' : 'email-outline'}
          text={describeReporter(report)}
        />
        {report.assignee_email !== null && (
          <IconText icon="account-outline" text={`Assigned to ${report.assignee_email}`} />
        )}
      </Stack>
    </>
  );
}
