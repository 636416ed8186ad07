import type { DeskReport } from '@fingerpost/domain/records/report-desk';
import { StyleSheet } from 'react-native';
import { ReportPhoto } from '@/components/reports/ReportPhoto';
import { ReportMap } from '../ReportMap';

export function ReportMedia({ report }: { report: DeskReport }) {
  return (
    <>
      {report.photo_path !== null && <ReportPhoto reportId={report.id} />}
      <ReportMap openReport={report} style={styles.map} />
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 170 } });
