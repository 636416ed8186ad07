import { type RedactedReport, REPORT_CATEGORY_LABELS } from '@fingerpost/domain/records/reports';
import { spacing, useBreakpoints } from '@/styles';
import { Badge } from '../base/Badge';
import { IconBadge } from '../base/IconBadge';
import { Row, Stack } from '../base/Layout';
import { Text } from '../base/Text';
import { REPORT_CATEGORY_APPEARANCES, REPORT_STATUS_BADGES } from './reportAppearance';

/** A report's category and status, above one line of `caption`. */
export function ReportHeading({ report, caption }: { report: RedactedReport; caption: string }) {
  const { isLargeText } = useBreakpoints();
  return (
    <Row style={{ gap: spacing.sm + spacing.xs }}>
      {!isLargeText && <IconBadge {...REPORT_CATEGORY_APPEARANCES[report.category]} />}
      <Stack fill gap="none">
        <Row wrap gap="xs" justify="space-between">
          <Text variant="subheading">{REPORT_CATEGORY_LABELS[report.category]}</Text>
          <Badge {...REPORT_STATUS_BADGES[report.status]} />
        </Row>
        <Text variant="caption">{caption}</Text>
      </Stack>
    </Row>
  );
}
