import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Text } from '../base/Text';

/** States how many results there are, and announces each change to screen readers. */
export function ResultCount({ text }: { text: string }) {
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return (
    <Text variant="caption" role="status" aria-live="polite" testID="result-count">
      {text}
    </Text>
  );
}
