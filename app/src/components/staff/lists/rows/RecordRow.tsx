import { getRecordTitle } from '@fingerpost/domain/lists/descriptions';
import type { ListName } from '@fingerpost/domain/lists/names';
import { getHiddenReason, type ListingContext } from '@fingerpost/domain/rules/hidden-reason';
import { formatAge } from '@fingerpost/domain/time/format';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { DateBlock } from '@/components/base/DateBlock';
import { Row, Stack } from '@/components/base/Layout';
import { Chevron } from '@/components/base/ListRow';
import { Picture } from '@/components/base/Picture';
import { Text } from '@/components/base/Text';
import { useNavigate } from '@/hooks/useNavigate';
import { spacing, useBreakpoints } from '@/styles';
import { HIDDEN_REASONS, LIST_APPEARANCES } from '../listAppearance';
import type { ListRecord } from '../useStaffList';
import { buildRowSummary } from './rowSummaries';

interface RecordRowProps {
  listName: ListName;
  record: ListRecord;
  context: ListingContext;
}

export const RecordRow = memo(function RecordRow({ listName, record, context }: RecordRowProps) {
  const { navigateTo } = useNavigate();
  const { isDesk, isLargeText } = useBreakpoints();
  const summary = buildRowSummary(listName, record, context);
  const {
    icon = LIST_APPEARANCES[listName].icon,
    tone = 'success',
    pictureUrl = null,
    date,
    badge,
  } = summary;
  const subtitle = summary.details.filter(Boolean).join(' · ');
  const hiddenReason = getHiddenReason(listName, record, context);
  const thumbnail =
    date && !pictureUrl ? (
      <DateBlock date={date} />
    ) : (
      <Picture url={pictureUrl} icon={icon} tone={tone} width={56} />
    );
  const badges = (badge || hiddenReason) && (
    <Row wrap gap="xs">
      {badge && <Badge {...badge} />}
      {hiddenReason && <Badge {...HIDDEN_REASONS[hiddenReason]} />}
    </Row>
  );

  return (
    <Card padding="sm" onPress={() => navigateTo('StaffRecord', { list: listName, id: record.id })}>
      <Row style={styles.row}>
        {!isLargeText && thumbnail}
        <Stack fill style={styles.text}>
          <Text variant="subheading">{getRecordTitle(listName, record)}</Text>
          {!!subtitle && (
            <Text variant="caption" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
          {!isDesk && badges}
        </Stack>
        {isDesk && badges}
        {isDesk && (
          <Text variant="caption" align="right" style={styles.age}>
            Edited {formatAge(record.updated_at, new Date(context.now))}
          </Text>
        )}
        <Chevron />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { columnGap: spacing.sm + spacing.xs },
  text: { rowGap: 2 },
  age: { minWidth: 130 },
});
