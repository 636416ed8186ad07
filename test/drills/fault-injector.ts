import { findFreePort } from '../support/server-process';

const SERVER_COUNT = 2;

/** Runs the servers, and returns the function that runs one round of faults against them. */
export async function startFaultInjector(install) {
  const counts = { kills: 0, terminatedConnections: 0, crashes: 0 };
  const startServer = (port) =>
    install.startServer({ PORT: String(port), LOG_LEVEL: 'error' }, { output: 'inherit' });
  const servers = [];
  while (servers.length < SERVER_COUNT) servers.push(await startServer(await findFreePort()));

  async function restartServer(index) {
    await servers[index].stop('SIGKILL');
    servers[index] = await startServer(new URL(servers[index].url).port);
  }

  async function restartCrashedServers() {
    for (const [index, server] of servers.entries()) {
      if (server.isRunning()) continue;
      counts.crashes += 1;
      await restartServer(index);
    }
  }

  async function terminateConnections() {
    const rows = await install.runSql(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
    );
    counts.terminatedConnections += rows.length;
  }

  return {
    counts,
    serverUrls: servers.map(({ url }) => url),
    async injectFaults(roundIndex) {
      await restartCrashedServers();
      install.setIsMailAvailable(roundIndex % 3 !== 0);
      install.setIsRelayAvailable(roundIndex % 4 !== 1);
      await restartServer(roundIndex % SERVER_COUNT);
      counts.kills += 1;
      await terminateConnections();
    },
    async recover() {
      install.setIsMailAvailable(true);
      install.setIsRelayAvailable(true);
      await restartCrashedServers();
    },
  };
}
