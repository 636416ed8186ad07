import { createAppServices } from '@/lib/appServices';
import { buildPublicListQuery } from '@/lib/queryCache';
import { mockServer, SERVER_URL } from './renderScreen';

export const createReply = (records, etag) =>
  new Response(JSON.stringify(records), { headers: { ETag: etag } });
export const serveDirectory = (reply) => mockServer({ 'GET /businesses': () => reply });

// The persister writes in a timer that it starts when a fetch ends.
export const waitForPersister = () => new Promise((resolve) => setTimeout(resolve));

/** Each call stands for a launch: an empty memory cache over the device's storage. */
export function startServices() {
  const services = createAppServices({ serverUrl: SERVER_URL });
  const directoryQuery = buildPublicListQuery(services.api, 'businesses');
  async function loadDirectory() {
    const { value } = await services.queryClient.fetchQuery({ ...directoryQuery, staleTime: 0 });
    await waitForPersister();
    return value;
  }
  return { ...services, directoryKey: directoryQuery.queryKey, loadDirectory };
}
