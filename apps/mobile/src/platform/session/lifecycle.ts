import { errorCode, UNREACHABLE, type ApiError } from '@campus/contract';
import {
  checkHeldData,
  getAccount,
  signOut as signOutRoute,
  type Account,
  type SignedIn,
} from '@campus/contract/accounts';
import { MINUTE, SECOND } from '@campus/domain/time';
import { AppState } from 'react-native';
import { keepInSync } from '../data/schedule';
import { createDataSource } from '../data/source';
import { airplane, connect, publicServer, serverOrigin, watchNetwork } from '../network';
import { DatabaseBusyError } from '../storage/connection';
import { handedOver } from '../storage/database';
import { readDeviceValue, writeDeviceValue } from '../storage/device-values';
import { isStorageFull } from '../storage/errors';
import { closeStore, heldAccounts, openStore, setStoreAside, wipeAccount } from './held-data';
import { whenIdle } from './page';
import { forgetSignIn, loadSignIn, peekSignIn, saveSignIn, watchSignIn, type SignIn } from './saved';
import { session, type Ending, type Session } from './state';

const SHARED_IDLE_LIMIT = 30 * MINUTE;
const GOODBYE_PATIENCE = 3 * SECOND;
/** Only the server can clear a browser's cookie, so a sign-out made offline is repeated until it arrives. */
const SIGN_OUT_OWED = 'sign-out-owed';

let current: { signIn: SignIn; stops: (() => void)[] } | undefined;
let cleanUp: () => Promise<unknown> = () => Promise.resolve();
let lastStep = Promise.resolve();

/** Changes of session run one after another: a refusal can arrive in the middle of a sign-out. */
function step(change: () => Promise<void>): Promise<void> {
  return (lastStep = lastStep.then(change).catch((error: unknown) => {
    const cause = isStorageFull(error) ? 'storageFull' : 'storageFailed';
    show({ phase: 'failed', cause: error instanceof DatabaseBusyError ? 'databaseBusy' : cause });
  }));
}

/** Stops the running sign-in's work, so that a late reply is discarded. */
function show(next: Session): void {
  session.set(next);
  for (const stop of current?.stops ?? []) stop();
  current = undefined;
}

async function enter(signIn: SignIn): Promise<void> {
  if (current) show({ phase: 'starting' });
  const { account, token, shared } = signIn;
  const entered = { signIn, stops: [] as (() => void)[] };
  const ifStillCurrent = (change: () => Promise<void>): void =>
    void step(async () => (current === entered ? change() : undefined));
  const onRefusal = ({ code }: ApiError): void => {
    if (code === 'signed_out' || code === 'wrong_account') ifStillCurrent(() => expire(signIn));
    if (code === 'deletion_pending' || code === 'onboarding_needed') void refreshAccount();
  };
  const server = connect({ token, onRefusal });

  const isCondemned = heldAccounts().some((held) => held.accountId === account.id && held.condemned);
  if (account.state === 'deleting' || isCondemned) await wipeAccount(account.id);
  const release = (): Promise<void> =>
    step(() => {
      show({ phase: 'inOtherTab' });
      return closeStore();
    });
  const opened = account.state === 'active' ? await openStore(signIn, release) : undefined;
  const source = opened && createDataSource(opened.store, server.api, account.id);
  if (source) entered.stops.push(keepInSync(source), source.stop);
  const leaveIdle = async (): Promise<void> => {
    await expire(signIn);
    await tellServer(token);
  };
  if (shared) entered.stops.push(whenIdle(SHARED_IDLE_LIMIT, () => ifStillCurrent(leaveIdle)));
  current = entered;
  session.set({ phase: 'signedIn', account, server, source, lasting: opened?.lasting ?? true });
}

async function expire({ account, signInId }: SignIn): Promise<void> {
  show({ phase: 'starting' });
  if (peekSignIn()?.signInId === signInId) await forgetSignIn();
  const unsent = await setStoreAside();
  session.set({ phase: 'signedOut', ending: { cause: 'expired', email: account.email, unsent } });
  void settleWithServer();
}

async function tellServer(token: string | undefined): Promise<void> {
  writeDeviceValue(SIGN_OUT_OWED, true);
  const told = connect({ token })
    .api(signOutRoute)
    .then(() => undefined, errorCode)
    .then((problem) => {
      if (problem !== UNREACHABLE) writeDeviceValue(SIGN_OUT_OWED, undefined);
    });
  await Promise.race([told, new Promise((resolve) => setTimeout(resolve, GOODBYE_PATIENCE))]);
}

/** Asks whether data kept from an ended sign-in must go: its account was deleted, or it was signed out from afar. */
async function settleWithServer(): Promise<void> {
  if (session.get().phase === 'signedOut' && readDeviceValue(SIGN_OUT_OWED)) await tellServer(undefined);
  const ended = heldAccounts().filter((held) => held.accountId !== peekSignIn()?.account.id);
  if (ended.length === 0) return;
  const verdict = await publicServer.api(checkHeldData, { body: { held: ended } }).catch(() => undefined);
  await step(async () => {
    for (const { accountId, condemned } of ended) {
      const isListed = verdict?.wipe.includes(accountId);
      if (current?.signIn.account.id === accountId || !(isListed || condemned)) continue;
      await wipeAccount(accountId);
      if (current) continue;
      await cleanUp();
      if (isListed) session.set({ phase: 'signedOut', ending: { cause: 'wiped' } });
    }
  });
}

/** Opens the saved sign-in, with no need of a network. */
export function resumeSession(): Promise<void> {
  return step(async () => {
    if (serverOrigin === undefined) return show({ phase: 'failed', cause: 'noServerAddress' });
    show({ phase: 'starting' });
    const signIn = await loadSignIn();
    if (signIn) await enter(signIn);
    else show({ phase: 'signedOut' });
    void refreshAccount();
    void settleWithServer();
  });
}

/** Call once. `onLeave` removes what features keep outside the database, such as reminders. */
export function startSession(onLeave: () => Promise<unknown>): void {
  cleanUp = onLeave;
  const settle = (): void => void settleWithServer();
  watchNetwork(settle);
  airplane.subscribe(settle);
  AppState.addEventListener('change', (state) => {
    if (state === 'active') settle();
  });
  watchSignIn(() => {
    const signIn = peekSignIn();
    if (signIn?.signInId === current?.signIn.signInId) return;
    void step(() => {
      show({ phase: signIn ? 'inOtherTab' : 'signedOut' });
      return closeStore();
    });
  });
  if (handedOver() && peekSignIn()) session.set({ phase: 'inOtherTab' });
  else void resumeSession();
}

export function beginSession(
  { account, token, signInId, serverTime }: SignedIn,
  shared: boolean,
): Promise<void> {
  const signIn = {
    account,
    token,
    signInId,
    shared,
    signedInAt: serverTime,
    clockOffset: serverTime - Date.now(),
  };
  writeDeviceValue(SIGN_OUT_OWED, undefined);
  return step(async () => {
    await saveSignIn(signIn);
    for (const held of heldAccounts()) {
      if (held.accountId !== account.id && !held.unsent) await wipeAccount(held.accountId);
    }
    await cleanUp();
    await enter(signIn);
  });
}

/** Takes the server's newer word on the account: onboarded, given a password, or no longer being deleted. */
export function updateAccount(account: Account): Promise<void> {
  return step(async () => {
    const shown = session.get();
    if (!current || shown.phase !== 'signedIn') return;
    // Another tab has put another account's cookie in place of ours.
    if (account.id !== shown.account.id) return expire(current.signIn);
    if (JSON.stringify(account) === JSON.stringify(shown.account)) return;
    const signIn = { ...current.signIn, account };
    await saveSignIn(signIn);
    if (account.state !== shown.account.state) return enter(signIn);
    current.signIn = signIn;
    session.set({ ...shown, account });
  });
}

async function refreshAccount(): Promise<void> {
  const shown = session.get();
  const account = shown.phase === 'signedIn' && (await shown.server.api(getAccount).catch(() => undefined));
  if (account && session.get() === shown) await updateAccount(account);
}

/** Ends the sign-in and wipes the account's data from this device, unsent edits included. */
export function endSession(ending?: Ending): Promise<void> {
  return step(async () => {
    if (!current) return;
    const { account, token } = current.signIn;
    show({ phase: 'starting' });
    await forgetSignIn();
    await Promise.all([tellServer(token), wipeAccount(account.id), cleanUp()]);
    session.set({ phase: 'signedOut', ending });
  });
}
