import type { Route } from '@fingerpost/domain/routes/route';
import type { CallInput } from '@/lib/apiClient';
import { Button, type ButtonProps } from '../base/Button';
import { useDownload } from './useDownload';

interface DownloadButtonProps<R extends Route> extends Omit<ButtonProps, 'onPress' | 'isBusy'> {
  route: R;
  input: CallInput<R>;
}

export function DownloadButton<R extends Route>({ route, input, ...buttonProps }: DownloadButtonProps<R>) {
  return <Button {...useDownload(route, input)} {...buttonProps} />;
}
