import type { CalendarDate } from '@fingerpost/domain/records/common';
import { formatDate } from '@fingerpost/domain/time/format';
import { View } from 'react-native';
import { createStyles, radius, spacing } from '@/styles';
import { Text } from './Text';

export function DateBlock({ date }: { date: CalendarDate }) {
  return (
    <View style={useStyles().block}>
      <Text variant="eyebrow">{formatDate(date, 'month')}</Text>
      <Text variant="title">{formatDate(date, 'day')}</Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  block: {
    minWidth: 56,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.panel,
  },
}));
