import { type Ref, useId } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { getTextStyle, useTheme } from '@/styles';
import { Field, type FieldProps, useControlStyles } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, isOptional, ...inputProps }: TextFieldProps) {
  const controlStyles = useControlStyles();
  const { colors } = useTheme();
  const descriptionId = useId();
  const isVerbatim = inputProps.inputMode === 'email' || inputProps.inputMode === 'url';
  return (
    <Field label={label} hint={hint} error={error} isOptional={isOptional} descriptionId={descriptionId}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={descriptionId}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.placeholderText}
        {...(isVerbatim && { autoCapitalize: 'none', autoCorrect: false })}
        // iOS scrolls a multiline field clear of the keyboard only if the field does not scroll itself.
        scrollEnabled={inputProps.numberOfLines !== undefined}
        {...inputProps}
        style={[
          controlStyles.box,
          controlStyles.text,
          inputProps.multiline && styles.multiline,
          !!error && controlStyles.invalid,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 112, lineHeight: getTextStyle('body').lineHeight, textAlignVertical: 'top' },
});
