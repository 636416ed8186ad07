import type { ListName } from '@fingerpost/domain/lists/names';
import { isImportListName } from '@fingerpost/domain/records/imports';
import { getExportRoute } from '@fingerpost/domain/routes/imports';
import { Button } from '@/components/base/Button';
import { DownloadButton } from '@/components/files/DownloadButton';
import { useNavigate } from '@/hooks/useNavigate';

/** The `actions` of a staff list's header. */
export function ImportExportActions({ listName }: { listName: ListName }) {
  const { navigateTo } = useNavigate();
  return (
    <>
      {isImportListName(listName) && (
        <Button
          label="Import"
          icon="upload"
          variant="inverse"
          size="small"
          onPress={() => navigateTo('StaffImport', { list: listName })}
        />
      )}
      <DownloadButton
        label="Export"
        variant="inverse"
        size="small"
        route={getExportRoute(listName)}
        input={{}}
      />
    </>
  );
}
