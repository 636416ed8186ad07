import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Settings } from '../../settings';

export function createSecurityHeaders({ PUBLIC_URL, MAP_TILE_URL }: Settings): RequestHandler {
  const tileOrigins = MAP_TILE_URL ? [new URL(MAP_TILE_URL).origin.replace('{s}', '*')] : [];
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'"],
        // react-native-web, expo-font and expo-image insert style elements at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:', ...tileOrigins],
        connectSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // Tile hosts require a Referer. The origin alone cannot leak a sign-in link.
    referrerPolicy: { policy: 'strict-origin' },
    strictTransportSecurity: PUBLIC_URL.startsWith('https:') && { includeSubDomains: false },
  });
}
