import { useEffect, useState } from 'react';
import { SearchField } from '@/components/form/SearchField';
import type { QueueFilterState } from './useQueueFilter';

const DEBOUNCE_MS = 250;

export function QueueSearch({ filter: { q: urlText = '' }, updateFilter }: QueueFilterState) {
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
    const timeout = setTimeout(() => updateFilter({ q: text.trim() || undefined }), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [text, isInSync, updateFilter]);

  return (
    <SearchField
      label="Search reports"
      placeholder="Reference, words or email"
      value={text}
      onChangeText={setText}
    />
  );
}
