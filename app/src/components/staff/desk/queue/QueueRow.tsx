import type { DeskReport } from '@fingerpost/domain/records/report-desk';
import { formatAge } from '@fingerpost/domain/time/format';
import { memo, type Ref } from 'react';
import { StyleSheet, type View } from 'react-native';
import { Card } from '@/components/base/Card';
import { IconText } from '@/components/base/IconText';
import { Row } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { Checkbox } from '@/components/form/Checkbox';
import { useVillageTime } from '@/hooks/useVillage';
import { radius, spacing } from '@/styles';
import { formatReportTitle, formatStaffName } from '../deskLabels';
import { ReportBadges } from '../ReportBadges';

interface QueueRowProps {
  report: DeskReport;
  isOpen: boolean;
  isChecked: boolean;
  buttonRef?: Ref<View>;
  onOpen(id: string): void;
  onToggle(id: string): void;
}

export const QueueRow = memo(function QueueRow({
  report,
  isOpen,
  isChecked,
  buttonRef,
  onOpen,
  onToggle,
}: QueueRowProps) {
  const { now } = useVillageTime();
  return (
    <Card gap="none" padding="none" isSelected={isOpen} style={styles.card}>
      <Checkbox
        label={`Select ${report.reference}`}
        isLabelHidden
        isChecked={isChecked}
        onChange={() => onToggle(report.id)}
      />
      <Touchable
        ref={buttonRef}
        aria-current={isOpen}
        onPress={() => onOpen(report.id)}
        style={styles.button}
      >
        <Row wrap gap="xs" justify="space-between">
          <Text variant="label">{formatReportTitle(report)}</Text>
          <Text variant="caption">{formatAge(report.created_at, now)}</Text>
        </Row>
        <Text variant="caption" color="text" numberOfLines={2}>
          {report.description}
        </Text>
        <Row wrap gap="xs">
          <ReportBadges report={report} />
          {report.assignee_email !== null && (
            <IconText icon="account" text={formatStaffName(report.assignee_email)} />
          )}
        </Row>
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  // Visible overflow keeps the controls' focus rings whole.
  card: { flexDirection: 'row', overflow: 'visible' },
  button: {
    flex: 1,
    gap: spacing.xs,
    paddingVertical: spacing.sm + 2,
    paddingRight: spacing.sm + spacing.xs,
    borderRadius: radius.control,
  },
});
