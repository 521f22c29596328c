import type { Account } from '@campus/contract/accounts';
import type { Instant } from '@campus/domain/time';
import { readDeviceValue, watchDeviceValue, writeDeviceValue } from '../storage/device-values';
import { readSecret, writeSecret } from '../storage/secrets';

const SIGN_IN = 'sign-in';
const TOKEN = 'token';

export interface SignIn {
  account: Account;
  signInId: string;
  signedInAt: Instant;
  /** The server's clock minus this device's, until a sync measures it again. */
  clockOffset: number;
  shared: boolean;
  token?: string | undefined;
}

export const peekSignIn = (): SignIn | undefined => readDeviceValue<SignIn>(SIGN_IN);

export const watchSignIn = (listener: () => void): void => watchDeviceValue(SIGN_IN, listener);

export async function loadSignIn(): Promise<SignIn | undefined> {
  const saved = peekSignIn();
  if (saved) return { ...saved, token: await readSecret(TOKEN) };
  // iOS keeps the keychain after an uninstall but not the app's files, so a token on its own is a leftover.
  await writeSecret(TOKEN, undefined);
  return undefined;
}

export async function saveSignIn({ token, ...rest }: SignIn): Promise<void> {
  await writeSecret(TOKEN, token);
  writeDeviceValue(SIGN_IN, rest, rest.shared ? 'visit' : 'device');
}

export function forgetSignIn(): Promise<void> {
  writeDeviceValue(SIGN_IN, undefined);
  return writeSecret(TOKEN, undefined);
}
