import type { SqliteConnection } from '@campus/sync';
import type { SQLiteDatabase } from 'expo-sqlite';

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

export const connectionTo = (database: SQLiteDatabase): SqliteConnection => ({
  query: async (sql, parameters) => ({ rows: await database.getAllAsync(sql, [...parameters]) }),
  close: () => database.closeAsync(),
});
