import type { ReportWithHistory } from '@fingerpost/domain/records/reports';
import { isFullReport } from '@fingerpost/domain/rules/report-views';
import { formatDateTime } from '@fingerpost/domain/time/format';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigate } from '@/hooks/useNavigate';
import { useVillageTime } from '@/hooks/useVillage';
import { Button } from '../base/Button';
import { Card } from '../base/Card';
import { IconText } from '../base/IconText';
import { Stack } from '../base/Layout';
import { Text } from '../base/Text';
import { VillageMap } from '../map/VillageMap';
import { FollowingNotice } from './FollowingNotice';
import { NearestPlace } from './NearestPlace';
import { REPORT_CATEGORY_APPEARANCES } from './reportAppearance';
import { ReportHeading } from './ReportHeading';
import { ReportPhoto } from './ReportPhoto';
import { ReportTimeline } from './ReportTimeline';

export function ReportDetails({ report }: { report: ReportWithHistory }) {
  const { navigateTo } = useNavigate();
  const time = useVillageTime();
  const { id, reference, category, lat, lng } = report;
  const fullReport = isFullReport(report) ? report : null;
  const pins = useMemo(
    () => [{ id, name: reference, lat, lng, ...REPORT_CATEGORY_APPEARANCES[category] }],
    [id, reference, category, lat, lng],
  );

  return (
    <Stack>
      <Card>
        <ReportHeading report={report} caption={`Reported ${formatDateTime(report.created_at, time)}`} />
        {fullReport ? <Text selectable>{fullReport.description}</Text> : <FollowingNotice report={report} />}
        {!!fullReport?.previous_report_id && (
          <IconText icon="link-variant" text="Follows up an earlier report" />
        )}
      </Card>
      <Card title="Progress">
        <ReportTimeline history={report.history} />
        {report.status === 'resolved' && (
          <Button
            label="Still not fixed"
            icon="alert-circle-outline"
            variant="secondary"
            onPress={() => navigateTo('NewReport', { previous: id })}
          />
        )}
      </Card>
      {!!fullReport?.photo_path && (
        <Card title="Photo" gap="sm">
          <ReportPhoto reportId={id} />
        </Card>
      )}
      <Card title="Location" gap="sm">
        {fullReport?.landmark ? (
          <IconText icon="map-marker-outline" text={fullReport.landmark} />
        ) : (
          <NearestPlace lat={lat} lng={lng} />
        )}
        <VillageMap
          label="Map of the report"
          pins={pins}
          centre={pins[0]}
          isInteractive={false}
          style={styles.map}
        />
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({ map: { height: 200 } });
