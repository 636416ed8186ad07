import { StyleSheet } from 'react-native';
import type { DateTimeInputProps } from './dateTimeInputProps';
import { useControlStyles } from './Field';

// Without a maximum, browsers accept six-digit years.
const MAX_DATE = '2199-12-31';

export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  minDate,
  descriptionId,
  isInvalid,
}: DateTimeInputProps) {
  const styles = useControlStyles();
  const { paddingHorizontal, paddingVertical, ...boxStyle } = StyleSheet.flatten(styles.box);
  return (
    <input
      type={mode}
      aria-label={label}
      aria-describedby={descriptionId}
      aria-invalid={isInvalid}
      {...(mode === 'date' && { min: minDate, max: MAX_DATE })}
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value || null)}
      style={{
        ...boxStyle,
        ...styles.text,
        ...(isInvalid && styles.invalid),
        paddingInline: paddingHorizontal,
        paddingBlock: paddingVertical,
        borderStyle: 'solid',
        boxSizing: 'border-box',
        width: '100%',
        // Safari on iOS otherwise ignores the width.
        appearance: 'none',
      }}
    />
  );
}
