import { GROUNDS_PATH } from '@fingerpost/domain/rules/ground-alerts';
import { summarizeGrounds } from '@fingerpost/domain/rules/ground-summary';
import { EmptyState } from '@/components/base/EmptyState';
import { Grid } from '@/components/base/Layout';
import { QueryView } from '@/components/base/QueryView';
import { GroundAlertsCard } from '@/components/grounds/GroundAlertsCard';
import { GroundCard } from '@/components/grounds/GroundCard';
import { SaveButton } from '@/components/saved/SaveButton';
import { Screen } from '@/components/screen/Screen';
import { ShareButton } from '@/components/share/ShareButton';
import { usePublicList } from '@/hooks/usePublicList';
import { useSavedIds } from '@/hooks/useSavedIds';
import { useVillage } from '@/hooks/useVillage';
import { useBreakpoints } from '@/styles';

const REFRESH_INTERVAL_MS = 60_000;

export function GroundsScreen() {
  const query = usePublicList('grounds', { refetchInterval: REFRESH_INTERVAL_MS });
  const village = useVillage();
  const { savedIds } = useSavedIds('grounds');
  const { isPhone } = useBreakpoints();
  const grounds = query.data ?? [];
  const savedFirst = [
    ...grounds.filter(({ id }) => savedIds.includes(id)),
    ...grounds.filter(({ id }) => !savedIds.includes(id)),
  ];
  const summary = summarizeGrounds(grounds);

  return (
    <Screen
      title="Grounds"
      subtitle={summary.status ? summary.headline : undefined}
      width="wide"
      queries={[query]}
      actions={<ShareButton title={`${village.name} grounds`} path={GROUNDS_PATH} />}
    >
      <QueryView query={query}>
        {() =>
          grounds.length === 0 ? (
            <EmptyState icon="soccer-field" title={summary.headline} message={summary.detail} />
          ) : (
            <>
              <GroundAlertsCard grounds={grounds} />
              <Grid columns={isPhone ? 1 : 2}>
                {savedFirst.map((ground) => (
                  <GroundCard
                    key={ground.id}
                    ground={ground}
                    trailing={<SaveButton kind="grounds" id={ground.id} name={ground.name} />}
                  />
                ))}
              </Grid>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
