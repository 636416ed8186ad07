import type { PagedQuery } from '@/hooks/usePagedQuery';
import { Button } from './Button';
import { Callout } from './Callout';
import { Stack } from './Layout';

/** The `footer` of a list that `usePagedQuery` fills. */
export function LoadMoreFooter({ query }: { query: PagedQuery<unknown> }) {
  if (!query.hasNextPage) return null;
  return (
    <Stack gap="sm">
      {query.isFetchNextPageError && <Callout role="alert" tone="danger" message={query.error?.message} />}
      <Button
        label="Load more"
        icon="chevron-down"
        variant="secondary"
        size="small"
        isBusy={query.isFetchingNextPage}
        onPress={query.fetchNextPage}
      />
    </Stack>
  );
}
