import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radius, spacing, type Tone, useFontScale, useTheme } from '@/styles';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

// With less room than this, the action moves below the text.
const MIN_CONTENT_WIDTH = 170;

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
};

interface CalloutProps extends Pick<ViewProps, 'role' | 'style' | 'children'> {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** A control at the trailing edge. */
  action?: ReactNode;
}

/** A tinted message. Give it `role="alert"` when it appears in response to an action. */
export function Callout({ tone, icon, title, message, action, children, role, style }: CalloutProps) {
  const { tint, border } = useTheme().colors.tones[tone];
  const contentWidth = MIN_CONTENT_WIDTH * useFontScale();
  useAnnouncement(role && [title, message].filter(Boolean).join('. '));
  return (
    <Row
      wrap
      role={role}
      aria-live={role && 'polite'}
      style={[styles.callout, { backgroundColor: tint, borderColor: border }, style]}
    >
      <Row align="flex-start" style={[styles.content, { flexBasis: contentWidth }]}>
        <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information'} color={tone} />
        <Stack fill gap="xs">
          {!!title && (
            <Text variant="label" color={tone}>
              {title}
            </Text>
          )}
          {!!message && <Text variant="smallBody">{message}</Text>}
          {children}
        </Stack>
      </Row>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  callout: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  content: { flexGrow: 1, flexShrink: 1 },
});
