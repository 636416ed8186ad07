import { formatCount } from '@fingerpost/domain/text';
import type { QueryState } from '@/hooks/useRouteQuery';
import { Button } from '../base/Button';
import { Callout } from '../base/Callout';
import { EmptyState } from '../base/EmptyState';
import { Stack } from '../base/Layout';
import { Skeleton } from '../base/Skeleton';
import { StatusText } from '../base/StatusText';

/** Says how many results there are, and whether any list is missing from them. */
export function SearchStatus({
  matchCount,
  queries,
}: {
  matchCount: number;
  queries: QueryState<unknown>[];
}) {
  const unloadedQueries = queries.filter(({ data }) => data === undefined);
  const failedQueries = unloadedQueries.filter(({ error }) => error !== null);

  if (failedQueries.length > 0) {
    const retryQueries = () => failedQueries.forEach((query) => void query.refetch());
    return (
      <Callout
        role="alert"
        tone="warning"
        message="Part of the guide could not be loaded, so results may be missing."
        action={<Button label="Retry" variant="secondary" size="small" onPress={retryQueries} />}
      />
    );
  }
  const isLoading = unloadedQueries.length > 0;
  if (isLoading && matchCount === 0) return <Skeleton />;
  const countText = formatCount(matchCount, 'result');
  return (
    <Stack>
      <StatusText text={isLoading ? `${countText} so far…` : countText} />
      {matchCount === 0 && (
        <EmptyState
          icon="magnify"
          title="Nothing found in the guide"
          message="Try fewer words, or other ones."
        />
      )}
    </Stack>
  );
}
