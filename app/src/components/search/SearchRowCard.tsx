import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { spacing } from '@/styles';
import { Card } from '../base/Card';
import { createSlots } from '../base/createSlots';
import { Stack } from '../base/Layout';
import { ListRow, RowIcon } from '../base/ListRow';
import { Text } from '../base/Text';
import type { SearchRow } from './searchRows';

const { SlotProvider, Slot } = createSlots<'heading' | 'title' | 'subtitle' | 'icon'>();

export function SearchRowCard({ row, onPress }: { row: SearchRow; onPress(row: SearchRow): void }) {
  const { heading, title, subtitle, icon, tone } = row;
  const handlePress = useLatestCallback(() => onPress(row));
  const hasSubtitle = !!subtitle;
  const content = {
    heading: heading !== undefined && (
      <Text variant="heading" headingLevel={2} style={styles.heading}>
        {heading}
      </Text>
    ),
    title,
    subtitle,
    icon: <RowIcon icon={icon} tone={tone} />,
  };

  return (
    <SlotProvider value={content}>
      <Stack gap="sm">
        <Slot name="heading" />
        <Card onPress={handlePress} style={styles.card}>
          <ListRow
            title={<Slot name="title" />}
            subtitle={hasSubtitle && <Slot name="subtitle" />}
            leading={<Slot name="icon" />}
          />
        </Card>
      </Stack>
    </SlotProvider>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
  card: { padding: spacing.sm + spacing.xs },
});
