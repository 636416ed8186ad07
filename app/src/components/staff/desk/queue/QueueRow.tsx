import type { DeskReport } from '@fingerpost/domain/records/report-desk';
import { formatAge } from '@fingerpost/domain/time/format';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/base/Card';
import { IconText } from '@/components/base/IconText';
import { Row } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { Checkbox } from '@/components/form/Checkbox';
import { useFocusRef } from '@/hooks/useFocusRef';
import { useVillageTime } from '@/hooks/useVillage';
import { radius, spacing } from '@/styles';
import { formatReportTitle, formatStaffName } from '../deskLabels';
import { ReportBadges } from '../ReportBadges';

interface QueueRowProps {
  report: DeskReport;
  isOpen: boolean;
  isChecked: boolean;
  shouldFocus: boolean;
  onOpen(id: string): void;
  onToggle(id: string): void;
}

export const QueueRow = memo(function QueueRow({
  report,
  isOpen,
  isChecked,
  shouldFocus,
  onOpen,
  onToggle,
}: QueueRowProps) {
  const { now } = useVillageTime();
  const buttonRef = useFocusRef(shouldFocus);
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
