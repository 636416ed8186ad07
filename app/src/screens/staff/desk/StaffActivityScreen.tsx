import { overviewRoutes } from '@fingerpost/domain/routes/overview';
import { Chip } from '@/components/base/Chip';
import { ListPlaceholder } from '@/components/base/ListPlaceholder';
import { LoadMoreFooter } from '@/components/base/LoadMoreFooter';
import { ScreenList } from '@/components/list/ScreenList';
import { Screen } from '@/components/screen/Screen';
import { ActivityRow } from '@/components/staff/desk/ActivityRow';
import { ACTIVITY_SUBJECTS } from '@/components/staff/desk/activitySubjects';
import { useStaffOptions } from '@/components/staff/desk/useStaffOptions';
import { FilterBar } from '@/components/staff/filters/FilterBar';
import { FilterMenu } from '@/components/staff/filters/FilterMenu';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ScreenProps } from '@/navigation/screenTable';

const SUBJECT_OPTIONS = [{ value: undefined, label: 'Everything' }, ...ACTIVITY_SUBJECTS];

export function StaffActivityScreen({ route, navigation }: ScreenProps<'StaffActivity'>) {
  const filter = route.params ?? {};
  const entries = usePagedQuery(overviewRoutes.listActivity, { query: filter });
  const actorOptions = [{ value: undefined, label: 'Anyone' }, ...useStaffOptions()];

  const toolbar = (
    <FilterBar isFiltered={Object.values(filter).some(Boolean)} onClear={() => navigation.replaceParams({})}>
      <FilterMenu
        title="Who"
        options={actorOptions}
        value={filter.actor_id}
        onChange={(actor_id) => navigation.setParams({ actor_id })}
      />
      {filter.subject_id ? (
        <Chip
          label="This report only"
          isSelected
          onPress={() => navigation.setParams({ subject_id: undefined })}
        />
      ) : (
        <FilterMenu
          title="What"
          options={SUBJECT_OPTIONS}
          value={filter.subject_type}
          onChange={(subject_type) => navigation.setParams({ subject_type })}
        />
      )}
    </FilterBar>
  );

  return (
    <Screen
      title="Activity log"
      subtitle="Who changed what, and when"
      appearance="staff"
      isScrollable={false}
      queries={[entries]}
      toolbar={toolbar}
    >
      <ScreenList
        width="narrow"
        queries={[entries]}
        items={entries.data}
        getKey={({ id }) => id}
        renderItem={(item, index) => <ActivityRow entry={item} previousEntry={entries.data?.[index - 1]} />}
        placeholder={
          <ListPlaceholder
            query={entries}
            icon="history"
            title="No changes to show"
            message="Changes that staff make are listed here. If a filter is on, try another."
          />
        }
        footer={<LoadMoreFooter query={entries} />}
      />
    </Screen>
  );
}
