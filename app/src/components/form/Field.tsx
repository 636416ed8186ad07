import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStyles, radius, spacing, typography } from '@/styles';
import { IconText } from '../base/IconText';
import { Stack } from '../base/Layout';
import { Text } from '../base/Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
}

/** The label, hint and error around a control. */
export function Field({ label, hint, error, isOptional, children }: FieldProps & { children: ReactNode }) {
  return (
    <Stack gap="xs">
      <Text variant="label">
        {label}
        {isOptional && <Text variant="caption"> (optional)</Text>}
      </Text>
      {children}
      <FieldError message={error} />
      {!!hint && <Text variant="caption">{hint}</Text>}
    </Stack>
  );
}

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" aria-live="polite">
      <IconText icon="alert-circle" text={message} color="danger" />
    </View>
  );
}

/** The box that text inputs, selects and date fields share. */
export const useControlStyles = createStyles(({ colors }) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: spacing.sm + spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  invalid: { borderColor: colors.tones.danger.solid },
  // A line height misplaces the text of a single-line input on iOS.
  text: { fontFamily: typography.body.fontFamily, fontSize: typography.body.fontSize, color: colors.text },
}));
