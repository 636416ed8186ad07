import type { Coordinates } from '@fingerpost/domain/records/common';
import type { Business } from '@fingerpost/domain/records/guide';
import { getStaffListRoutes } from '@fingerpost/domain/routes/staff-lists';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useAppServices } from '@/hooks/useAppServices';
import { buildQueryOptions } from '@/lib/queryCache';
import { showErrorToast } from '@/lib/toasts';
import { useStaffList } from '../useStaffList';

const routes = getStaffListRoutes('businesses');

export type PinQueue = ReturnType<typeof usePinQueue>;

/** Steps through the businesses that have no pin. */
export function usePinQueue() {
  const { api, queryClient } = useAppServices();
  const query = useStaffList('businesses');
  const pending = useMemo(() => (query.data ?? []).filter(({ lat }) => lat === null), [query.data]);
  const [selectedId, selectBusiness] = useState<string>();
  const [pinnedBusinesses, setPinnedBusinesses] = useState<Business[]>([]);
  const currentIndex = Math.max(
    0,
    pending.findIndex(({ id }) => id === selectedId),
  );
  const current = pending[currentIndex];
  const nextId = pending[(currentIndex + 1) % pending.length]?.id;
  const lastPinned = pinnedBusinesses.at(-1);

  const update = useMutation({
    mutationFn: ({ id, version, lat, lng }: Business) =>
      api.call(routes.update, { id, body: { version, lat, lng } }),
    // Patches the cached list, since downloading it again after every click would be slow.
    async onSuccess(saved) {
      const { queryKey } = buildQueryOptions(api, routes.list, {});
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, (businesses) =>
        businesses?.map((other) => (other.id === saved.id ? saved : other)),
      );
      await queryClient.invalidateQueries({ refetchType: 'none' });
    },
    onError(error) {
      showErrorToast(error);
      void query.refetch();
    },
  });

  function placePin(position: Coordinates): void {
    if (!current || update.isPending) return;
    update.mutate(
      { ...current, ...position },
      {
        onSuccess(saved) {
          setPinnedBusinesses([...pinnedBusinesses, saved]);
          selectBusiness(nextId);
        },
      },
    );
  }

  function undoPin(): void {
    if (!lastPinned || update.isPending) return;
    update.mutate(
      { ...lastPinned, lat: null, lng: null },
      {
        onSuccess({ id }) {
          setPinnedBusinesses(pinnedBusinesses.slice(0, -1));
          selectBusiness(id);
        },
      },
    );
  }

  const skipBusiness = () => selectBusiness(nextId);
  return {
    query,
    pending,
    current,
    lastPinned,
    isSaving: update.isPending,
    selectBusiness,
    skipBusiness,
    placePin,
    undoPin,
  };
}
