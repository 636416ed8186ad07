import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { buildDatabaseUrl, ensureDatabase } from './database/admin';
import { startSeededDatabaseBackend } from './database/backend';
import { startMemoryBackend } from './memory/backend';
import { createMetroProxy, startMetro } from './metro';
import { TEST_LOGINS } from './sample/village';
import { type Backend, startDevStack } from './stack';
import { startParkingSensors } from './stand-ins/parking-sensors';

const DATABASE_NAME = 'fingerpost_dev';

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address;
  if (!lanAddress) throw new Error('--lan requires a network interface with an IPv4 address.');
  return lanAddress;
}

const { values: flags } = parseArgs({
  options: { lan: { type: 'boolean', default: false }, memory: { type: 'boolean', default: false } },
});
const port = Number(process.env.PORT ?? 4000);
const metroPort = port + 1;

const stack = await startDevStack<Backend>(flags.memory ? startMemoryBackend : startSeededDatabaseBackend, {
  databaseUrl: flags.memory ? buildDatabaseUrl(DATABASE_NAME) : await ensureDatabase(DATABASE_NAME),
  port,
  lanAddress: flags.lan ? findLanAddress() : undefined,
  webProxy: createMetroProxy(metroPort),
  onMail: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
});
const stopSensors = startParkingSensors(`http://127.0.0.1:${port}`);

console.log(`
  Fingerpost    ${stack.url}
  Dev console   ${stack.url}/dev
  Resident      ${TEST_LOGINS.resident}
  Staff         ${TEST_LOGINS.staff}

  Sign-in codes appear here and in the dev console. The first page load bundles the app. Ctrl-C stops everything.
`);

const metro = startMetro({ port: metroPort, serverUrl: stack.url, isLan: flags.lan });
process.on('SIGINT', () => metro.kill()).on('SIGTERM', () => metro.kill());
await once(metro, 'exit');
stopSensors();
await stack.stop();
