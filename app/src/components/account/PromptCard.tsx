import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/styles';
import { Card } from '../base/Card';
import { EmptyState } from '../base/EmptyState';
import { Stack } from '../base/Layout';

/** The card for a screen with a single task: an explanation above its controls. */
export function PromptCard({ children, ...explanation }: ComponentProps<typeof EmptyState>) {
  return (
    <Card>
      <Stack style={styles.column}>
        <View aria-live="polite" style={styles.explanation}>
          <EmptyState {...explanation} />
        </View>
        {children}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 440, alignSelf: 'center', paddingVertical: spacing.sm },
  explanation: { marginVertical: -spacing.md, marginHorizontal: -spacing.sm },
});
