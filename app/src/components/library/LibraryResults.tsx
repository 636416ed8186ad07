import { LIMITS } from '@fingerpost/domain/limits';
import {
  CATALOGUE_UNAVAILABLE_MESSAGE,
  libraryRoutes,
  MAX_LIBRARY_RESULTS,
} from '@fingerpost/domain/routes/library';
import { formatCount } from '@fingerpost/domain/text';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { ApiError } from '@/lib/apiErrors';
import { Button } from '../base/Button';
import { EmptyState } from '../base/EmptyState';
import { Stack } from '../base/Layout';
import { Skeleton } from '../base/Skeleton';
import { StatusText } from '../base/StatusText';
import { LibraryItemCard } from './LibraryItemCard';

export function LibraryResults({ query, onOpen }: { query: string; onOpen(url: string): void }) {
  const search = useRouteQuery(libraryRoutes.search, {
    query: { q: query },
    timeoutMs: LIMITS.gatewayTimeoutMs,
  });
  const { data: items, error } = search;
  useAnnouncement(error ? CATALOGUE_UNAVAILABLE_MESSAGE : undefined);

  if (error) {
    const isRateLimited = error instanceof ApiError && error.code === 'rate_limited';
    return (
      <View role="alert" aria-live="polite">
        <EmptyState
          icon="alert-circle-outline"
          tone="warning"
          title={CATALOGUE_UNAVAILABLE_MESSAGE}
          message={isRateLimited ? error.message : 'The library’s system did not answer.'}
        >
          <Button label="Retry" icon="refresh" variant="secondary" onPress={search.refetch} />
        </EmptyState>
      </View>
    );
  }
  if (!items) return <Skeleton rowHeight={100} />;
  if (items.length === 0) {
    return (
      <EmptyState
        icon="book-search-outline"
        title="No results"
        message="Check the spelling, or try fewer words."
      />
    );
  }

  return (
    <Stack gap="sm">
      <StatusText
        text={
          items.length < MAX_LIBRARY_RESULTS
            ? formatCount(items.length, 'result')
            : `The first ${items.length} results. Add a word to narrow them.`
        }
      />
      {items.map((item, index) => (
        <LibraryItemCard key={index} item={item} onPress={() => onOpen(item.url)} />
      ))}
    </Stack>
  );
}
