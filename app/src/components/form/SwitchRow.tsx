import { View } from 'react-native';
import { createStyles, MIN_TARGET_SIZE, radius, spacing } from '@/styles';
import { Stack } from '../base/Layout';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is the switch, which gives it a full-size target and a single focus stop. */
export function SwitchRow({ label, description, value, onChange, disabled }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Stack fill gap="none">
        <Text variant="subheading">{label}</Text>
        {!!description && <Text variant="caption">{description}</Text>}
      </Stack>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={[styles.thumb, value && styles.checkedThumb]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TARGET_SIZE,
    borderRadius: radius.control,
  },
  track: {
    width: 52,
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.panel,
  },
  checkedTrack: { borderColor: colors.action, backgroundColor: colors.action },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.controlBorder },
  checkedThumb: { alignSelf: 'flex-end', backgroundColor: colors.onAction },
}));
