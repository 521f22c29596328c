import { join } from 'node:path';
import { DatabaseSync, type StatementSync } from 'node:sqlite';
import type { SqliteConnection } from '@campus/sync';
import { Kysely, sql } from 'kysely';
import type { Engine } from './engine.ts';
import { createRegisterTables, type RegisterTables } from './register.ts';
import { sqliteDialect } from './sqlite-dialect.ts';
import type { Tables } from './tables.ts';

const CACHED_STATEMENTS = 500;
const [SQLITE_BUSY, SQLITE_IOERR, SQLITE_FULL] = [5, 10, 13];

export function nodeSqliteConnection(database: DatabaseSync): SqliteConnection {
  const statements = new Map<string, { statement: StatementSync; returnsRows: boolean }>();
  function prepare(text: string): { statement: StatementSync; returnsRows: boolean } {
    let prepared = statements.get(text);
    if (!prepared) {
      if (statements.size >= CACHED_STATEMENTS) statements.clear();
      const statement = database.prepare(text);
      statements.set(text, (prepared = { statement, returnsRows: statement.columns().length > 0 }));
    }
    return prepared;
  }
  return {
    query(text, parameters) {
      const { statement, returnsRows } = prepare(text);
      return Promise.resolve(
        returnsRows
          ? { rows: statement.all(...parameters) }
          : { rows: [], changes: Number(statement.run(...parameters).changes) },
      );
    },
    close: () => Promise.resolve(database.close()),
  };
}

export function openSqlite(file: string): Engine {
  const opened: DatabaseSync[] = [];
  function connect<Schema = Tables>(path: string, pragmas: string): Kysely<Schema> {
    const database = new DatabaseSync(path, { timeout: 5000 });
    opened.push(database);
    database.exec(pragmas);
    return new Kysely<Schema>({ dialect: sqliteDialect(nodeSqliteConnection(database)) });
  }

  // secure_delete overwrites what is deleted, so that a purged member is gone from the file's bytes too.
  const writer = connect(
    file,
    `pragma journal_mode = wal; pragma synchronous = full; pragma secure_delete = on; pragma cache_size = -32000;
     pragma temp_store = memory; pragma wal_autocheckpoint = 8000; pragma journal_size_limit = 64000000`,
  );
  const read = connect(file, 'pragma query_only = on; pragma cache_size = -16000');
  const register = connect<RegisterTables>(
    join(file, '../register.sqlite'),
    'pragma journal_mode = wal; pragma synchronous = full; pragma secure_delete = on',
  );
  return {
    name: 'sqlite',
    register,
    createRegister: () => createRegisterTables(register, ''),
    async scrub() {
      await sql`pragma wal_checkpoint(truncate)`.execute(writer);
      await sql`pragma wal_checkpoint(truncate)`.execute(register);
    },
    read,
    writer,
    write: (work) => writer.transaction().execute(work),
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
      await register.destroy();
      await read.destroy();
      await writer.destroy();
      // Kysely closes only a connection that has run a query.
      for (const database of opened) if (database.isOpen) database.close();
    },
  };
}
