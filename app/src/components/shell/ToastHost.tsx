import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStore } from '@/hooks/useStore';
import { toastStore } from '@/lib/toasts';
import { createStyles, radius, spacing } from '@/styles';
import { Button } from '../base/Button';
import { Callout } from '../base/Callout';

const BRIEF_DURATION_MS = 4_000;
const LONG_DURATION_MS = 9_000;

function hideToast(): void {
  toastStore.setState(null);
}

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useStore(toastStore);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(
      hideToast,
      toast.tone === 'success' && !toast.action ? BRIEF_DURATION_MS : LONG_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast]);

  function handleActionPress(): void {
    hideToast();
    toast?.action?.onPress();
  }

  return (
    // Without an action it ignores touches, so that it never blocks the bar beneath it.
    <View
      role="status"
      aria-live="polite"
      style={[styles.host, toast?.action && styles.interactiveHost, { top: insets.top + spacing.sm }]}
    >
      {toast && (
        <Callout
          tone={toast.tone}
          title={toast.message}
          style={styles.toast}
          action={
            toast.action && (
              <Button
                label={toast.action.label}
                variant="secondary"
                size="small"
                onPress={handleActionPress}
              />
            )
          }
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  host: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  interactiveHost: { pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: 58,
    borderRadius: radius.bar,
    boxShadow: shadows.floating,
  },
}));
