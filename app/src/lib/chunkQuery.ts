import { queryOptions } from '@tanstack/react-query';
import { yieldToFrame } from './scheduling';

/** Loads a lazy module through a query rather than `React.lazy`, which cannot retry a failed download. */
export function buildChunkQuery<Module>(chunkName: string, importModule: () => Promise<Module>) {
  return queryOptions({
    queryKey: ['chunk', chunkName],
    queryFn: () => yieldToFrame().then(importModule),
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
  });
}
