import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { createStyles, MIN_TARGET_SIZE, radius, spacing, useBreakpoints } from '@/styles';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Pick<TouchableProps, 'ref'> {
  label: string;
  isSelected: boolean;
  onPress(): void;
  icon?: IconName;
  /** `radio` when only one chip of its group can be selected; `button` when the chip opens a menu. */
  role?: 'checkbox' | 'radio' | 'button';
}

export function Chip({ ref, label, isSelected, onPress, icon, role = 'checkbox' }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onAction' : 'accentText';
  const { isLargeText } = useBreakpoints();
  const shownIcon = isSelected && role === 'checkbox' ? 'check' : !isLargeText && icon;
  return (
    <Touchable
      ref={ref}
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.pill, isSelected && styles.selectedPill]}>
        {shownIcon && <Icon name={shownIcon} size={17} color={color} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
        {role === 'button' && <Icon name="chevron-down" size={17} color={color} />}
      </Row>
    </Touchable>
  );
}

interface ChipGroupProps {
  label: string;
  children: ReactNode;
  role?: 'group' | 'radiogroup';
  /** Below desk width, scrolls sideways to the screen's edges instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup({ label, children, role = 'group', isScrollable = false }: ChipGroupProps) {
  const styles = useStyles();
  const shouldScroll = !useBreakpoints().isDesk && isScrollable;
  const group = (
    <Row role={role} aria-label={label} wrap={!shouldScroll} gap="none" style={{ columnGap: spacing.sm }}>
      {children}
    </Row>
  );
  if (!shouldScroll) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {group}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    flexShrink: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  pill: {
    minHeight: 36,
    paddingHorizontal: spacing.sm + spacing.xs,
    borderRadius: radius.bar,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  selectedPill: { backgroundColor: colors.action, borderColor: colors.action },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.md },
  scrollerContent: { paddingHorizontal: spacing.md },
}));
