import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Text } from './Text';

/** A caption, such as a count of results, that screen readers announce when it changes. */
export function StatusText({ text }: { text: string }) {
  useAnnouncement(text);
  return (
    <Text variant="caption" aria-live="polite" testID="status-text">
      {text}
    </Text>
  );
}
