import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import compression from 'compression';
import { type RequestHandler, Router } from 'express';
import serveCompressed from 'express-static-gzip';
import { findLinkPreview, getDefaultPreview } from '../../services/link-previews';
import type { PublicCache } from '../../services/public-cache';
import type { Settings } from '../../settings';
import { IMMUTABLE_CACHE_CONTROL } from '../http/replies';
import { buildPageHead } from './page-head';

const CONTENT_HASH = /[.-][\da-f]{32}[.@]/;
const PATH_WITHOUT_EXTENSION = /^[^.]*$/;

/** Serves the exported web app's files, and its page at every screen's URL. */
export function createWebRouter(settings: Settings, publicCache: PublicCache, webDirectory: string): Router {
  const serveFile = serveCompressed(webDirectory, {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
    serveStatic: {
      index: false,
      redirect: false,
      setHeaders: (response, path) =>
        response.setHeader('Cache-Control', CONTENT_HASH.test(path) ? IMMUTABLE_CACHE_CONTROL : 'no-cache'),
    },
  });

  const servePage: RequestHandler = async ({ path }, response) => {
    const page = await readFile(join(webDirectory, 'index.html'), 'utf8');
    // The app can show its cached data while the database is down, so the page must still load.
    const preview = await findLinkPreview(settings, publicCache, path).catch(() => undefined);
    const head = buildPageHead(settings, path, preview ?? getDefaultPreview(settings));
    response.set('Cache-Control', 'no-cache').send(page.replace(/<title>.*<\/title>/, () => head.source));
  };

  return Router().use(serveFile).get(PATH_WITHOUT_EXTENSION, compression(), servePage);
}
