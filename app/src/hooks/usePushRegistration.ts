import { accountRoutes } from '@fingerpost/domain/routes/account';
import { useAppServices } from './useAppServices';

export function usePushRegistration() {
  const { api, pushGateway, session } = useAppServices();

  /** Asks for permission if it is undecided, and saves this device's token to the profile. Never rejects. */
  async function requestPush(): Promise<void> {
    try {
      const pushToken = await pushGateway.register();
      if (!pushToken) return;
      await session.updateProfile(await api.call(accountRoutes.update, { body: { push_token: pushToken } }));
    } catch {
      // Push is optional: a profile without a token is notified by email.
    }
  }

  return { requestPush };
}
