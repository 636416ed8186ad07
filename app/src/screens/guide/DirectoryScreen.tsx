import { useState } from 'react';
import { DirectoryPanel } from '@/components/guide/directory/DirectoryPanel';
import { type DirectoryView, ViewSwitch } from '@/components/guide/directory/ViewSwitch';
import { Screen } from '@/components/screen/Screen';
import { isMapAvailable } from '@/device/mapAvailability';
import { usePublicList } from '@/hooks/usePublicList';
import { useSearchableList } from '@/hooks/useSearchableList';
import type { ScreenProps } from '@/navigation/screenTable';
import { useBreakpoints } from '@/styles';

export function DirectoryScreen({ route, navigation }: ScreenProps<'Directory'>) {
  const { isDesk } = useBreakpoints();
  const [view, setView] = useState<DirectoryView>('list');
  const businesses = useSearchableList('businesses');
  const offers = usePublicList('offers');
  const queries = [businesses.query, offers];
  const hasViewSwitch = !isDesk && isMapAvailable();

  return (
    <Screen
      title="Directory"
      width="wide"
      queries={queries}
      isScrollable={false}
      actions={hasViewSwitch && <ViewSwitch view={view} onChange={setView} />}
    >
      <DirectoryPanel
        businesses={businesses}
        offers={offers}
        queries={queries}
        view={hasViewSwitch ? view : 'list'}
        selectedId={isDesk ? route.params?.selected : undefined}
        onDeselect={() => navigation.setParams({ selected: undefined })}
      />
    </Screen>
  );
}
