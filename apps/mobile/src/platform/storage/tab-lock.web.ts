import { SECOND } from '@campus/domain/time';
import { DatabaseBusyError } from './connection';
import { readDeviceValue, writeDeviceValue } from './device-values';

// expo-sqlite's worker keeps every database file open until its page unloads, and a second tab can open none.
// So one tab holds a lock, and when another asks for it, closes its database and reloads into a waiting state.

const NAME = 'campus-health-files';
const HANDED_OVER = 'handed-over';
const PATIENCE = 8 * SECOND;
const RETRY_PAUSE = 100;

let holding: Promise<void> | undefined;
let closeDatabase: (() => Promise<void>) | undefined;

async function handOver(): Promise<void> {
  try {
    await closeDatabase?.();
  } finally {
    writeDeviceValue(HANDED_OVER, true, 'visit');
    window.location.reload();
  }
}

function acquire(): Promise<void> {
  const tabs = new BroadcastChannel(NAME);
  return new Promise((resolve, reject) => {
    // Asked again and again, since the holder may itself be only just starting.
    const asking = setInterval(() => tabs.postMessage('wanted'), 5 * RETRY_PAUSE);
    tabs.postMessage('wanted');
    navigator.locks
      .request(NAME, { signal: AbortSignal.timeout(PATIENCE) }, () => {
        clearInterval(asking);
        tabs.addEventListener('message', () => void handOver(), { once: true });
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(() => {
        clearInterval(asking);
        tabs.close();
        holding = undefined;
        reject(new DatabaseBusyError());
      });
  });
}

export function holdFiles(release?: () => Promise<void>): Promise<void> {
  closeDatabase = release ?? closeDatabase;
  return (holding ??= acquire());
}

/** The browser frees the last holder's lock a moment before its files. */
export async function whenFilesAreFree<Result>(work: () => Promise<Result>): Promise<Result> {
  const deadline = Date.now() + PATIENCE;
  for (;;) {
    try {
      return await work();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_PAUSE));
    }
  }
}

/** True once, on the page load that follows a hand-over. */
export function handedOver(): boolean {
  const answer = readDeviceValue<boolean>(HANDED_OVER) ?? false;
  writeDeviceValue(HANDED_OVER, undefined);
  return answer;
}
