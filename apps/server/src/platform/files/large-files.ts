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

export async function removeSteadily(path: string): Promise<void> {
  const file = await stat(path).catch(() => undefined);
  // Shortening a file would also shorten a copy that was made as a hard link.
  if (file?.nlink === 1) {
    for (let size = file.size - FREED_AT_ONCE; size > 0; size -= FREED_AT_ONCE) {
      await truncate(path, size);
      await setTimeout(FLUSH_EVERY_MS);
    }
  }
  await rm(path, { force: true });
}
