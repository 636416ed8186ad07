import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { loadLatestRelease, watchForRelease } from '@/device/releases';
import { spacing } from '@/styles';
import { Button } from '../base/Button';
import { Callout } from '../base/Callout';

/** Offers a new release instead of reloading unasked, which would interrupt a form. */
export function ReleaseBanner() {
  const [isReleaseReady, setIsReleaseReady] = useState(false);
  useEffect(() => watchForRelease(() => setIsReleaseReady(true)), []);
  if (!isReleaseReady) return null;
  return (
    <Callout
      role="alert"
      tone="info"
      icon="update"
      title="A new version is ready"
      action={<Button label="Update" size="small" onPress={loadLatestRelease} />}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { margin: spacing.sm, paddingVertical: spacing.xs } });
