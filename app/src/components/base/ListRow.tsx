import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, radius, spacing, type Tone, useBreakpoints } from '@/styles';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Shown instead of the icon. */
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
  onPress?(): void;
}

export function Chevron() {
  if (useBreakpoints().isLargeText) return null;
  return <Icon name="chevron-right" size={22} color="mutedText" />;
}

export function RowIcon(props: { icon: IconName; tone?: Tone }) {
  if (useBreakpoints().isLargeText) return null;
  return <IconBadge {...props} />;
}

export function ListRow({ title, subtitle, icon, tone, leading, trailing, children, onPress }: ListRowProps) {
  const { isLargeText } = useBreakpoints();
  const style = [styles.row, isLargeText && styles.column];
  const content = (
    <>
      {leading ?? (icon && <RowIcon icon={icon} tone={tone} />)}
      <Stack fill={!isLargeText} style={[styles.text, isLargeText && styles.fullWidth]}>
        <Text variant="subheading">{title}</Text>
        {!!subtitle && <Text variant="caption">{subtitle}</Text>}
        {children}
      </Stack>
      {trailing ?? (onPress && <Chevron />)}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + spacing.xs,
    minHeight: MIN_TARGET_SIZE,
    borderRadius: radius.control,
  },
  column: { flexDirection: 'column', alignItems: 'flex-start' },
  text: { gap: 2 },
  fullWidth: { width: '100%' },
});
