import { type ChildProcess, spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { API_PREFIX } from '@fingerpost/domain/routes/route';
import { Router } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

const STARTING_PAGE = '<!doctype html><meta http-equiv="refresh" content="1"><p>The bundler is starting…</p>';

interface MetroOptions {
  port: number;
  serverUrl: string;
  isLan: boolean;
}

export function startMetro({ port, serverUrl, isLan }: MetroOptions): ChildProcess {
  const expoCli = fileURLToPath(import.meta.resolve('expo/bin/cli'));
  return spawn(
    process.execPath,
    [expoCli, 'start', '--port', String(port), isLan ? '--lan' : '--localhost'],
    {
      cwd: new URL('..', import.meta.url),
      // Expo prints its QR code only when it owns the terminal.
      stdio: isLan ? 'inherit' : ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        EXPO_PUBLIC_SERVER_URL: serverUrl,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        REACT_NATIVE_PACKAGER_HOSTNAME: new URL(serverUrl).hostname,
        // Skips a DevTools download that fails without internet access, but also hides the QR code.
        EXPO_UNSTABLE_HEADLESS: isLan ? '0' : '1',
      },
    },
  );
}

/** Puts the web app on the API's origin, as it is in production. */
export function createMetroProxy(port: number): Router {
  const proxy = createProxyMiddleware({
    target: `http://localhost:${port}`,
    pathFilter: (path) => !path.startsWith(`${API_PREFIX}/`) && path !== '/manifest.webmanifest',
    ws: true,
    on: {
      error(_error, _request, response) {
        if ('writeHead' in response && !response.headersSent)
          response.writeHead(503, { 'Content-Type': 'text/html; charset=utf-8' }).end(STARTING_PAGE);
        else response.destroy();
      },
    },
  });
  // An empty worker replaces any that a production build installed on this origin, which would serve its cached app.
  return Router()
    .get('/service-worker.js', (_request, response) => response.type('js').send('skipWaiting();'))
    .use(proxy);
}
