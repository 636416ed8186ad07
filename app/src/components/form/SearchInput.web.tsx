import { memo, useLayoutEffect, useRef } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

const MemoizedTextInput = memo(TextInput);

/** A controlled `TextInput` that a keystroke does not re-render, since the element already has the new `value`. */
export function SearchInput({ value = '', ...inputProps }: TextInputProps) {
  const inputRef = useRef<TextInput & HTMLInputElement>(null);
  useLayoutEffect(() => {
    if (inputRef.current && inputRef.current.value !== value) inputRef.current.value = value;
  }, [value]);
  return <MemoizedTextInput {...inputProps} ref={inputRef} />;
}
