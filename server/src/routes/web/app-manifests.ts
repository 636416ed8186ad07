import { Router } from 'express';
import { getDefaultPreview } from '../../services/link-previews';
import type { Settings } from '../../settings';

const DEEP_GREEN = '#17402A';

/** Serves the files that let a browser install the web app, and a phone open links in the native app. */
export function createManifestRouter(settings: Settings): Router {
  const { VILLAGE_NAME, APP_IDENTIFIER, APPLE_TEAM_ID, ANDROID_CERT_SHA256 } = settings;
  const router = Router();

  function serveJson(path: string, document: object): void {
    router.get(path, (_request, response) => response.set('Cache-Control', 'no-cache').json(document));
  }

  serveJson('/manifest.webmanifest', {
    id: '/',
    name: `Fingerpost: ${VILLAGE_NAME}`,
    short_name: 'Fingerpost',
    description: getDefaultPreview(settings).description,
    start_url: '/',
    display: 'standalone',
    theme_color: DEEP_GREEN,
    background_color: DEEP_GREEN,
    icons: [192, 512].map((size) => ({
      src: `/icons/icon-${size}.png`,
      sizes: `${size}x${size}`,
      type: 'image/png',
      purpose: 'any maskable',
    })),
  });

  if (APPLE_TEAM_ID) {
    serveJson('/.well-known/apple-app-site-association', {
      applinks: {
        details: [
          {
            appIDs: [`${APPLE_TEAM_ID}.${APP_IDENTIFIER}`],
            components: [{ '/': '/api/*', exclude: true }, { '/': '*' }],
          },
        ],
      },
    });
  }

  if (ANDROID_CERT_SHA256) {
    serveJson('/.well-known/assetlinks.json', [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_IDENTIFIER,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256.split(/,\s*/),
        },
      },
    ]);
  }
  return router;
}
