import { publicRoutes } from '@fingerpost/domain/routes/public';
import type { PushGateway } from '@/device/pushGateway';
import { createApiClient } from './apiClient';
import { createQueryClient, PRIVATE_QUERIES } from './queryCache';
import { createServerClock } from './serverClock';
import { createSession } from './session';
import { createStore } from './store';

export interface AppDependencies {
  serverUrl: string;
  pushGateway: PushGateway;
}

export function createAppServices({ serverUrl, pushGateway }: AppDependencies) {
  const queryClient = createQueryClient();
  const session = createSession(() => queryClient.removeQueries(PRIVATE_QUERIES));
  const serverClock = createServerClock();
  const onlineStore = createStore(true);

  const api = createApiClient({
    serverUrl,
    getToken: () => session.store.getState().token,
    onUnauthorized: () => void session.expire(),
    onReply(serverDate) {
      serverClock.synchronize(serverDate);
      onlineStore.setState(true);
    },
    onNetworkError(route) {
      // A search can time out while the server is reachable, as when the catalogue is slow.
      if (route.query) void probeServer();
      else onlineStore.setState(false);
    },
  });

  /** The client's callbacks record the outcome in `onlineStore`. */
  async function probeServer(): Promise<void> {
    await api.call(publicRoutes.getHealth, {}).catch(() => undefined);
  }

  return { serverUrl, pushGateway, api, queryClient, session, serverClock, onlineStore, probeServer };
}

export type AppServices = ReturnType<typeof createAppServices>;
