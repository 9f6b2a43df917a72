import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import * as z from 'zod';

import { SetupError } from './errors';

function wholeNumber(min: number, max = 1_000_000_000) {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

const urlWith = (protocol: RegExp, example: string) =>
  z
    .string()
    .refine(
      (text) => URL.canParse(text) && protocol.test(new URL(text).protocol),
      `must be an address like ${example}`,
    );

const PROXY_MESSAGE = 'must be true, false, a number of proxies, or their addresses with commas';
const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

// "true" trusts one hop only: further ones are whatever the caller chose to write.
const trustedProxies = z.union(
  [
    z.stringbool().transform(Number),
    wholeNumber(0, 10),
    z
      .string()
      .transform((list) => list.split(',').map((address) => address.trim()))
      .pipe(z.array(proxyAddress)),
  ],
  PROXY_MESSAGE,
);

const LOG_LEVELS = ['silent', 'error', 'warn', 'info'] as const;

const settings = z.object({
  PORT: wholeNumber(0, 65_535).default(3000).describe('The port to listen on (3000)'),
  HOST: z.string().default('127.0.0.1').describe('The address to listen on (127.0.0.1)'),
  DATA_DIR: z
    .string()
    .default(() => join(homedir(), '.self-employed-bookkeeping'))
    .describe('Database, files and signing key (~/.self-employed-bookkeeping)'),
  DATABASE_URL: urlWith(/^postgres(ql)?:$/, 'postgres://user:password@host/database')
    .optional()
    .describe('A PostgreSQL database (none: SQLite, in DATA_DIR)'),
  SMTP_URL: urlWith(/^smtps?:$/, 'smtps://user:password@host')
    .optional()
    .describe('The mail server (none: codes go to this console)'),
  MAIL_FROM: z
    .email('must be an email address')
    .default('bookkeeping@localhost')
    .describe('The address that mail is sent from'),
  DAILY_MAIL_LIMIT: wholeNumber(1).default(50).describe('Invoices mailed a day for each user (50)'),
  ALLOW_SIGN_UPS: z
    .stringbool('must be true or false')
    .default(true)
    .describe('false lets no new account be made (true)'),
  AUTH_RATE_LIMIT: wholeNumber(1)
    .default(30)
    .describe('Sign-in calls a minute for each address (30)'),
  API_RATE_LIMIT: wholeNumber(1).default(20_000).describe('Calls a minute for each user (20000)'),
  STORAGE_LIMIT_MB: wholeNumber(1).default(5000).describe('Stored files for each user (5000)'),
  BOOKS_LIMIT_MB: wholeNumber(1)
    .default(1000)
    .describe('Stored records for each user, with their history (1000)'),
  TRUST_PROXY: trustedProxies
    .default(0)
    .describe('true behind one reverse proxy, or their number or addresses'),
  LOG_LEVEL: z
    .enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)
    .default('warn')
    .describe('silent, error, warn, or info for a line a request (warn)'),
  WEB_DIR: z.string().optional().describe('Another build of the web client to serve'),
});

export const SETTING_HELP = Object.entries(settings.shape).map(
  ([name, schema]) => [name, schema.description] as const,
);

type Variables = Record<string, string | undefined>;

export type Config = ReturnType<typeof readConfig>;

/** Reads the settings from environment variables. An empty variable counts as unset. */
export function readConfig(env: Variables, defaults: Variables = {}) {
  const given = Object.entries(env).filter(([, value]) => value?.trim());
  const { data, error } = settings.safeParse({ ...defaults, ...Object.fromEntries(given) });
  if (error) {
    const faults = error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
    throw new SetupError(`${[...new Set(faults)].join('; ')}.`);
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    dailyMailLimit: data.DAILY_MAIL_LIMIT,
    allowsSignUps: data.ALLOW_SIGN_UPS,
    authRateLimit: data.AUTH_RATE_LIMIT,
    apiRateLimit: data.API_RATE_LIMIT,
    storageLimitMb: data.STORAGE_LIMIT_MB,
    booksLimitMb: data.BOOKS_LIMIT_MB,
    trustedProxies: data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
    webDir: data.WEB_DIR && resolve(data.WEB_DIR),
  };
}
