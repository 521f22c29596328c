import type { SignedIn } from '@campus/contract/accounts';
import { router } from 'expo-router';
import { beginSession } from '@/platform/session';

export async function enter(signedIn: SignedIn, shared: boolean): Promise<void> {
  await beginSession(signedIn, shared);
  router.replace('/');
}
