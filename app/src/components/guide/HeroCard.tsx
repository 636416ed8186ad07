import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { CONTENT_WIDTHS, spacing, type Tone, useBreakpoints } from '@/styles';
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
  const pictureStyle = useBreakpoints().isPhone ? styles.picture : styles.widePicture;
  const pictureWidth = Math.min(useWindowDimensions().width, CONTENT_WIDTHS.narrow);
  return (
    <Card padding="none" gap="none">
      <Picture
        url={pictureUrl}
        icon={icon}
        tone={tone}
        width={pictureWidth}
        style={pictureUrl ? pictureStyle : styles.placeholder}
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
  widePicture: { height: 280 },
  placeholder: { height: 112 },
  body: { padding: spacing.md },
});
