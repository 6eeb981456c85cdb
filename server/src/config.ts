import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const commaSeparatedList = z.string().transform((text) =>
  text
    .split(',')
    .map((item) => item.trim())
    .filter((item) => item !== ''),
);

const originSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
  .transform((url) => new URL(url).origin);

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must be an IP address or a CIDR range',
});

/** WebAuthn is available only in a secure context. */
function isSecureOrigin(origin: string): boolean {
  const { protocol, hostname } = new URL(origin);
  return protocol === 'https:' || hostname === 'localhost';
}

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.email('must be an e-mail address'),
  PUBLIC_URL: originSchema.pipe(
    z.string().refine(isSecureOrigin, 'must use https:// unless its host is localhost'),
  ),
  HASH_SECRET: z
    .string(`must have at least ${MIN_SECRET_LENGTH} characters`)
    .min(MIN_SECRET_LENGTH),
  HOST: z.string().min(1).default('0.0.0.0'),
  PORT: z.coerce.number().int().min(1).max(65_535).default(3000),
  REDIRECT_URIS: commaSeparatedList.pipe(z.array(z.url()).min(1)).default(['hitchlight://passkey']),
  CORS_ORIGINS: commaSeparatedList.pipe(z.array(originSchema)).default([]),
  TRUSTED_PROXIES: commaSeparatedList.pipe(z.array(proxySchema)).default([]),
  CODES_PER_EMAIL_PER_HOUR: z.coerce.number().int().positive().default(5),
  REQUESTS_PER_IP_PER_MINUTE: z.coerce.number().int().positive().default(60),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.infer<typeof configSchema>;

/** Throws an error that names every missing or invalid variable, and none of their values. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
