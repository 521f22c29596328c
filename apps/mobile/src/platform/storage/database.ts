import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { randomHex } from '../ids';
import { connectionTo, databaseName, type OpenDatabase, type OpenOptions } from './connection';
import { readSecret, writeSecret } from './secrets';

const keyName = (accountId: string): string => `database-key.${accountId}`;

/** The key goes first: without it, whatever the file system keeps of the file is unreadable. */
export async function deleteDatabase(accountId: string): Promise<void> {
  await writeSecret(keyName(accountId), undefined);
  // Rejects when there is no such file.
  await deleteDatabaseAsync(databaseName(accountId)).catch(() => undefined);
}

export async function openDatabase({ accountId }: OpenOptions): Promise<OpenDatabase> {
  let key = await readSecret(keyName(accountId));
  if (key === undefined) {
    // A backup restored to another phone brings the file without its key.
    await deleteDatabase(accountId);
    key = randomHex(32);
    await writeSecret(keyName(accountId), key);
  }
  const database = await openDatabaseAsync(databaseName(accountId), { useNewConnection: true });
  // A raw key spares SQLCipher its slow derivation from a passphrase.
  await database.execAsync(`pragma key = "x'${key}'"`);
  if (!(await database.getFirstAsync('pragma cipher_version'))) {
    await database.closeAsync();
    throw new Error('This build lacks SQLCipher, and health data is never stored in the clear.');
  }
  return { connection: connectionTo(database), lasting: true };
}

/** Whether this page has just handed its database to another tab, which a phone never does. */
export const handedOver = (): boolean => false;
