import { LIST_DESCRIPTIONS } from '@fingerpost/domain/lists/descriptions';
import { LIST_NAMES, type ListName } from '@fingerpost/domain/lists/names';
import { buildDuplicateValues, buildInitialValues } from '@fingerpost/domain/lists/record-form';
import { getStaffListRoutes } from '@fingerpost/domain/routes/staff-lists';
import { capitalizeText } from '@fingerpost/domain/text';
import { getFormWidth } from '@/components/staff/lists/form/formLayouts';
import { RecordForm } from '@/components/staff/lists/form/RecordForm';
import { LoadingScreen } from '@/components/staff/LoadingScreen';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { useVillageTime } from '@/hooks/useVillage';
import type { ScreenProps } from '@/navigation/screenTable';
import { NotFoundScreen } from '@/screens/more/NotFoundScreen';

function StoredRecordForm({
  listName,
  id,
  isDuplicate,
}: {
  listName: ListName;
  id: string;
  isDuplicate: boolean;
}) {
  const time = useVillageTime();
  const query = useRouteQuery(getStaffListRoutes(listName).get, { id }, { staleTime: 0 });
  // Editing a cached copy would end in a version conflict, so the form waits for a fresh one.
  if (query.data && query.isFetchedAfterMount) {
    return isDuplicate ? (
      <RecordForm listName={listName} record={null} initialValues={buildDuplicateValues(query.data, time)} />
    ) : (
      <RecordForm listName={listName} record={query.data} initialValues={query.data} />
    );
  }
  return (
    <LoadingScreen
      title={capitalizeText(LIST_DESCRIPTIONS[listName].singular)}
      width={getFormWidth(listName)}
      query={query}
    />
  );
}

export function StaffRecordScreen({ route }: ScreenProps<'StaffRecord'>) {
  const { list, id, copy, business = null } = route.params;
  const time = useVillageTime();
  if (!LIST_NAMES.includes(list)) return <NotFoundScreen />;

  const key = `${list}/${id}`;
  const storedId = id === 'new' ? copy : id;
  return storedId ? (
    <StoredRecordForm key={key} listName={list} id={storedId} isDuplicate={id === 'new'} />
  ) : (
    <RecordForm
      key={key}
      listName={list}
      record={null}
      initialValues={{ ...buildInitialValues(list, time), business_id: business }}
    />
  );
}
