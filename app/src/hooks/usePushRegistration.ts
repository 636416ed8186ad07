import { savePushToken } from '@/lib/profileRequests';
import { useAppServices } from './useAppServices';

export function usePushRegistration() {
  const services = useAppServices();

  /** Asks for permission if it is undecided, and resolves with whether this device's token was saved. */
  async function requestPush(): Promise<boolean> {
    try {
      const pushToken = await services.pushGateway.register();
      if (pushToken) await savePushToken(services, pushToken);
      return pushToken !== null;
    } catch {
      // Push is optional: a profile without a token is notified by email.
      return false;
    }
  }

  return { requestPush };
}
