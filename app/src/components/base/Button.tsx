import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { type ColorName, createStyles, MIN_TARGET_SIZE, radius, spacing, useColor } from '@/styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { SpringTouchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onAction',
  secondary: 'accentText',
  quiet: 'accentText',
  tinted: 'accentText',
  danger: 'danger',
  /** For use on a deep-green header. */
  inverse: 'white',
  /** For use on a map. */
  dark: 'white',
} satisfies Record<string, ColorName>;

interface BaseButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof CONTENT_COLORS;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export interface ButtonProps extends BaseButtonProps {
  icon?: IconName;
  size?: 'regular' | 'small';
  isBusy?: boolean;
  /** Distinguishes buttons that share a label. It must start with `label`. */
  accessibleName?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  size = 'regular',
  disabled,
  isBusy = false,
  accessibleName,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  const spinnerColor = useColor(color);
  return (
    <SpringTouchable
      aria-label={accessibleName ?? label}
      aria-busy={isBusy}
      disabled={disabled}
      // A busy button stays enabled, since disabling it would drop the keyboard focus.
      onPress={() => !isBusy && onPress()}
      containerStyle={style}
      style={[styles.button, styles[size], styles[variant]]}
    >
      {isBusy ? (
        <ActivityIndicator color={spinnerColor} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant={size === 'small' ? 'label' : 'subheading'} color={color} align="center">
        {label}
      </Text>
    </SpringTouchable>
  );
}

/** A round button. `label` is its accessible name. */
export function IconButton({
  label,
  icon,
  onPress,
  variant = 'tinted',
  disabled,
  style,
}: BaseButtonProps & { icon: IconName }) {
  const styles = useStyles();
  return (
    <SpringTouchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      containerStyle={style}
      style={[styles.button, styles.round, styles[variant]]}
    >
      <Icon name={icon} size={22} color={CONTENT_COLORS[variant]} />
    </SpringTouchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  regular: { minHeight: 50, paddingHorizontal: spacing.md + spacing.xs, paddingVertical: spacing.sm },
  small: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.sm + spacing.xs,
    paddingVertical: spacing.xs,
  },
  round: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, borderRadius: radius.pill },
  primary: { backgroundColor: colors.action, boxShadow: shadows.card },
  secondary: { backgroundColor: colors.surface, borderColor: colors.tones.success.border },
  quiet: {},
  tinted: { backgroundColor: colors.panel },
  danger: { backgroundColor: colors.tones.danger.tint, borderColor: colors.tones.danger.border },
  inverse: { backgroundColor: colors.translucentWhite },
  dark: { backgroundColor: colors.deepGreen, borderColor: colors.treeGreen, boxShadow: shadows.floating },
}));
