import { hash, randomBytes, scrypt, timingSafeEqual, type ScryptOptions } from 'node:crypto';
import { promisify } from 'node:util';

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
