import { parseConfig } from '../../server/src/config';
import { generateRandomCode } from '../../server/src/secrets';
import { startServer } from '../../server/src/startServer';
import { TEST_LOGIN } from '../testLogin';
import { createDevDatabase } from './devDatabase';
import { requireFreePort } from './requireFreePort';
import { type ReceivedMail, startSmtpInbox } from './smtpInbox';

/** High enough that no developer, test run or benchmark is locked out. */
const DEV_RATE_LIMIT = '1000000';

interface DevApiOptions {
  /** 0 selects a free port. */
  port: number;
  /** Defaults to loopback. A phone on the same network needs `0.0.0.0`. */
  host?: string;
  /** A database that is kept between runs. Without it, `close` drops a temporary one. */
  databaseName?: string;
  /** The browser preview's origin, which is allowed for CORS and the passkey redirect. */
  webOrigin?: string;
  onMail(mail: ReceivedMail): void;
}

export interface DevApi {
  /** Its host is `localhost`, because an IP address is not a valid WebAuthn relying party. */
  url: string;
  close(): Promise<void>;
}

function generateDevCode(email: string): string {
  return email === TEST_LOGIN.email ? TEST_LOGIN.code : generateRandomCode();
}

/** Starts the real server with its own database, a local SMTP inbox and the test login. */
export async function startDevApi(options: DevApiOptions): Promise<DevApi> {
  const { host = '127.0.0.1', databaseName, webOrigin, onMail } = options;
  const database = await createDevDatabase(databaseName);
  const inbox = await startSmtpInbox(onMail);

  async function releaseDependencies(): Promise<void> {
    await inbox.close();
    await database.release();
  }

  try {
    const port = await requireFreePort(options.port, host);
    const config = parseConfig({
      HOST: host,
      PORT: String(port),
      PUBLIC_URL: `http://localhost:${port}`,
      DATABASE_URL: database.url,
      SMTP_URL: inbox.url,
      MAIL_FROM: 'sign-in@example.com',
      HASH_SECRET: 'development-only-secret-for-local-databases',
      CORS_ORIGINS: webOrigin,
      CODES_PER_EMAIL_PER_HOUR: DEV_RATE_LIMIT,
      REQUESTS_PER_IP_PER_MINUTE: DEV_RATE_LIMIT,
      LOG_LEVEL: 'warn',
    });
    if (webOrigin) config.REDIRECT_URIS = [...config.REDIRECT_URIS, `${webOrigin}/passkey`];
    const server = await startServer({ config, generateCode: generateDevCode });

    return {
      url: config.PUBLIC_URL,
      async close() {
        await server.close();
        await releaseDependencies();
      },
    };
  } catch (error) {
    await releaseDependencies();
    throw error;
  }
}
