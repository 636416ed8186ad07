import type { ListName } from '@fingerpost/domain/lists/names';
import { isImportListName } from '@fingerpost/domain/records/imports';
import { getExportRoute } from '@fingerpost/domain/routes/imports';
import { HeaderButton } from '@/components/screen/HeaderButton';
import { useNavigate } from '@/hooks/useNavigate';
import { ExportButton } from '../ExportButton';

/** The `actions` of a staff list's header. */
export function ImportExportActions({ listName }: { listName: ListName }) {
  const { navigateTo } = useNavigate();
  return (
    <>
      {isImportListName(listName) && (
        <HeaderButton
          label="Import"
          icon="upload"

          onPress={() => navigateTo('StaffImport', { list: listName })}
        />
      )}
      <ExportButton route={getExportRoute(listName)} input={{}} />
    </>
  );
}
