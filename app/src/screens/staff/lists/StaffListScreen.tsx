import { LIST_DESCRIPTIONS } from '@fingerpost/domain/lists/descriptions';
import { LIST_NAMES, type ListName } from '@fingerpost/domain/lists/names';
import { formatCount } from '@fingerpost/domain/text';
import { Button } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { QueryView } from '@/components/base/QueryView';
import { Screen } from '@/components/screen/Screen';
import { ImportExportActions } from '@/components/staff/imports/ImportExportActions';
import { LIST_APPEARANCES } from '@/components/staff/lists/listAppearance';
import { RecordList } from '@/components/staff/lists/rows/RecordList';
import { RecordToolbar } from '@/components/staff/lists/rows/RecordToolbar';
import { useRecordFilter } from '@/components/staff/lists/rows/useRecordFilter';
import { useListingContext, useStaffList } from '@/components/staff/lists/useStaffList';
import { useNavigate } from '@/hooks/useNavigate';
import type { ScreenProps } from '@/navigation/screenTable';
import { NotFoundScreen } from '@/screens/more/NotFoundScreen';

function StaffList({ listName }: { listName: ListName }) {
  const { navigateTo } = useNavigate();
  const query = useStaffList(listName);
  const context = useListingContext(listName);
  const recordFilter = useRecordFilter(listName, query.data, context);
  const { title, singular } = LIST_DESCRIPTIONS[listName];
  const { icon, emptyMessage } = LIST_APPEARANCES[listName];
  const recordCount = query.data?.length ?? 0;
  const addRecord = () => navigateTo('StaffRecord', { list: listName, id: 'new' });

  return (
    <Screen
      title={title}
      subtitle={recordCount > 0 ? formatCount(recordCount, singular, title.toLowerCase()) : undefined}
      appearance="staff"
      width="wide"
      actions={<ImportExportActions listName={listName} />}
      toolbar={
        recordCount > 0 && <RecordToolbar listName={listName} recordFilter={recordFilter} onAdd={addRecord} />
      }
      queries={[query]}
      isScrollable={recordCount === 0}
    >
      <QueryView query={query}>
        {() =>
          recordCount > 0 ? (
            <RecordList listName={listName} query={query} recordFilter={recordFilter} context={context} />
          ) : (
            <EmptyState icon={icon} title={`No ${title.toLowerCase()} yet`} message={emptyMessage}>
              <Button label={`Add ${singular}`} icon="plus" onPress={addRecord} />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}

export function StaffListScreen({ route }: ScreenProps<'StaffList'>) {
  const { list } = route.params;
  return LIST_NAMES.includes(list) ? <StaffList key={list} listName={list} /> : <NotFoundScreen />;
}
