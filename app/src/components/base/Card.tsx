import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createStyleCache, createStyles, radius, spacing, type SpacingName } from '@/styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** A level-2 heading at the top of the card. */
  title?: string;
  gap?: SpacingName;
  padding?: SpacingName;
  /** Makes the whole card one button, which must then contain no other control. */
  onPress?(): void;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  children,
  title,
  gap = 'md',
  padding = 'md',
  onPress,
  isSelected,
  style,
  testID,
}: CardProps) {
  const styles = useStyles();
  const props = {
    testID,
    style: [styles.card, isSelected && styles.selected, getSpacingStyle(gap, padding), style],
    children: (
      <>
        {title !== undefined && (
          <Text variant="subheading" headingLevel={2}>
            {title}
          </Text>
        )}
        {children}
      </>
    ),
  };
  return onPress ? <Touchable {...props} aria-current={isSelected} onPress={onPress} /> : <View {...props} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const getSpacingStyle = createStyleCache((gap: SpacingName, padding: SpacingName) => ({
  gap: spacing[gap],
  padding: spacing[padding],
}));

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  selected: { borderColor: colors.action, backgroundColor: colors.panel },
  divider: { height: 1, backgroundColor: colors.border },
}));
