import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/styles';
import { Card } from '../base/Card';
import { EmptyState } from '../base/EmptyState';

/** A centered card for a screen with a single task: an explanation above its controls. */
export function PromptCard({ children, ...explanation }: ComponentProps<typeof EmptyState>) {
  return (
    <Card style={styles.card}>
      <View aria-live="polite" style={styles.explanation}>
        <EmptyState {...explanation} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: 460, alignSelf: 'center' },
  explanation: { margin: -spacing.md },
});
