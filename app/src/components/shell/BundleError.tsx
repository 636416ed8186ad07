import { loadLatestRelease } from '@/device/releases';
import { Button } from '../base/Button';
import { EmptyState } from '../base/EmptyState';

/** A chunk fails to load while offline, or after a release has replaced it. Reloading cures both. */
export function BundleError() {
  return (
    <EmptyState
      icon="cloud-download-outline"
      tone="warning"
      title="This part of the app could not be loaded"
      message="Check your connection, then reload. Your drafts are kept."
    >
      <Button label="Reload" icon="refresh" variant="secondary" onPress={loadLatestRelease} />
    </EmptyState>
  );
}
