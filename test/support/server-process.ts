import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { text } from 'node:stream/consumers';
import { startHttpServer } from '@fingerpost/server/http-server';
import { waitUntil } from './wait';

export async function findFreePort() {
  const { port, stop } = await startHttpServer(() => {}, 0, '127.0.0.1');
  await stop();
  return port;
}

/** Runs Node with `nodeArguments`, and resolves once it answers on `environment.PORT`. */
export async function startServerProcess(nodeArguments, environment, { output = 'ignore' } = {}) {
  const url = `http://127.0.0.1:${environment.PORT}`;
  // The working directory has no `.env`, so a developer's real settings cannot reach the process.
  const child = spawn(process.execPath, nodeArguments, {
    cwd: import.meta.dirname,
    env: environment,
    stdio: ['ignore', output, 'pipe'],
  });
  const errorOutput = text(child.stderr);
  const exit = once(child, 'exit');
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  void exit.then(() => process.off('exit', killChild));

  const isRunning = () => child.exitCode === null && child.signalCode === null;
  const isAnswering = () => fetch(`${url}/api/health`).then(Boolean, () => false);
  if (!(await waitUntil(() => !isRunning() || isAnswering())) || !isRunning()) {
    throw new Error(
      `node ${nodeArguments.join(' ')} did not start on ${url}. ${isRunning() ? '' : await errorOutput}`,
    );
  }

  return {
    url,
    isRunning,
    /** `field` is `VmRSS` for the current resident size or `VmHWM` for its peak. Linux only. */
    readMemoryMegabytes: (field) =>
      Number(new RegExp(`${field}:\\s+(\\d+)`).exec(readFileSync(`/proc/${child.pid}/status`, 'utf8'))[1]) /
      1024,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
