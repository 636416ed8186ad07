import type { DeskReport } from '@fingerpost/domain/records/report-desk';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/base/Button';
import { IconBadge } from '@/components/base/IconBadge';
import { Row } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { REPORT_CATEGORY_APPEARANCES } from '@/components/reports/reportAppearance';
import { moveFocusTo } from '@/device/focus';
import { radius, spacing } from '@/styles';
import { formatReportTitle } from '../deskLabels';

interface ReportPaneHeaderProps {
  report: DeskReport;
  nextReport?: DeskReport;
  onOpenReport(id: string): void;
  onClose(): void;
}

/** Takes the focus on mount, which spares a keyboard user the rest of the queue. */
export function ReportPaneHeader({ report, nextReport, onOpenReport, onClose }: ReportPaneHeaderProps) {
  const titleRef = useRef<View>(null);
  useEffect(() => {
    if (titleRef.current) moveFocusTo(titleRef.current);
  }, []);

  return (
    <Row style={styles.header}>
      <IconBadge {...REPORT_CATEGORY_APPEARANCES[report.category]} size={36} />
      <View ref={titleRef} accessible tabIndex={-1} style={styles.title}>
        <Text variant="heading" headingLevel={2}>
          {formatReportTitle(report)}
        </Text>
      </View>
      {nextReport && (
        <Button
          label="Next"
          accessibleName="Next report"
          variant="quiet"
          size="small"
          icon="arrow-down"
          onPress={() => onOpenReport(nextReport.id)}
        />
      )}
      <IconButton label="Back to the queue" icon="close" onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.xs },
  title: { flex: 1, borderRadius: radius.control },
});
