import { useState } from 'react';
import { TextField, type TextFieldProps } from './TextField';

interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> {
  value: number | null;
  /** Receives null when blank, and NaN, which number schemas reject, for text that is not a whole number. */
  onChange(value: number | null): void;
}

function parseWholeNumber(text: string): number | null {
  const digits = text.trim().replace(/[, ](?=\d{3}\b)/g, '');
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function NumberField({ value, onChange, ...textFieldProps }: NumberFieldProps) {
  const [typedText, setTypedText] = useState('');

  function updateText(text: string): void {
    setTypedText(text);
    onChange(parseWholeNumber(text));
  }

  return (
    <TextField
      inputMode="numeric"
      {...textFieldProps}
      value={Object.is(parseWholeNumber(typedText), value) ? typedText : String(value ?? '')}
      onChangeText={updateText}
    />
  );
}
