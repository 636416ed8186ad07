import type { Route } from '@fingerpost/domain/routes/route';
import { useMutation } from '@tanstack/react-query';
import { saveFile } from '@/device/files';
import { useAppServices } from '@/hooks/useAppServices';
import type { CallInput } from '@/lib/apiClient';
import { showErrorToast } from '@/lib/toasts';

/** Returns the props of a button that fetches a file route. A browser saves the file; a phone opens its share sheet. */
export function useDownload<R extends Route>(route: R, input: CallInput<R>) {
  const { api } = useAppServices();
  const download = useMutation({
    mutationFn: async () => saveFile(await api.download(route, input)),
    onError: showErrorToast,
  });
  return { icon: 'download', isBusy: download.isPending, onPress: () => download.mutate() } as const;
}
