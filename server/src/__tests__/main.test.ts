import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { describe, it, type TestContext } from 'node:test';

import { createApiClient } from './helpers/apiClient';
import { EMAIL, startTestServer } from './helpers/testServer';
import { waitUntil } from './helpers/waitUntil';

function spawnServerProcess(context: TestContext, environment: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: path.join(__dirname, '../..'),
    env: environment,
  });
  context.after(() => child.kill('SIGKILL'));
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const closeEvent = once(child, 'close');

  return {
    sendSignal: (signal: NodeJS.Signals) => child.kill(signal),
    waitForOutput: (text: string) => waitUntil(() => output.includes(text)),
    async waitForExit() {
      const [exitCode] = await closeEvent;
      return { exitCode, output };
    },
  };
}

describe('the server process', { timeout: 60_000 }, () => {
  it('exits and names the missing variables', async (context) => {
    const { exitCode, output } = await spawnServerProcess(context, {}).waitForExit();

    assert.equal(exitCode, 1);
    assert.match(output, /DATABASE_URL.*HASH_SECRET/s);
  });

  it('exits when PostgreSQL is down at start', async (context) => {
    const server = await startTestServer(context);
    const environment = await server.createEnvironment();
    server.databaseProxy.setMode('down');

    const { exitCode, output } = await spawnServerProcess(context, environment).waitForExit();

    assert.equal(exitCode, 1);
    assert.match(output, /Cannot connect to PostgreSQL at DATABASE_URL/);
  });

  for (const signal of ['SIGTERM', 'SIGINT'] as const) {
    it(`finishes the request in progress and exits on ${signal}`, async (context) => {
      let resumeDelivery: (() => void) | undefined;
      const server = await startTestServer(context, {
        smtpOptions: { onRcptTo: (_address, _session, callback) => (resumeDelivery = callback) },
      });
      const environment = await server.createEnvironment();
      const serverProcess = spawnServerProcess(context, environment);
      await serverProcess.waitForOutput('Server listening');
      const pendingResponse = createApiClient(environment.PUBLIC_URL).requestCode(EMAIL);
      await waitUntil(() => resumeDelivery !== undefined);

      serverProcess.sendSignal(signal);
      await serverProcess.waitForOutput('Shutting down');
      resumeDelivery();

      assert.equal((await pendingResponse).status, 204);
      assert.equal((await serverProcess.waitForExit()).exitCode, 0);
    });
  }
});
