import { useEffect, useState } from 'react';
import { SearchField } from '@/components/form/SearchField';

const DEBOUNCE_MS = 250;

export interface FilterSearchProps {
  label: string;
  placeholder: string;
  /** The filter's `q`. */
  urlText?: string;
  /** Must be stable between renders. */
  onChange(changes: { q: string | undefined }): void;
}

/** Holds the text as it is typed, and reports it after a pause. */
export function FilterSearch({ urlText = '', onChange, ...fieldProps }: FilterSearchProps) {
  const [text, setText] = useState(urlText);
  const [previousUrlText, setPreviousUrlText] = useState(urlText);
  const isInSync = text.trim() === urlText;

  // The URL also changes without typing, as when the filter is cleared.
  if (urlText !== previousUrlText) {
    setPreviousUrlText(urlText);
    if (!isInSync) setText(urlText);
  }

  useEffect(() => {
    if (isInSync) return;
    const timeout = setTimeout(() => onChange({ q: text.trim() || undefined }), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [text, isInSync, onChange]);

  return <SearchField {...fieldProps} value={text} onChangeText={setText} />;
}
