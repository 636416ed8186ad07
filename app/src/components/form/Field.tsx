import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStyles, getTextStyle, radius, spacing, typography } from '@/styles';
import { IconText } from '../base/IconText';
import { Stack } from '../base/Layout';
import { Text } from '../base/Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
}

interface FieldLayoutProps extends FieldProps {
  /** The ID of the error or else the hint, for the control's `aria-describedby`. */
  descriptionId?: string;
  children: ReactNode;
}

/** The label, hint and error around a control. */
export function Field({ label, hint, error, isOptional, descriptionId, children }: FieldLayoutProps) {
  return (
    <Stack gap="xs">
      <Text variant="label">
        {label}
        {isOptional && <Text variant="caption"> (optional)</Text>}
      </Text>
      {children}
      <FieldError id={descriptionId} message={error} />
      {!!hint && (
        <Text id={error ? undefined : descriptionId} variant="caption">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

export function FieldError({ id, message }: { id?: string; message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View id={id} role="alert" aria-live="polite">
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
  text: {
    fontFamily: typography.body.fontFamily,
    fontSize: getTextStyle('body').fontSize,
    color: colors.text,
  },
}));
