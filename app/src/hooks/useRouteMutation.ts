import type { ReplyOf, Route } from '@fingerpost/domain/routes/route';
import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import type { CallInput } from '@/lib/apiClient';
import { useAppServices } from './useAppServices';

type MutationCallbacks<R extends Route> = Pick<
  UseMutationOptions<ReplyOf<R>, Error, CallInput<R>>,
  'onSuccess' | 'onError'
>;

/** Calls a write route, then invalidates every query. Only those on screen refetch at once. */
export function useRouteMutation<R extends Route>(route: R, callbacks?: MutationCallbacks<R>) {
  const { api, queryClient } = useAppServices();
  return useMutation({
    ...callbacks,
    mutationFn: (input: CallInput<R>) => api.call(route, input),
    // A refusal, such as a 409 for a full date, also means that the screen's data is outdated.
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
