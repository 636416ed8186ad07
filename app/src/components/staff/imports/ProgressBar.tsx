import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { createStyles, radius, spacing } from '@/styles';

const SWEEP_DURATION_MS = 1400;

/** An indeterminate bar. An import is one transaction, so no part of it is done until all of it is. */
export function ProgressBar({ label }: { label: string }) {
  const styles = useStyles();
  const [position] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.loop(
      Animated.timing(position, { toValue: 1, duration: SWEEP_DURATION_MS, useNativeDriver: false }),
    );
    animation.start();
    return () => animation.stop();
  }, [position]);

  const left = position.interpolate({ inputRange: [0, 1], outputRange: ['-30%', '100%'] });
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.track}>
      <Animated.View style={[styles.segment, { left }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: spacing.sm, borderRadius: radius.pill, backgroundColor: colors.panel, overflow: 'hidden' },
  segment: { flex: 1, width: '30%', borderRadius: radius.pill, backgroundColor: colors.action },
}));
