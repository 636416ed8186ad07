import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, View } from 'react-native';
import { createStyles, radius, spacing } from '@/styles';

const FILL_DURATION_MS = 15_000;

/** Shows that one request is under way. With no measure of its progress, it slows down and never completes. */
export function ProgressBar({ label }: { label: string }) {
  const styles = useStyles();
  const [scaleX] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(scaleX, {
      toValue: 0.95,
      duration: FILL_DURATION_MS,
      easing: Easing.out(Easing.exp),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [scaleX]);

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.track}>
      <Animated.View style={[styles.fill, { transform: [{ scaleX }] }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: spacing.sm, borderRadius: radius.pill, backgroundColor: colors.panel, overflow: 'hidden' },
  fill: { flex: 1, backgroundColor: colors.action, transformOrigin: 'left' },
}));
