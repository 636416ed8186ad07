import type { Route } from '@fingerpost/domain/routes/route';
import { useDownload } from '@/components/files/useDownload';
import type { CallInput } from '@/lib/apiClient';
import { StaffHeaderButton } from './StaffHeaderButton';

export function ExportButton<R extends Route>({ route, input }: { route: R; input: CallInput<R> }) {
  return <StaffHeaderButton label="Export" {...useDownload(route, input)} />;
}
