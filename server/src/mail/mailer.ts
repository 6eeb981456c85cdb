import { createTransport } from 'nodemailer';
import { z } from 'zod';

import { ApiError } from '../ApiError';
import { createCodeMail } from './codeMail';

/** Nodemailer reads these from the query of the connection URL. Timeouts are in milliseconds. */
const DEFAULT_TRANSPORT_OPTIONS = {
  pool: 'true',
  maxConnections: '20',
  maxRequeues: '1',
  dnsTimeout: '5000',
  connectionTimeout: '5000',
  greetingTimeout: '5000',
  socketTimeout: '5000',
};

const permanentRecipientErrorSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.number().min(550).max(553),
});

export interface Mailer {
  /** Resolves once the SMTP server has accepted the message. */
  sendCode(email: string, code: string): Promise<void>;
  close(): void;
}

export function createMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transportUrl = new URL(smtpUrl);
  for (const [name, value] of Object.entries(DEFAULT_TRANSPORT_OPTIONS)) {
    if (!transportUrl.searchParams.has(name)) transportUrl.searchParams.set(name, value);
  }
  const transport = createTransport(transportUrl.href);
  const from = { name: 'Hitchlight', address: senderAddress };

  return {
    async sendCode(email, code) {
      try {
        await transport.sendMail({ ...createCodeMail(code), from, to: email });
      } catch (cause) {
        if (permanentRecipientErrorSchema.safeParse(cause).success) {
          throw new ApiError(
            'undeliverable_email',
            'The mail server rejected the address in email',
            { cause },
          );
        }
        throw new ApiError('service_unavailable', 'The mail server is unavailable', { cause });
      }
    },
    close: () => transport.close(),
  };
}
