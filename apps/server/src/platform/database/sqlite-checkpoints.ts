import { sql } from 'kysely';
import type { SqliteConnection } from '@campus/sync';
import type { Sql } from './tables.ts';

const LOOK_AFTER_MS = 200;
/** In pages of the write-ahead log. */
const [DUE, SMALL_REST, LONGEST_LOG] = [4000, 500, 250_000];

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
 * Copies the write-ahead log into the database on another connection, so that writes go on meanwhile. The log
 * starts over only when nothing is left to copy, so the writer itself copies the last few pages.
 */
export function backgroundCheckpoints(writer: Sql, background: () => SqliteConnection): Checkpoints {
  let timer: NodeJS.Timeout | undefined;
  let running: Promise<void> | undefined;

  async function onWriter(mode: 'noop' | 'passive'): Promise<Progress> {
    const { rows } = await sql<Progress>`pragma wal_checkpoint(${sql.raw(mode)})`.execute(writer);
    return rows[0] as Progress;
  }

  async function catchUp(): Promise<void> {
    let { log, checkpointed } = await onWriter('noop');
    if (log < DUE || log === checkpointed) return;
    while (log - checkpointed > SMALL_REST && log < LONGEST_LOG) {
      const before = checkpointed;
      await background().query('pragma wal_checkpoint(passive)', []);
      ({ log, checkpointed } = await onWriter('noop'));
      // A long read, such as a backup, still needs the old pages.
      if (checkpointed <= before) return;
    }
    await onWriter('passive');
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
