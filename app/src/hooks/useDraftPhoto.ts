import { useMutation, useQuery } from '@tanstack/react-query';
import { deleteDraftPhoto, readDraftPhoto, saveDraftPhoto } from '@/device/draftPhotos';
import { compressPhoto } from '@/device/photos';
import type { SourcePhoto } from '@/device/photoTypes';
import { PRIVATE_QUERIES } from '@/lib/queryCache';

/** Stores a draft's compressed photo on the device. */
export function useDraftPhoto(draftName: string) {
  const query = useQuery({
    queryKey: [...PRIVATE_QUERIES.queryKey, 'draftPhoto', draftName],
    queryFn: () => readDraftPhoto(draftName),
    staleTime: 'static',
    gcTime: 0,
  });
  const replacement = useMutation({
    async mutationFn(source: SourcePhoto | null) {
      if (source) await saveDraftPhoto(draftName, await compressPhoto(source));
      else await deleteDraftPhoto(draftName);
    },
    onSettled: () => query.refetch(),
  });

  return {
    photo: query.data ?? null,
    isBusy: query.isPending || replacement.isPending,
    /** Null removes the photo. */
    replacePhoto: replacement.mutateAsync,
  };
}

export type DraftPhotoState = ReturnType<typeof useDraftPhoto>;
