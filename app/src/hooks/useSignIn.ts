import type { Profile } from '@fingerpost/domain/records/account';
import { authRoutes } from '@fingerpost/domain/routes/auth';
import type { RouteInput } from '@fingerpost/domain/routes/route';
import { useAppServices } from './useAppServices';
import { usePushRegistration } from './usePushRegistration';

export function useSignIn() {
  const { api, session } = useAppServices();
  const { requestPush } = usePushRegistration();

  return async function signIn(body: RouteInput<typeof authRoutes.createSession>['body']): Promise<Profile> {
    const { token, profile } = await api.call(authRoutes.createSession, { body });
    await session.start({ token, profile });
    // Someone who already chose notifications expects them on their latest phone.
    if (profile.ground_alerts || profile.push_token) void requestPush();
    return profile;
  };
}
