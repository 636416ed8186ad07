import { Router } from 'express';
import serveCompressed from 'express-static-gzip';
import { IMMUTABLE_CACHE_CONTROL } from './http/replies';

const CONTENT_HASH = /[.-][\da-f]{32}[.@]/;

/** Serves the exported web app. A path without a file extension is a screen, and gets `index.html`. */
export function createWebRouter(webDirectory: string): Router {
  return Router()
    .use(
      serveCompressed(webDirectory, {
        enableBrotli: true,
        orderPreference: ['br'],
        index: false,
        serveStatic: {
          index: false,
          setHeaders: (response, path) =>
            response.setHeader(
              'Cache-Control',
              CONTENT_HASH.test(path) ? IMMUTABLE_CACHE_CONTROL : 'no-cache',
            ),
        },
      }),
    )
    .get(/^[^.]*$/, (_request, response) => {
      response.set('Cache-Control', 'no-cache').sendFile('index.html', { root: webDirectory });
    });
}
