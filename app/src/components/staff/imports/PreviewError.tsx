import { View } from 'react-native';
import { Button } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { ApiError } from '@/lib/apiErrors';

export function PreviewError({ error, onRetry }: { error: Error; onRetry(): void }) {
  const isRefusal = error instanceof ApiError && error.status < 500;
  useAnnouncement(error.message);
  return (
    <View role="alert" aria-live="polite">
      <EmptyState
        icon="file-alert-outline"
        tone="warning"
        title="This could not be previewed"
        message={error.message}
      >
        {!isRefusal && <Button label="Retry" icon="refresh" variant="secondary" onPress={onRetry} />}
      </EmptyState>
    </View>
  );
}
