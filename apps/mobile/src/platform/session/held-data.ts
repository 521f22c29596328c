import type { Instant } from '@campus/domain/time';
import { LocalStore } from '@campus/sync';
import { newId } from '../ids';
import { deleteDatabase, openDatabase } from '../storage/database';
import { readDeviceValue, writeDeviceValue } from '../storage/device-values';
import { warnBeforeClosing } from './page';
import type { SignIn } from './saved';

const HELD = 'held-accounts';

/** An account whose database is on this device. It outlasts an expired sign-in, so that the queue does. */
export interface HeldAccount {
  accountId: string;
  signInId: string;
  signedInAt: Instant;
  /** Edits that were waiting when the sign-in expired. */
  unsent?: number;
  /** A wipe began. If it was cut short, the next start finishes it. */
  condemned?: boolean;
}

interface OpenStore {
  holder: HeldAccount;
  store: LocalStore;
  lasting: boolean;
  stopWarning?: () => void;
}

let open: OpenStore | undefined;

const onDisk = (): HeldAccount[] => readDeviceValue<HeldAccount[]>(HELD) ?? [];

function note(accountId: string, holder: HeldAccount | undefined): void {
  const all = [...onDisk().filter((held) => held.accountId !== accountId), ...(holder ? [holder] : [])];
  writeDeviceValue(HELD, all.length > 0 ? all : undefined);
}

export const heldAccounts = (): HeldAccount[] => [
  ...onDisk(),
  ...(open && !open.lasting ? [open.holder] : []),
];

export async function closeStore(): Promise<void> {
  const closing = open;
  open = undefined;
  closing?.stopWarning?.();
  await closing?.store.close();
}

export async function openStore(signIn: SignIn, release: () => Promise<void>): Promise<OpenStore> {
  const { account, signInId, signedInAt, clockOffset, shared } = signIn;
  const holder = { accountId: account.id, signInId, signedInAt };
  if (open?.holder.accountId !== account.id) {
    await closeStore();
    const { connection, lasting } = await openDatabase({ accountId: account.id, shared, release });
    if (lasting) note(account.id, holder);
    const initial = { deviceId: newId(), clockOffset };
    const store = await LocalStore.open({ connection, clock: Date, initial }).catch(
      async (error: unknown) => {
        await connection.close();
        throw error;
      },
    );
    open = { holder, store, lasting, ...(!lasting && { stopWarning: warnBeforeClosing(store) }) };
  }
  return Object.assign(open, { holder });
}

/** Keeps the data for the account's next sign-in, and gives the number of unsent edits. */
export async function setStoreAside(): Promise<number> {
  if (!open) return 0;
  const unsent = await open.store.pendingCount();
  if (open.lasting) note(open.holder.accountId, { ...open.holder, unsent });
  if (open.lasting || unsent === 0) await closeStore();
  return unsent;
}

export async function wipeAccount(accountId: string): Promise<void> {
  const holder = onDisk().find((held) => held.accountId === accountId);
  if (holder) note(accountId, { ...holder, condemned: true });
  if (open?.holder.accountId === accountId) await closeStore();
  if (!holder) return;
  await deleteDatabase(accountId);
  note(accountId, undefined);
}
