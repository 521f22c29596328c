import type { Account } from '@campus/contract/accounts';
import type { Instant } from '@campus/domain/time';
import { Platform } from 'react-native';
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
  const token = await readSecret(TOKEN);
  if (saved && (token || Platform.OS === 'web')) return { ...saved, token };
  // Half a sign-in is a leftover: iOS keeps the keychain after an uninstall, and a backup brings the files without it.
  await forgetSignIn();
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
