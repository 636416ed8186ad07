import { LIMITS, MEGABYTE } from '@fingerpost/domain/limits';
import { pictureRoutes } from '@fingerpost/domain/routes/pictures';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { pickPicture } from '@/device/picturePicker';
import { useAppServices } from '@/hooks/useAppServices';
import { showToast } from '@/lib/toasts';

const mutationKey = ['pictureUpload'];

export const PICTURE_RULE = `A JPEG, PNG or WebP picture of up to ${LIMITS.staffImageBytes / MEGABYTE} MB.`;

export function useIsUploadingPicture(): boolean {
  return useIsMutating({ mutationKey }) > 0;
}

export function usePictureUpload(onUploaded: (url: string) => void) {
  const { api } = useAppServices();
  const upload = useMutation({
    mutationKey,
    async mutationFn(file: Blob) {
      if (file.size > LIMITS.staffImageBytes) throw new Error('That picture is too large.');
      onUploaded((await api.call(pictureRoutes.upload, { file })).url);
    },
  });

  async function choosePicture(): Promise<void> {
    const file = await pickPicture().catch(() =>
      showToast('That could not be opened as a picture.', 'danger'),
    );
    if (file) upload.mutate(file);
  }

  return { choosePicture, isUploading: upload.isPending, uploadError: upload.error?.message };
}
