import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { readStoredJson, writeStoredJson } from '@/lib/storage';
import { showToast } from '@/lib/toasts';

export type SavedKind = 'businesses' | 'events' | 'grounds';

const NO_IDS: string[] = [];

/** The records saved on this device. They belong to no account, so signing out keeps them. */
export function useSavedIds(kind: SavedKind) {
  const queryClient = useQueryClient();
  const storageKey = `saved:${kind}`;
  const readIds = async () => (await readStoredJson<string[]>(storageKey)) ?? NO_IDS;
  const { data: savedIds = NO_IDS } = useQuery({ queryKey: [storageKey], queryFn: readIds });

  const { mutate: toggleSaved } = useMutation({
    // Mutations in one scope run serially, so quick taps cannot overwrite each other.
    scope: { id: storageKey },
    async mutationFn(id: string) {
      const ids = await readIds();
      const nextIds = ids.includes(id) ? ids.filter((savedId) => savedId !== id) : [...ids, id];
      await writeStoredJson(storageKey, nextIds);
      queryClient.setQueryData([storageKey], nextIds);
    },
    onError: () => showToast('That could not be saved on this device.', 'danger'),
  });

  return { savedIds, toggleSaved };
}
