import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, radius, spacing } from '@/styles';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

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
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[
            styles.dialog,
            { marginTop: insets.top + spacing.md, marginBottom: insets.bottom + spacing.md },
          ]}
        >
          <Row style={styles.inset}>
            <Text variant="heading" headingLevel={2} fill>
              {title}
            </Text>
            <IconButton label="Close" icon="close" onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={[styles.inset, styles.body]}
          >
            {children}
          </ScrollView>
          {actions && (
            <Row wrap justify="flex-end" style={styles.inset}>
              {actions}
            </Row>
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
  scroller: { flexGrow: 0 },
  body: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
}));
