import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CONTENT_WIDTHS, spacing, type Tone } from '@/styles';
import { Card } from '../base/Card';
import type { IconName } from '../base/Icon';
import { Stack } from '../base/Layout';
import { Picture } from '../base/Picture';
import { Text } from '../base/Text';

interface HeroCardProps {
  pictureUrl: string | null;
  icon: IconName;
  tone: Tone;
  eyebrow: string;
  title: string;
  children: ReactNode;
}

/** The first card of a detail. It holds the whole title, which the title bar may truncate. */
export function HeroCard({ pictureUrl, icon, tone, eyebrow, title, children }: HeroCardProps) {
  return (
    <Card padding="none" gap="none">
      <Picture
        url={pictureUrl}
        icon={icon}
        tone={tone}
        width={CONTENT_WIDTHS.narrow}
        style={pictureUrl ? styles.picture : styles.placeholder}
      />
      <Stack gap="sm" style={styles.body}>
        <Stack gap="none">
          <Text variant="eyebrow">{eyebrow}</Text>
          <Text variant="title">{title}</Text>
        </Stack>
        {children}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { height: 200 },
  placeholder: { height: 112 },
  body: { padding: spacing.md },
});
