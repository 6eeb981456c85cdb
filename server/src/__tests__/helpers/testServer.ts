import assert from 'node:assert/strict';
import type { TestContext } from 'node:test';

import { Client } from 'pg';
import type { SMTPServerOptions } from 'smtp-server';

import { createDevDatabase } from '../../../../dev/server/devDatabase';
import { requireFreePort } from '../../../../dev/server/requireFreePort';
import { type ReceivedMail, startSmtpInbox } from '../../../../dev/server/smtpInbox';
import { parseConfig } from '../../config';
import { generateRandomCode } from '../../secrets';
import { startServer } from '../../startServer';
import { createApiClient } from './apiClient';
import { createDatabaseInspector } from './databaseInspector';
import { startTcpProxy } from './tcpProxy';

export const EMAIL = 'owner@example.com';
export const OTHER_EMAIL = 'other@example.com';

export const REJECTING_SMTP_OPTIONS: SMTPServerOptions = {
  onRcptTo: ({ address }, _session, callback) => callback(new Error(`Unknown mailbox ${address}`)),
};

interface TestServerOptions {
  environment?: Record<string, string>;
  generateCode?: () => string;
  smtpOptions?: SMTPServerOptions;
}

/** Starts the server with its own database and SMTP inbox, each behind a proxy, until the test ends. */
export async function startTestServer(context: TestContext, options: TestServerOptions = {}) {
  const { environment, generateCode = generateRandomCode, smtpOptions } = options;
  const mails: ReceivedMail[] = [];
  const logLines: string[] = [];
  const cleanupSteps: (() => Promise<void>)[] = [];
  context.after(async () => {
    for (const cleanUp of cleanupSteps.reverse()) await cleanUp();
  });

  const database = await createDevDatabase();
  const inbox = await startSmtpInbox((mail) => mails.push(mail), smtpOptions);
  const databaseProxy = await startTcpProxy(database.url);
  const smtpProxy = await startTcpProxy(inbox.url);
  const databaseClient = new Client(database.url);
  cleanupSteps.push(database.release, inbox.close, databaseProxy.close, smtpProxy.close);
  cleanupSteps.push(() => databaseClient.end());
  await databaseClient.connect();

  async function createEnvironment() {
    const port = await requireFreePort(0, '127.0.0.1');
    return {
      HOST: '127.0.0.1',
      PORT: String(port),
      PUBLIC_URL: `http://localhost:${port}`,
      DATABASE_URL: databaseProxy.url,
      SMTP_URL: smtpProxy.url,
      MAIL_FROM: 'sign-in@example.com',
      HASH_SECRET: 'a'.repeat(32),
      ...environment,
    };
  }

  /** Starts an instance on the shared database and inbox. */
  async function startInstance(overrides: Record<string, string> = {}) {
    const config = parseConfig({ ...(await createEnvironment()), ...overrides });
    const logStream = { write: (line: string) => logLines.push(line) };
    const instance = await startServer({ config, generateCode, logStream });
    cleanupSteps.push(instance.close);
    return createApiClient(config.PUBLIC_URL);
  }

  const client = await startInstance();

  async function receiveCode(email: string) {
    assert.equal((await client.requestCode(email)).status, 204);
    const mail = mails.findLast(({ to }) => to === email);
    assert.ok(mail, `No mail arrived for ${email}`);
    return mail.code;
  }

  return {
    ...client,
    ...createDatabaseInspector(databaseClient),
    mails,
    logLines,
    databaseProxy,
    smtpProxy,
    createEnvironment,
    startInstance,
    receiveCode,
    signIn: async (email: string) =>
      (await client.verifyCode(email, await receiveCode(email))).body,
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
