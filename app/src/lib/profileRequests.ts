import { accountRoutes, type ProfileChanges } from '@fingerpost/domain/routes/account';
import { MINUTE_MS } from '@fingerpost/domain/time/calendar';
import { queryOptions } from '@tanstack/react-query';
import type { AppServices } from './appServices';
import { PRIVATE_QUERIES } from './queryCache';

const PROFILE_QUERY_KEY = [...PRIVATE_QUERIES.queryKey, 'profile'];

/** Copies the server's profile into the session, so that a change of role or on another device shows. */
export function buildProfileQuery({ api, session }: AppServices, profileId: string | undefined) {
  return queryOptions({
    queryKey: [...PROFILE_QUERY_KEY, profileId],
    enabled: profileId !== undefined,
    refetchInterval: MINUTE_MS,
    async queryFn({ signal }) {
      const profile = await api.call(accountRoutes.get, {});
      if (!signal.aborted) await session.updateProfile(profile);
      return profile;
    },
  });
}

export async function saveProfileChanges(
  { api, queryClient, session }: AppServices,
  changes: ProfileChanges,
): Promise<void> {
  const profile = await api.call(accountRoutes.update, { body: changes });
  // A refresh that began before the write would restore the old values.
  await queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY });
  await session.updateProfile(profile);
}
