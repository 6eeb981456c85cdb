import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

const HOST = '127.0.0.1';

export interface ReceivedMail {
  to: string;
  code: string;
  /** The complete MIME message. */
  source: string;
}

export interface SmtpInbox {
  url: string;
  close(): Promise<void>;
}

function extractCode(source: string): string {
  const code = /^Subject: (\d+)/m.exec(source)?.[1];
  if (!code) throw new Error('The Subject header does not start with a sign-in code');
  return code;
}

/** Starts an SMTP server on a free loopback port. It hands each message to `onMail` and relays none. */
export async function startSmtpInbox(
  onMail: (mail: ReceivedMail) => void,
  serverOptions: SMTPServerOptions = {},
): Promise<SmtpInbox> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      text(stream)
        .then((source) => {
          const code = extractCode(source);
          for (const { address } of envelope.rcptTo) onMail({ to: address, code, source });
        })
        .then(() => callback(), callback);
    },
    ...serverOptions,
  });
  smtpServer.on('error', (error: Error) => console.error(`SMTP inbox: ${error.message}`));

  const listener = smtpServer.listen(0, HOST);
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;

  return {
    url: `smtp://${HOST}:${port}`,
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
