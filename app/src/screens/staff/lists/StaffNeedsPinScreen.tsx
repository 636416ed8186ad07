import { formatCount } from '@fingerpost/domain/text';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/base/EmptyState';
import { QueryView } from '@/components/base/QueryView';
import { getColumnStyle, Screen } from '@/components/screen/Screen';
import { SplitView } from '@/components/screen/SplitView';
import { PendingPinList } from '@/components/staff/lists/pins/PendingPinList';
import { PinWorkspace } from '@/components/staff/lists/pins/PinWorkspace';
import { UndoPinBar } from '@/components/staff/lists/pins/UndoPinBar';
import { usePinQueue } from '@/components/staff/lists/pins/usePinQueue';
import { spacing, useBreakpoints } from '@/styles';

export function StaffNeedsPinScreen() {
  const queue = usePinQueue();
  const { query, pending, current, lastPinned } = queue;
  const hasSideList = useBreakpoints().isDesk && current !== undefined;

  const workspace = (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.workspace, !hasSideList && [getColumnStyle('wide'), styles.padded]]}
    >
      <QueryView query={query}>
        {() =>
          current ? (
            <PinWorkspace queue={queue} business={current} />
          ) : (
            <EmptyState
              icon="map-marker-check"
              title="Every business has a pin"
              message="Any that are added or imported without one will wait here, hidden from the directory."
            />
          )
        }
      </QueryView>
    </ScrollView>
  );

  return (
    <Screen
      title="Needs a pin"
      subtitle={current && `${formatCount(pending.length, 'business', 'businesses')} to go`}
      appearance="staff"
      width="wide"
      queries={[query]}
      isScrollable={false}
      footer={lastPinned && <UndoPinBar businessName={lastPinned.name} onUndo={queue.undoPin} />}
    >
      {hasSideList ? (
        <SplitView list={<PendingPinList queue={queue} />} detail={workspace} listWidth={360} />
      ) : (
        workspace
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  workspace: { flexGrow: 1, gap: spacing.sm },
  padded: { paddingVertical: spacing.sm },
});
