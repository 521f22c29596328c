import { sql } from 'kysely';
import type { SqliteConnection } from '@campus/sync';
import type { Sql } from './tables.ts';

const LOOK_AFTER_MS = 10;
/** In pages of the write-ahead log. */
const [SMALLEST_STEP, SMALL_REST, LONG_LOG, LONGEST_LOG] = [100, 500, 4000, 250_000];

interface Progress {
  log: number;
  checkpointed: number;
}

export interface Checkpoints {
  afterWrite: () => void;
  /** Resolves once none is running or planned. */
  settle(): Promise<void>;
}

/**
 * Copies the write-ahead log into the database on another connection, so that writes go on meanwhile, and in small
 * steps, since a commit waits for the same disk. The log starts over only when nothing is left to copy, so the
 * writer itself copies the last few pages of a long one.
 */
export function backgroundCheckpoints(writer: Sql, background: () => SqliteConnection): Checkpoints {
  let timer: NodeJS.Timeout | undefined;
  let running: Promise<void> | undefined;

  async function onWriter(mode: 'noop' | 'passive'): Promise<Progress> {
    const { rows } = await sql<Progress>`pragma wal_checkpoint(${sql.raw(mode)})`.execute(writer);
    return rows[0] as Progress;
  }

  async function catchUp(): Promise<void> {
    const before = await onWriter('noop');
    if (before.log - before.checkpointed < SMALLEST_STEP) return;
    await background().query('pragma wal_checkpoint(passive)', []);
    const { log, checkpointed } = await onWriter('noop');
    // A long read, such as a backup, still needs the old pages.
    if (checkpointed <= before.checkpointed || log < LONG_LOG) return;
    if (log - checkpointed <= SMALL_REST || log >= LONGEST_LOG) await onWriter('passive');
  }

  function start(): void {
    running = catchUp()
      // The log keeps every commit, and the next write tries again or reports the full disk.
      .catch(() => undefined)
      .finally(() => (timer = running = undefined));
  }

  return {
    afterWrite() {
      timer ??= setTimeout(start, LOOK_AFTER_MS).unref();
    },
    async settle() {
      await running;
      clearTimeout(timer);
      timer = undefined;
    },
  };
}
