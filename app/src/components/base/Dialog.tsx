import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, radius, spacing, useBreakpoints } from '@/styles';
import { IconButton } from './Button';
import { SCROLL_KEYBOARD_PROPS } from './keyboardProps';
import { Row, Stack } from './Layout';
import { FIXED_BAR_MAX_FONT_SCALE, MaxFontScaleContext, Text } from './Text';

interface DialogProps {
  title: string;
  /** Called by the close button, Escape and Android's Back button. */
  onClose(): void;
  actions?: ReactNode;
  children: ReactNode;
}

/** A modal dialog, open while it is mounted. It covers toasts, so it must show its own errors. */
export function Dialog({ title, onClose, actions, children }: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isCompact } = useBreakpoints();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" onAccessibilityEscape={onClose} style={styles.scrim}>
        <View
          style={[
            styles.dialog,
            { marginTop: insets.top + spacing.md, marginBottom: insets.bottom + spacing.md },
          ]}
        >
          <Row style={styles.inset}>
            <Text variant="heading" headingLevel={2} fill maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}>
              {title}
            </Text>
            <IconButton label="Close" icon="close" onPress={onClose} />
          </Row>
          <ScrollView
            {...SCROLL_KEYBOARD_PROPS}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={[styles.inset, styles.body]}
          >
            {/* A dialog that a fixed bar opens would otherwise inherit the bar's limit. */}
            <MaxFontScaleContext value={undefined}>{children}</MaxFontScaleContext>
          </ScrollView>
          {actions && (
            <Stack gap="sm" style={[styles.inset, !isCompact && styles.actionRow]}>
              <MaxFontScaleContext value={FIXED_BAR_MAX_FONT_SCALE}>{actions}</MaxFontScaleContext>
            </Stack>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.bar,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  inset: { paddingHorizontal: spacing.md + spacing.xs },
  actionRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  scroller: { flexGrow: 0 },
  body: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
}));
