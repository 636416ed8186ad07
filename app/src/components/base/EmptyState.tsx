import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '@/styles';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Stack } from './Layout';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  tone?: Tone;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps) {
  return (
    <Stack align="center" style={styles.container}>
      <IconBadge icon={icon} tone={tone} size={64} />
      <Stack gap="xs" style={styles.text}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text color="mutedText" align="center">
          {message}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.lg, paddingHorizontal: spacing.sm, maxWidth: '100%' },
  text: { width: '100%', maxWidth: 380 },
});
