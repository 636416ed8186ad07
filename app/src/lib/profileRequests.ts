import { accountRoutes, type ProfileChanges } from '@fingerpost/domain/routes/account';
import { MINUTE_MS } from '@fingerpost/domain/time/calendar';
import { queryOptions } from '@tanstack/react-query';
import type { AppServices } from './appServices';
import { PRIVATE_QUERIES } from './queryCache';
import { PRIVATE_KEY_PREFIX, readStoredJson, writeStoredJson } from './storage';

const PROFILE_QUERY_KEY = [...PRIVATE_QUERIES.queryKey, 'profile'];
const PUSH_TOKEN_KEY = `${PRIVATE_KEY_PREFIX}push-token`;

/** Copies the server's profile into the session, so that a change of role or on another device shows. */
export function buildProfileQuery(services: AppServices, profileId: string | undefined) {
  const { api, session } = services;
  return queryOptions({
    queryKey: [...PROFILE_QUERY_KEY, profileId],
    enabled: profileId !== undefined,
    refetchInterval: MINUTE_MS,
    async queryFn({ signal }) {
      const profile = await api.call(accountRoutes.get, {});
      if (!signal.aborted) await session.updateProfile(profile);
      // A failure is retried with the next refresh.
      refreshPushToken(services, profile.push_token).catch(() => undefined);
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

export async function savePushToken(services: AppServices, token: string | null): Promise<void> {
  await saveProfileChanges(services, { push_token: token });
  if (token) await writeStoredJson(PUSH_TOKEN_KEY, token);
}

/** Follows a rotated token, or a permission changed in Settings. Another device's token is left alone. */
async function refreshPushToken(services: AppServices, profileToken: string | null): Promise<void> {
  const savedToken = await readStoredJson<string>(PUSH_TOKEN_KEY);
  if (!savedToken || (profileToken !== null && profileToken !== savedToken)) return;
  const currentToken = await services.pushGateway.getToken();
  if (currentToken !== profileToken) await savePushToken(services, currentToken);
}
