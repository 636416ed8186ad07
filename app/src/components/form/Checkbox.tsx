import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, radius, spacing } from '@/styles';
import { Icon, type IconName } from '../base/Icon';
import { Stack } from '../base/Layout';
import { Text } from '../base/Text';
import { Touchable, type TouchableProps } from '../base/Touchable';

const ICONS: Record<'checkbox' | 'radio', { checked: IconName; unchecked: IconName }> = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
};

interface CheckboxProps extends Pick<TouchableProps, 'disabled' | 'isSelectionManual'> {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  role?: keyof typeof ICONS;
  /** Shows only the box; `label` remains its accessible name. */
  isLabelHidden?: boolean;
}

export function Checkbox({
  label,
  description,
  isChecked,
  onChange,
  role = 'checkbox',
  isLabelHidden,
  ...touchableProps
}: CheckboxProps) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={description}
      {...touchableProps}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
        size={26}
        color={isChecked ? 'action' : 'controlBorder'}
      />
      {!isLabelHidden && (
        <Stack fill gap="none">
          <Text>{label}</Text>
          {!!description && <Text variant="caption">{description}</Text>}
        </Stack>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
});
