import type { ListName } from '@fingerpost/domain/lists/names';
import { isImportListName } from '@fingerpost/domain/records/imports';
import { getExportRoute } from '@fingerpost/domain/routes/imports';
import { useNavigate } from '@/hooks/useNavigate';
import { ExportButton } from '../ExportButton';
import { StaffHeaderButton } from '../StaffHeaderButton';

/** The `actions` of a staff list's header. */
export function ImportExportActions({ listName }: { listName: ListName }) {
  const { navigateTo } = useNavigate();
  return (
    <>
      {isImportListName(listName) && (
        <StaffHeaderButton
          label="Import"
          icon="upload"

          onPress={() => navigateTo('StaffImport', { list: listName })}
        />
      )}
      <ExportButton route={getExportRoute(listName)} input={{}} />
    </>
  );
}
