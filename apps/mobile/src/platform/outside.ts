import { APP_SCHEME, type Arrival, type Departure } from '@campus/contract/outside';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { leavePage } from './document';
import { readDeviceValue, writeDeviceValue } from './storage/device-values';

const KEY = 'outside-sign-in';

export const onPhone = Platform.OS !== 'web';

export const pathInApp = (address: string): string => address.replace(new RegExp(`^${APP_SCHEME}:/+`), '/');

/** Sends the member to sign in at another service. They come back to one of `RETURN_PATHS`. */
export async function leaveFor({ url, attempt }: Departure, shared = false): Promise<void> {
  writeDeviceValue(KEY, { attempt, shared }, 'visit');
  if (!onPhone) return leavePage(url);
  const { openAuthSessionAsync } = await import('expo-web-browser');
  const result = await openAuthSessionAsync(url, `${APP_SCHEME}://`);
  // Android delivers the address to the router by itself; iOS gives it only to this call.
  if (result.type === 'success' && Platform.OS === 'ios') router.push(pathInApp(result.url));
}

/** Gives the attempt once. Undefined if this device began none. */
export function takeArrival(
  parameters: Arrival['parameters'],
): { arrival: Arrival; shared: boolean } | undefined {
  const kept = readDeviceValue<{ attempt: Arrival['attempt']; shared: boolean }>(KEY);
  writeDeviceValue(KEY, undefined);
  return kept && { arrival: { attempt: kept.attempt, parameters }, shared: kept.shared };
}
