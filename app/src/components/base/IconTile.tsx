import { View } from 'react-native';
import { createStyles, radius, spacing } from '@/styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { SpringTouchable } from './Touchable';

/** A green shortcut tile, for use in a `Grid`. */
export function IconTile({ label, icon, onPress }: { label: string; icon: IconName; onPress(): void }) {
  const styles = useStyles();
  return (
    <SpringTouchable
      aria-label={label}
      onPress={onPress}
      containerStyle={styles.container}
      style={styles.tile}
    >
      <View style={styles.disc}>
        <Icon name={icon} size={24} color="white" />
      </View>
      <Text variant="label" color="white" align="center">
        {label}
      </Text>
    </SpringTouchable>
  );
}

const useStyles = createStyles(({ colors, shadows, isDark }) => ({
  container: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.translucentWhite,
    backgroundColor: isDark ? colors.roofGreen : colors.leafGreen,
    boxShadow: shadows.card,
  },
  disc: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.translucentWhite,
  },
}));
