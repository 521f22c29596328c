import { join } from 'node:path';
import type { SqliteConnection } from '@campus/sync';
import { Kysely, sql } from 'kysely';
import type { Engine } from './engine.ts';
import { createRegisterTables, type RegisterTables } from './register.ts';
import { backgroundCheckpoints } from './sqlite-checkpoints.ts';
import { connectSqlite, LOCK_WAIT_MS } from './sqlite-connection.ts';
import { connectOnThread } from './sqlite-thread.ts';
import { sqliteDialect, sqlitePipeline } from './sqlite-dialect.ts';
import type { Tables } from './tables.ts';
import { send, transact } from './transaction.ts';

const [SQLITE_BUSY, SQLITE_IOERR, SQLITE_FULL, SQLITE_CONSTRAINT] = [5, 10, 13, 19];
const SCRUB_WAIT_MS = 100;

const primaryCodeOf = (error: unknown): number => ((error as { errcode?: number }).errcode ?? 0) & 0xff;

/** secure_delete overwrites what is deleted, so that a purged member is gone from the file's bytes too. */
const DURABLE = 'pragma synchronous = full; pragma secure_delete = on';

export function openSqlite(file: string): Engine {
  const connections = {
    read: connectSqlite({
      path: file,
      pragmas: 'pragma journal_mode = wal; pragma query_only = on; pragma cache_size = -8000',
    }),
    register: connectSqlite({
      path: join(file, '../register.sqlite'),
      pragmas: `pragma journal_mode = wal; ${DURABLE}`,
    }),
    writer: connectOnThread({
      path: file,
      pragmas: `${DURABLE}; pragma cache_size = -16000; pragma temp_store = memory;
        pragma wal_autocheckpoint = 0; pragma journal_size_limit = 64000000`,
    }),
  };
  const read = new Kysely<Tables>({ dialect: sqliteDialect(connections.read) });
  const dialect = sqliteDialect(connections.writer);
  const writer = new Kysely<Tables>({ dialect });
  const link = { dialect, begin: 'begin immediate', pipeline: sqlitePipeline(connections.writer) };
  const register = new Kysely<RegisterTables>({ dialect: sqliteDialect(connections.register) });
  let background: SqliteConnection | undefined;
  const checkpoints = backgroundCheckpoints(
    writer,
    () => (background ??= connectOnThread({ path: file, pragmas: DURABLE })),
  );
  /** The next transaction may queue its statements as soon as this one's commit is on its way. */
  const write: Engine['write'] = (work) =>
    new Promise((resolve, reject) => {
      const begin = (onEnding: () => void): void =>
        resolve(transact({ ...link, onEnding }, work).finally(checkpoints.afterWrite));
      writer
        .connection()
        .execute(() => new Promise<void>(begin))
        .catch(reject);
    });
  return {
    name: 'sqlite',
    register,
    createRegister: () => createRegisterTables(register, ''),
    async scrub() {
      await checkpoints.settle();
      // Writes wait meanwhile, so this gives way to a long read such as a backup. The night's compaction repeats it.
      await writer.connection().execute(async (held) => {
        const waitFor = (ms: number) => sql`pragma busy_timeout = ${sql.lit(ms)}`.execute(held);
        await waitFor(SCRUB_WAIT_MS);
        await sql`pragma wal_checkpoint(truncate)`.execute(held).finally(() => waitFor(LOCK_WAIT_MS));
      });
      await sql`pragma wal_checkpoint(truncate)`.execute(register);
    },
    read,
    writer,
    write,
    commit: (...statements) =>
      write((tx) => Promise.resolve(statements.forEach((statement) => void send(tx, statement)))),
    forUpdate: (query) => query,
    lockingRows: sql``,
    given(columns, rows) {
      const names = Object.keys(columns) as (keyof typeof columns & string)[];
      const fields = names.map((name, index) => `value ->> ${index} as "${name}"`).join(', ');
      const values = JSON.stringify(rows.map((row) => names.map((name) => row[name])));
      return sql<(typeof rows)[number]>`(select ${sql.raw(fields)} from jsonb_each(${values}))`.as('given');
    },
    undecoded: (text) => sql`cast(${text} as blob)`,
    async forbid(db, table, operation) {
      await sql
        .raw(
          `create trigger ${table}_no_${operation} before ${operation} on ${table}
           begin select raise(abort, '${table} is append-only'); end`,
        )
        .execute(db);
    },
    isConflict: (error) => primaryCodeOf(error) === SQLITE_CONSTRAINT,
    outage(error) {
      const primaryCode = primaryCodeOf(error);
      if (primaryCode === SQLITE_FULL) return 'storage_full';
      return primaryCode === SQLITE_BUSY || primaryCode === SQLITE_IOERR ? 'database_unavailable' : undefined;
    },
    async close() {
      await checkpoints.settle();
      await background?.close();
      for (const db of [register, read, writer]) await db.destroy();
      // Kysely closes only a connection that has run a query.
      for (const connection of Object.values(connections)) await connection.close();
    },
  };
}
