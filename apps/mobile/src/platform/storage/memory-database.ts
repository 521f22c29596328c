import type { SqliteConnection } from '@campus/sync';
import openSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

/** expo-sqlite opens the browser's file storage even for `:memory:`, so it fails exactly where memory is needed. */
export async function openMemoryDatabase(): Promise<SqliteConnection> {
  const { Database } = await openSqlJs({ locateFile: () => wasmUrl });
  const database = new Database();
  return {
    query(sql, parameters) {
      const statement = database.prepare(sql, [...parameters]);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return Promise.resolve({ rows });
      } finally {
        statement.free();
      }
    },
    close: () => Promise.resolve(database.close()),
  };
}
