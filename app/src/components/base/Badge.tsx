import { StyleSheet } from 'react-native';
import { radius, spacing, type Tone, useTheme } from '@/styles';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function Badge({ label, icon, tone }: BadgeProps) {
  const { tint, border } = useTheme().colors.tones[tone];
  return (
    // The outer row keeps the badge from stretching in a column.
    <Row style={styles.container}>
      <Row gap="xs" style={[styles.badge, { backgroundColor: tint, borderColor: border }]}>
        <Icon name={icon} size={14} color={tone} />
        <Text variant="smallLabel" color={tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.bar,
    borderWidth: 1,
  },
});
