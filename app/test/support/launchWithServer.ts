import { launchApp } from './launchApp';
import { mockServer, RESIDENT, VILLAGE } from './renderScreen';

export const OVAL = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Top Oval',
  status: 'open',
  note: null,
  next_inspection_at: null,
  updated_at: '2027-01-01T00:00:00Z',
};
const CREEK = { ...OVAL, id: '00000000-0000-4000-8000-000000000002', name: 'Creek Field' };

/** Returns the server's state, which a test may change. */
export async function launchWithServer(
  path,
  { storedProfile = RESIDENT, serverProfile = storedProfile ?? RESIDENT, replies } = {},
) {
  const server = { profile: serverProfile, grounds: [CREEK, OVAL] };
  mockServer({
    'GET /village': VILLAGE,
    'GET /grounds': () => server.grounds,
    'GET /me': () => server.profile,
    'PATCH /me': ({ body }) => (server.profile = { ...server.profile, ...JSON.parse(body) }),
    'POST /auth/sessions': () => ({ token: 'new-token', profile: server.profile }),
    ...replies,
  });
  await launchApp(path, { profile: storedProfile });
  return server;
}
