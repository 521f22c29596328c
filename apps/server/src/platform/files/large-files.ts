import { open, rm, stat, truncate } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';

// A commit waits for whatever else the file system has pending, so large files come and go in small steps.

const FLUSH_EVERY_MS = 25;
const FREED_AT_ONCE = 8 * 2 ** 20;

/** Creates the file, and keeps flushing it to the disk while `fill` writes to it. */
export async function fillSteadily(path: string, fill: () => Promise<unknown>): Promise<void> {
  await using file = await open(path, 'wx', 0o600);
  const filled = new AbortController();
  const flushing = (async () => {
    for (; !filled.signal.aborted; await setTimeout(FLUSH_EVERY_MS)) await file.datasync();
    await file.sync();
  })();
  const outcomes = await Promise.allSettled([fill().finally(() => filled.abort()), flushing]);
  for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
}

/** Only for a temporary file, since whoever else reads it would find it cut short. */
export async function removeSteadily(path: string): Promise<void> {
  const { size } = await stat(path).catch(() => ({ size: 0 }));
  for (let left = size - FREED_AT_ONCE; left > 0; left -= FREED_AT_ONCE) {
    await truncate(path, left);
    await setTimeout(FLUSH_EVERY_MS);
  }
  await rm(path, { force: true });
}
