import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { isTimeZone } from '@campus/domain/time';
import * as z from 'zod';
import { CommandError } from './command.ts';

const list = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));
const file = z.string().refine(existsSync, 'names a file that does not exist');

/** Health data and credentials travel only over TLS, unless they stay on this machine. */
const service = z.string().refine((text) => {
  const url = URL.parse(text);
  return url?.protocol === 'https:' || (url?.protocol === 'http:' && isLoopback(url));
}, 'must start with https://');
const secret = z
  .string('must be set to a random value, as from `openssl rand -base64 32`')
  .min(32, 'must have at least 32 characters');

const amount = (most = Infinity) => {
  const error = most < Infinity ? `must be a number above 0, at most ${most}` : 'must be a number above 0';
  return z.coerce.number(error).positive(error).max(most, error);
};

/** A bare / ? or # ends a password early, and its first part is then taken for the host. */
const withLogin = (protocol: RegExp, start: string) => {
  const error = `must be a URL that starts with ${start}, with any @ / ? # % in its password percent-encoded`;
  return z.url({ protocol, error, abort: true }).refine((text) => {
    const { pathname, searchParams, hash } = new URL(text);
    return ![pathname, hash, ...searchParams.keys()].join().includes('@');
  }, error);
};

export const isLoopback = (url: URL): boolean => ['127.0.0.1', 'localhost', '[::1]'].includes(url.hostname);

const settingsSchema = z.object({
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(8080),
  HOST: z.string().default('0.0.0.0'),
  DATA_DIR: z
    .string()
    .default('.data/campus')
    .transform((path) => resolve(path)),
  DATABASE_URL: withLogin(/^postgres(ql)?$/, 'postgres://').optional(),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: 'must be the address that members open, such as https://health.example.edu',
      abort: true,
    })
    .refine((url) => URL.parse(url)?.pathname === '/', 'must have no path')
    .transform((url) => new URL(url).origin),
  ALLOWED_DOMAINS: z
    .string('must list the mail domains that may sign in, such as example.edu')
    .toLowerCase()
    .pipe(list)
    .refine(
      (domains) => domains.length > 0 && domains.every((domain) => z.regexes.domain.test(domain)),
      'must be plain domains, such as example.edu',
    ),
  CAMPUS_TIME_ZONE: z
    .string('must name a time zone, such as Asia/Seoul')
    .refine(isTimeZone, 'is not a known time zone, such as Asia/Seoul'),
  SMTP_URL: withLogin(/^smtps?$/, 'smtp:// or smtps://').optional(),
  MAIL_FROM: z
    .string()
    .includes('@', 'must hold an address, such as Campus Health <health@example.edu>')
    .optional(),
  TLS_CERT: file.optional(),
  TLS_KEY: file.optional(),
  TRUSTED_PROXIES: list
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or ranges')))
    .optional(),
  SECRET_KEY: secret,
  OLD_SECRET_KEY: secret.optional(),
  BACKUP_DIR: z.string().optional(),
  METRICS_TOKEN: secret.optional(),
  OIDC_ISSUER: service.optional(),
  OIDC_CLIENT_ID: z.string().optional(),
  OIDC_CLIENT_SECRET: z.string().optional(),
  CHECKUP_GATEWAY_URL: service.optional(),
  CHECKUP_GATEWAY_TOKEN: z.string().optional(),
  SMART_FHIR_URL: service.optional(),
  SMART_CLIENT_ID: z.string().optional(),
  SMART_CLIENT_SECRET: z.string().optional(),
  PROVIDER_TIMEOUT_SECONDS: amount(35).default(30),
  AI_URL: service.optional(),
  AI_MODEL: z.string().optional(),
  AI_API_KEY: z.string().optional(),
  AI_TIMEOUT_SECONDS: amount(15).default(15),
  IOS_APP_ID: z.string().optional(),
  ANDROID_APP_ID: z.string().optional(),
  ANDROID_CERT_SHA256: list.optional(),
  MEMBER_REQUESTS_PER_SECOND: amount().default(20),
  MEMBER_STORAGE_MB: amount().default(1024),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'], 'must be silent, error, warn, info or debug')
    .default('info'),
});

export type Environment = Record<string, string | undefined>;
export type Config = z.output<typeof settingsSchema> & { demo: boolean };

const NEEDS = {
  OIDC_ISSUER: 'OIDC_CLIENT_ID',
  CHECKUP_GATEWAY_URL: 'CHECKUP_GATEWAY_TOKEN',
  SMART_FHIR_URL: 'SMART_CLIENT_ID',
  AI_URL: 'AI_MODEL',
  ANDROID_APP_ID: 'ANDROID_CERT_SHA256',
};

export const DEMO_SECRET_KEY = 'the demo keeps no secrets from anyone';

/** What a real campus needs beyond well-formed values. */
function unsafeSettings(env: Environment): string[] {
  const causes: string[] = [];
  if (env.PUBLIC_URL?.toLowerCase().startsWith('http:')) causes.push('PUBLIC_URL must start with https://');
  if (env.SECRET_KEY === DEMO_SECRET_KEY) causes.push("SECRET_KEY must not be the demo's");
  if (!env.SMTP_URL) causes.push('SMTP_URL must name the mail server that sends sign-in mail');
  if (!env.TLS_CERT !== !env.TLS_KEY) causes.push('TLS_CERT and TLS_KEY must be set together');
  if (!env.TLS_CERT && !env.TLS_KEY && !env.TRUSTED_PROXIES) {
    causes.push('TLS_CERT and TLS_KEY, or TRUSTED_PROXIES for a proxy that ends TLS, must be set');
  }
  return causes;
}

/** Throws one error that names every missing or unsafe setting. An empty variable counts as unset. */
export function readConfig(environment: Environment, { demo }: { demo: boolean }): Config {
  const env = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const settings = settingsSchema.safeParse(env);
  const causes = [
    ...(settings.error?.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`) ?? []),
    ...Object.entries(NEEDS).flatMap(([name, needed]) =>
      env[name] && !env[needed] ? [`${name} needs ${needed}`] : [],
    ),
    ...(demo ? [] : unsafeSettings(env)),
  ];
  if (!settings.success || causes.length > 0) {
    throw new CommandError(['These settings need attention:', ...causes].join('\n  - '));
  }
  return { ...settings.data, demo };
}
