import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hash,
  randomBytes,
  randomInt,
  scrypt,
  timingSafeEqual,
  type ScryptOptions,
} from 'node:crypto';
import { promisify } from 'node:util';
import { CODE_ALPHABET } from '@campus/domain/codes';
import type { Config } from './config.ts';

/** 96 random bits, in characters that `idSchema` allows. */
export const newId = (): string => randomBytes(12).toString('base64url');

export const newToken = (): string => randomBytes(32).toString('base64url');

export const hashToken = (token: string): string => hash('sha256', token, 'base64url');

/** One of OWASP's equivalent scrypt settings, chosen for its 16 MB per hash. */
const SCRYPT = { N: 2 ** 14, r: 8, p: 5 };
const derive = promisify<string, string, number, ScryptOptions, Buffer>(scrypt);
const keyOf = (password: string, salt: string): Promise<Buffer> =>
  derive(password.normalize('NFKC'), salt, 32, SCRYPT);

export async function hashPassword(password: string): Promise<string> {
  const salt = newToken();
  return `scrypt:${salt}:${(await keyOf(password, salt)).toString('base64url')}`;
}

/** Takes as long without a stored hash as with one, so that timing does not reveal an account. */
export async function verifyPassword(password: string, stored: string | null | undefined): Promise<boolean> {
  const [, salt = '', expected] = stored?.split(':') ?? [];
  const key = await keyOf(password, salt);
  return expected !== undefined && timingSafeEqual(key, Buffer.from(expected, 'base64url'));
}

export const newCode = (length: number): string =>
  Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

export type Keyed = Pick<Config, 'SECRET_KEY'>;

/** The present key and, while it is being replaced, the old one. */
export const keysOf = ({ SECRET_KEY, OLD_SECRET_KEY }: Config): Keyed[] =>
  OLD_SECRET_KEY ? [{ SECRET_KEY }, { SECRET_KEY: OLD_SECRET_KEY }] : [{ SECRET_KEY }];

/** Each purpose has a key of its own, derived from SECRET_KEY. */
export const keyFor = ({ SECRET_KEY }: Keyed, purpose: string): Buffer =>
  createHmac('sha256', SECRET_KEY).update(purpose).digest();

export const keyedHash = (config: Keyed, text: string): string =>
  keyFor(config, `hash:${text}`).toString('base64url');

/** For what the server must read again, so that the database alone does not give it away. */
export function seal(config: Keyed, text: string): string {
  const iv = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', keyFor(config, 'seal'), iv);
  return Buffer.concat([iv, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString('base64');
}

export function unseal(config: Keyed, sealed: string): string {
  const bytes = Buffer.from(sealed, 'base64');
  const decipher = createDecipheriv('aes-256-gcm', keyFor(config, 'seal'), bytes.subarray(0, 12)).setAuthTag(
    bytes.subarray(-16),
  );
  return Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final()]).toString();
}
