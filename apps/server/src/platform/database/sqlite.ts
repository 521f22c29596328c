import { join } from 'node:path';
import type { SqliteConnection } from '@campus/sync';
import { Kysely, sql } from 'kysely';
import type { Engine } from './engine.ts';
import { createRegisterTables, type RegisterTables } from './register.ts';
import { backgroundCheckpoints } from './sqlite-checkpoints.ts';
import { connectSqlite } from './sqlite-connection.ts';
import { connectOnThread } from './sqlite-thread.ts';
import { sqliteDialect, sqlitePipeline } from './sqlite-dialect.ts';
import type { Tables } from './tables.ts';
import { transact } from './transaction.ts';

const [SQLITE_BUSY, SQLITE_IOERR, SQLITE_FULL] = [5, 10, 13];

/** secure_delete overwrites what is deleted, so that a purged member is gone from the file's bytes too. */
const DURABLE = 'pragma synchronous = full; pragma secure_delete = on';

export function openSqlite(file: string): Engine {
  const connections = {
    read: connectSqlite({
      path: file,
      pragmas: `pragma journal_mode = wal; pragma query_only = on; pragma cache_size = -16000`,
    }),
    register: connectSqlite({
      path: join(file, '../register.sqlite'),
      pragmas: `pragma journal_mode = wal; ${DURABLE}`,
    }),
    writer: connectOnThread({
      path: file,
      pragmas: `${DURABLE}; pragma cache_size = -32000; pragma temp_store = memory;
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
  return {
    name: 'sqlite',
    register,
    createRegister: () => createRegisterTables(register, ''),
    async scrub() {
      await checkpoints.settle();
      await sql`pragma wal_checkpoint(truncate)`.execute(writer);
      await sql`pragma wal_checkpoint(truncate)`.execute(register);
    },
    read,
    writer,
    write: (work) =>
      writer
        .connection()
        .execute(() => transact(link, work))
        .finally(checkpoints.afterWrite),
    forUpdate: (query) => query,
    given(columns, rows) {
      const names = Object.keys(columns) as (keyof typeof columns & string)[];
      const fields = names.map((name, index) => `value ->> ${index} as "${name}"`).join(', ');
      const values = JSON.stringify(rows.map((row) => names.map((name) => row[name])));
      return sql<(typeof rows)[number]>`(select ${sql.raw(fields)} from json_each(${values}))`.as('given');
    },
    async forbid(db, table, operation) {
      await sql
        .raw(
          `create trigger ${table}_no_${operation} before ${operation} on ${table}
           begin select raise(abort, '${table} is append-only'); end`,
        )
        .execute(db);
    },
    outage(error) {
      const primaryCode = ((error as { errcode?: number }).errcode ?? 0) & 0xff;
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
