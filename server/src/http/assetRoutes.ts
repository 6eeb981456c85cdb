import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getAssetPath } from '../getAssetPath';
import type { HttpServer } from './httpServer';

/** The script-tag bundle that @simplewebauthn/browser publishes outside its `exports` map. */
const WEBAUTHN_BUNDLE_PATH = path.join(
  path.dirname(require.resolve('@simplewebauthn/browser')),
  '../dist/bundle/index.umd.min.js',
);

const ASSETS = [
  { name: 'passkeyPage.css', contentType: 'text/css' },
  { name: 'passkeyPage.js', contentType: 'text/javascript' },
  { name: 'simplewebauthn.js', contentType: 'text/javascript', filePath: WEBAUTHN_BUNDLE_PATH },
  { name: 'icons.svg', contentType: 'image/svg+xml' },
  { name: 'pattern.svg', contentType: 'image/svg+xml' },
  { name: 'logo.png', contentType: 'image/png' },
  {
    name: 'inter-400.ttf',
    contentType: 'font/ttf',
    filePath: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  },
  {
    name: 'inter-700.ttf',
    contentType: 'font/ttf',
    filePath: require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  },
];

export function registerAssetRoutes(server: HttpServer): void {
  for (const { name, contentType, filePath = getAssetPath(name) } of ASSETS) {
    const content = readFileSync(filePath);
    // The fonts are large and stable. The other files must match the deployed page.
    const cacheControl = contentType === 'font/ttf' ? 'public, max-age=31536000' : 'no-cache';

    server.get(`/assets/${name}`, { config: { rateLimit: false } }, (_request, reply) =>
      reply.type(contentType).header('Cache-Control', cacheControl).send(content),
    );
  }
}
