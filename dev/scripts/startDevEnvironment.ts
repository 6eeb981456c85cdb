import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { DEV_API_PORT } from '../devApiPort';
import { requireFreePort } from '../server/requireFreePort';
import { startDevApi } from '../server/startDevApi';
import { SIMULATED_HUBS } from '../simulator/simulatedHubs';
import { TEST_LOGIN } from '../testLogin';

const METRO_PORT = 8081;
const WEB_ORIGIN = `http://localhost:${METRO_PORT}`;

function printInstructions(apiUrl: string): void {
  const pairingCodes = SIMULATED_HUBS.map((hub) => `${hub.name}: ${hub.pairingCode}`);
  console.log(`
Hitchlight
  Browser preview  ${WEB_ORIGIN}
  Sign-in API      ${apiUrl}
  Test login       ${TEST_LOGIN.email}, code ${TEST_LOGIN.code}
  Pairing codes    ${pairingCodes.join(', ')}

Codes for other addresses appear here. Ctrl-C stops everything.
`);
}

function startMetro(): ChildProcess {
  const devProjectDirectory = path.join(__dirname, '..');
  const expoArguments = ['start', devProjectDirectory, '--dev-client', '--port', `${METRO_PORT}`];
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
  });
}

async function main(): Promise<void> {
  await requireFreePort(METRO_PORT);
  const api = await startDevApi({
    port: DEV_API_PORT,
    host: '0.0.0.0',
    databaseName: 'hitchlight_dev',
    webOrigin: WEB_ORIGIN,
    onMail: ({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`),
  });
  printInstructions(api.url);

  // In a terminal, Expo reads Ctrl-C as a key press and exits, so its exit triggers the shutdown.
  const metro = startMetro();
  process.on('SIGINT', () => metro.kill('SIGINT'));
  process.on('SIGTERM', () => metro.kill('SIGTERM'));
  try {
    await once(metro, 'exit');
    process.exitCode = metro.exitCode ?? 0;
  } finally {
    await api.close();
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
