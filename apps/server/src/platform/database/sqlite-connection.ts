import { DatabaseSync, type StatementSync } from 'node:sqlite';
import type { SqliteConnection } from '@campus/sync';

const CACHED_STATEMENTS = 500;
export const LOCK_WAIT_MS = 5000;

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
    close: () => Promise.resolve(database[Symbol.dispose]()),
  };
}

export interface SqliteFile {
  path: string;
  pragmas: string;
}

export function connectSqlite({ path, pragmas }: SqliteFile): SqliteConnection {
  const database = new DatabaseSync(path, { timeout: LOCK_WAIT_MS });
  database.exec(pragmas);
  return nodeSqliteConnection(database);
}
