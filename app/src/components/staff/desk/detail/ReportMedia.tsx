import type { DeskReport } from '@fingerpost/domain/records/report-desk';
import { StyleSheet } from 'react-native';
import { Grid } from '@/components/base/Layout';
import { ReportPhoto } from '@/components/reports/ReportPhoto';
import { useBreakpoints } from '@/styles';
import { ReportMap } from '../ReportMap';

export function ReportMedia({ report }: { report: DeskReport }) {
  const { isPhone } = useBreakpoints();
  const hasPhoto = report.photo_path !== null;
  return (
    <Grid columns={hasPhoto && !isPhone ? 2 : 1}>
      {hasPhoto && <ReportPhoto reportId={report.id} />}
      <ReportMap openReport={report} style={styles.map} />
    </Grid>
  );
}

const styles = StyleSheet.create({ map: { flexGrow: 1, minHeight: 170 } });
