import path from 'node:path';
import { generateSW } from 'workbox-build';

/** Precaches what a first visit has already downloaded. The signed-in and map chunks are cached on first use. */
export async function buildServiceWorker(outputDirectory: string): Promise<void> {
  await generateSW({
    swDest: path.join(outputDirectory, 'service-worker.js'),
    globDirectory: outputDirectory,
    globPatterns: [
      'index.html',
      '**/{index,__common,__expo-metro-runtime,guideBundle}-*.js',
      '**/*.{css,woff2}',
    ],
    dontCacheBustURLsMatching: /[\da-f]{32}/,
    // The default of 2 MB would silently leave out a larger script.
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    navigateFallback: '/index.html',
    // Only a screen's URL gets the cached page: not the API, a file, or the development console.
    navigateFallbackDenylist: [/^\/(api|dev)\b/, /^[^?]*\./],
    runtimeCaching: [
      {
        urlPattern: /\/_expo\/static\//,
        handler: 'CacheFirst',
        options: { cacheName: 'chunks', expiration: { maxEntries: 10 } },
      },
      {
        urlPattern: /\/api\/pictures\//,
        handler: 'CacheFirst',
        options: { cacheName: 'pictures', expiration: { maxEntries: 300 } },
      },
    ],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}
