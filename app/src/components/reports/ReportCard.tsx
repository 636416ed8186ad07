import type { ResidentReport } from '@fingerpost/domain/records/reports';
import { isFullReport } from '@fingerpost/domain/rules/report-views';
import { formatAge } from '@fingerpost/domain/time/format';
import { useVillageTime } from '@/hooks/useVillage';
import { Card } from '../base/Card';
import { IconText } from '../base/IconText';
import { Text } from '../base/Text';
import { NearestPlace } from './NearestPlace';
import { ReportHeading } from './ReportHeading';

interface ReportCardProps {
  report: ResidentReport;
  isSelected: boolean;
  onPress(): void;
}

export function ReportCard({ report, isSelected, onPress }: ReportCardProps) {
  const { now } = useVillageTime();
  return (
    <Card gap="sm" isSelected={isSelected} onPress={onPress}>
      <ReportHeading report={report} caption={`${report.reference} · ${formatAge(report.created_at, now)}`} />
      {isFullReport(report) ? (
        <>
          <Text numberOfLines={2}>{report.description}</Text>
          {!!report.staff_reply && <IconText icon="message-text-outline" text="The council has replied" />}
        </>
      ) : (
        <>
          <NearestPlace lat={report.lat} lng={report.lng} />
          <IconText icon="bell-outline" text="Following" />
        </>
      )}
    </Card>
  );
}
