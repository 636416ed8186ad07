import type { Route } from '@fingerpost/domain/routes/route';
import { useDownload } from '@/components/files/useDownload';
import { HeaderButton } from '@/components/screen/HeaderButton';
import type { CallInput } from '@/lib/apiClient';

export function ExportButton<R extends Route>({ route, input }: { route: R; input: CallInput<R> }) {
  return <HeaderButton label="Export" {...useDownload(route, input)} />;
}
