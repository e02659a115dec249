/** The server's settings, checked once at the start. */
import { resolve } from 'node:path';

import addressparser from 'nodemailer/lib/addressparser';
import { z } from 'zod';

export const isLoopback = (url: string): boolean =>
  /^(localhost|127(\.\d+){3}|\[::1\])$/i.test(new URL(url).hostname);

const list = (item: z.ZodType<string, string>, fallback: string[] = []): z.ZodType<string[]> =>
  z
    .string()
    .transform((value) => value.split(',').map((part) => part.trim()))
    .pipe(z.array(item))
    .default(fallback);

const senderOf = (from: string): { name: string; address: string } | undefined =>
  addressparser(from, { flatten: true })[0];

const storeUrl = z
  .url({ protocol: /^https$/ })
  .optional()
  .describe('an https:// address');

/** Each description says what a malformed value should have been. */
const settings = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe('a postgres:// address'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, abort: true })
    .refine((url) => url.startsWith('https:') || isLoopback(url))
    .overwrite((url) => url.replace(/\/+$/, ''))
    .describe('the https:// address at which phones reach this server'),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./ })
    .describe('an smtp:// or smtps:// address'),
  SMTP_CONNECTIONS: z.coerce.number().int().min(1).max(200).default(10).describe('1 to 200'),
  MAIL_FROM: z
    .string()
    .refine((from) => /.@./.test(senderOf(from)?.address ?? ''))
    .describe('a sender such as "Racord <alerte@example.ro>"'),
  PHOTO_DIR: z
    .string()
    .overwrite((path) => resolve(path))
    .describe('the folder that holds photos'),
  HOST: z
    .union([z.hostname(), z.ipv6()])
    .default('127.0.0.1')
    .describe('a host name or IP address'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000).describe('a port number'),
  TRUST_PROXY: list(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]), [
    '127.0.0.0/8',
    '::1',
  ]).describe('IP addresses or ranges, separated by commas'),
  CORS_ORIGIN: list(z.url({ protocol: /^https?$/ })).describe('origins, separated by commas'),
  LOG_LEVEL: z
    .enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace'])
    .default('info')
    .describe('silent, fatal, error, warn, info, debug or trace'),
  MIN_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/)
    .optional()
    .describe('a version such as 1.1.0'),
  APP_STORE_URL: storeUrl,
  PLAY_STORE_URL: storeUrl,
  OPERATOR_EMAILS: list(z.email().toLowerCase()).describe('e-mail addresses, separated by commas'),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_CONTACT: z.string().optional(),
  ALERT_MAIL_DELAY_SECONDS: z.coerce.number().min(0).max(3600).default(5).describe('0 to 3600'),
});

export type Config = z.output<typeof settings> & {
  OPERATOR_NAME: string;
  OPERATOR_CONTACT: string;
};

export class SettingsError extends Error {}

function inPlainWords(cause: unknown): string {
  if (cause instanceof AggregateError) return cause.errors.map(inPlainWords).join('; ');
  const message = cause instanceof Error ? cause.message : String(cause);
  // pg says this only in terms of SASL.
  return message.includes('client password must be')
    ? 'PostgreSQL asks for a password, and none is given. Write postgres://user:password@host/database.'
    : message;
}

/** Puts a failure at the start down to a setting. */
export const blame =
  (setting: keyof Config) =>
  (cause: unknown): never => {
    throw new SettingsError(`${setting} cannot be used: ${inPlainWords(cause)}`, { cause });
  };

export function readConfig(environment: Record<string, string | undefined>): Config {
  const given = Object.fromEntries(
    Object.entries(environment).flatMap(([name, value = '']) =>
      value.trim() ? [[name, value.trim()]] : [],
    ),
  );
  const { data, error } = settings.safeParse(given);
  if (error) {
    const names = new Set(error.issues.map(({ path }) => path[0] as keyof Config));
    const lines = [...names].map(
      (name) =>
        `${name} is ${name in given ? 'malformed' : 'missing'}: it takes ${settings.shape[name].description ?? 'text'}.`,
    );
    throw new SettingsError(lines.join('\n'));
  }
  const { name = '', address = '' } = senderOf(data.MAIL_FROM) ?? {};
  return { OPERATOR_NAME: name || address, OPERATOR_CONTACT: address, ...data };
}
