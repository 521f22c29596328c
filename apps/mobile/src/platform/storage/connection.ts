import type { SqliteConnection } from '@campus/sync';
import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

export interface OpenDatabase {
  connection: SqliteConnection;
  /** False for a database in memory, which is gone when the page closes. */
  lasting: boolean;
}

export interface OpenOptions {
  accountId: string;
  /** Leave nothing on this device. */
  shared: boolean;
  /** Closes the database, because another tab has asked for it. */
  release: () => Promise<void>;
}

/** Another tab holds the database and does not answer. */
export class DatabaseBusyError extends Error {}

export const databaseName = (accountId: string): string => `account-${accountId}.db`;

/** Statements stay prepared, which halves the calls to the database's thread. The store has only a few dozen. */
export function connectionTo(database: SQLiteDatabase): SqliteConnection {
  const statements = new Map<string, SQLiteStatement>();
  return {
    async query(sql, parameters) {
      const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
      statements.delete(sql);
      try {
        const rows = await (await statement.executeAsync([...parameters])).getAllAsync();
        statements.set(sql, statement);
        return { rows };
      } catch (error) {
        // Finalising a statement that failed repeats its error.
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    },
    async close() {
      for (const statement of statements.values()) await statement.finalizeAsync();
      await database.closeAsync();
    },
  };
}
