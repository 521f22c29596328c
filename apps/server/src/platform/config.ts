import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { isTimeZone } from '@campus/domain/time';
import * as z from 'zod';
import { CommandError } from './command.ts';

const list = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));
const file = z.string().refine(existsSync, 'names a file that does not exist');

const settingsSchema = z.object({
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(8080),
  HOST: z.string().default('0.0.0.0'),
  DATA_DIR: z
    .string()
    .default('.data/campus')
    .transform((path) => resolve(path)),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must start with postgres://' }).optional(),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: 'must be the address that members open, such as https://health.example.edu',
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
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' }).optional(),
  MAIL_FROM: z.string().optional(),
  TLS_CERT: file.optional(),
  TLS_KEY: file.optional(),
  TRUSTED_PROXIES: list
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or ranges')))
    .optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Environment = Record<string, string | undefined>;
export type Config = z.output<typeof settingsSchema> & { demo: boolean };

/** What a real campus needs beyond well-formed values. */
function unsafeSettings(env: Environment): string[] {
  const causes: string[] = [];
  if (env.PUBLIC_URL?.toLowerCase().startsWith('http:')) causes.push('PUBLIC_URL must start with https://');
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
    ...(demo ? [] : unsafeSettings(env)),
  ];
  if (!settings.success || causes.length > 0) {
    throw new CommandError(['These settings need attention:', ...causes].join('\n  - '));
  }
  return { ...settings.data, demo };
}
