import { useQuery } from '@tanstack/react-query';
import { useCallback, useId } from 'react';
import { PRIVATE_QUERIES } from '@/lib/queryCache';
import { deleteStoredValue, PRIVATE_KEY_PREFIX, readStoredJson, writeStoredJson } from '@/lib/storage';
import { showToast } from '@/lib/toasts';

const DRAFT_FORMAT_VERSION = 1;

interface StoredDraft<Values> {
  version: typeof DRAFT_FORMAT_VERSION;
  values: Values;
}

/** Stores a form's values on the device. `query.data` is the draft as it was on mount, or null. */
export function useDraft<Values>(draftName: string) {
  const key = `${PRIVATE_KEY_PREFIX}draft:${draftName}`;
  // A form that remounts at once must read storage again, not the copy from its earlier mount.
  const mountId = useId();
  const query = useQuery({
    queryKey: [...PRIVATE_QUERIES.queryKey, key, mountId],
    queryFn: async () => (await readStoredJson<StoredDraft<Values>>(key))?.values ?? null,
    staleTime: 'static',
    gcTime: 0,
  });

  const saveDraft = useCallback(
    (values: Values) =>
      writeStoredJson(key, { version: DRAFT_FORMAT_VERSION, values } satisfies StoredDraft<Values>).catch(
        () =>
          showToast(
            'Your draft could not be saved on this device. Keep this screen open until you send it.',
            'danger',
          ),
      ),
    [key],
  );
  const deleteDraft = useCallback(() => deleteStoredValue(key), [key]);

  return { query, saveDraft, deleteDraft };
}
