import { type ImportListName, isImportListName } from '@fingerpost/domain/records/imports';
import { Screen } from '@/components/screen/Screen';
import { ImportFooter } from '@/components/staff/imports/ImportFooter';
import { ImportIntroduction } from '@/components/staff/imports/ImportIntroduction';
import { ImportPreview } from '@/components/staff/imports/ImportPreview';
import { ImportResult } from '@/components/staff/imports/ImportResult';
import { useFileImport } from '@/hooks/useFileImport';
import type { ScreenProps } from '@/navigation/screenTable';
import { NotFoundScreen } from '../../more/NotFoundScreen';

export function StaffImportScreen({ route }: ScreenProps<'StaffImport'>) {
  const listName = route.params.list;
  return isImportListName(listName) ? (
    <ListImportScreen key={listName} listName={listName} />
  ) : (
    <NotFoundScreen />
  );
}

function ListImportScreen({ listName }: { listName: ImportListName }) {
  const fileImport = useFileImport(listName);
  const { file, chooseFile, result } = fileImport;
  const screenProps = {
    title: `Import ${listName}`,
    subtitle: file?.name,
    appearance: 'staff',
    width: 'wide',
  } as const;

  if (!file) {
    return (
      <Screen {...screenProps}>
        <ImportIntroduction listName={listName} onChooseFile={chooseFile} />
      </Screen>
    );
  }
  return (
    <Screen
      {...screenProps}
      isScrollable={false}
      footer={!result && <ImportFooter fileImport={fileImport} />}
    >
      {result ? (
        <ImportResult listName={listName} rows={result.rows} onChooseFile={chooseFile} />
      ) : (
        <ImportPreview key={file.id} fileImport={fileImport} />
      )}
    </Screen>
  );
}
