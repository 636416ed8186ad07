import type { DeskReport } from '@fingerpost/domain/records/report-desk';
import { useMemo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { type MapPin, VillageMap } from '@/components/map/VillageMap';
import { REPORT_CATEGORY_APPEARANCES, REPORT_STATUS_BADGES } from '@/components/reports/reportAppearance';
import { formatReportTitle } from './deskLabels';

interface ReportMapProps {
  reports?: DeskReport[];
  /** The map centers on this report, which need not be among `reports`. */
  openReport?: DeskReport;
  /** Without it the map is a still picture. */
  onOpenReport?(id: string): void;
  style: StyleProp<ViewStyle>;
}

function buildPin(report: DeskReport): MapPin {
  const { tone } = REPORT_STATUS_BADGES[report.status];
  const { icon } = REPORT_CATEGORY_APPEARANCES[report.category];
  return {
    id: report.id,
    name: formatReportTitle(report),
    lat: report.lat,
    lng: report.lng,
    tone,
    icon,
  };
}

export function ReportMap({ reports, openReport, onOpenReport, style }: ReportMapProps) {
  const pins = useMemo(() => {
    const otherReports = reports?.filter(({ id }) => id !== openReport?.id) ?? [];
    return (openReport ? [...otherReports, openReport] : otherReports).map(buildPin);
  }, [reports, openReport]);
  return (
    <VillageMap
      label={openReport ? `Map around ${openReport.reference}` : 'Map of the listed reports'}
      pins={pins}
      selectedPinId={openReport?.id}
      centre={openReport}
      isInteractive={onOpenReport !== undefined}
      onSelectPin={onOpenReport}
      style={style}
    />
  );
}
