import type { Route } from '@fingerpost/domain/routes/route';
import { useMutation } from '@tanstack/react-query';
import { saveFile } from '@/device/files';
import { useAppServices } from '@/hooks/useAppServices';
import type { CallInput } from '@/lib/apiClient';
import { showErrorToast } from '@/lib/toasts';
import { Button, type ButtonProps } from '../base/Button';

interface DownloadButtonProps<R extends Route> extends Omit<ButtonProps, 'onPress' | 'isBusy'> {
  route: R;
  input: CallInput<R>;
}

/** Fetches a file route. A browser saves the file; a phone opens its share sheet. */
export function DownloadButton<R extends Route>({ route, input, ...buttonProps }: DownloadButtonProps<R>) {
  const { api } = useAppServices();
  const download = useMutation({
    mutationFn: async () => saveFile(await api.download(route, input)),
    onError: showErrorToast,
  });
  return (
    <Button icon="download" {...buttonProps} isBusy={download.isPending} onPress={() => download.mutate()} />
  );
}
