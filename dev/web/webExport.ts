import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

const DEV_PROJECT_DIRECTORY = path.join(__dirname, '..');

/** Builds the dev entry for the browser in production mode, into `dev/dist`. */
export function buildWebExport(): void {
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', DEV_PROJECT_DIRECTORY, '--platform', 'web'],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

/** Serves the web export on a free port. */
export async function serveWebExport(): Promise<{ origin: string; close(): void }> {
  const handleRequest = sirv(path.join(DEV_PROJECT_DIRECTORY, 'dist'), { single: true });
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    origin: `http://localhost:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
