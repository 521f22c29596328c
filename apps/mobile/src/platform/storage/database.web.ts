import { connectionTo, databaseName, type OpenDatabase, type OpenOptions } from './connection';
import { holdFiles, whenFilesAreFree } from './tab-lock.web';

export { handedOver } from './tab-lock.web';

/** Private windows and pages without TLS have no file storage. */
async function hasFileStorage(): Promise<boolean> {
  try {
    await navigator.storage.getDirectory();
    return 'locks' in navigator;
  } catch {
    return false;
  }
}

export async function openDatabase({ accountId, shared, release }: OpenOptions): Promise<OpenDatabase> {
  if (shared || !(await hasFileStorage())) {
    const { openMemoryDatabase } = await import('./memory-database');
    return { connection: await openMemoryDatabase(), lasting: false };
  }
  const [sqlite] = await Promise.all([import('expo-sqlite'), holdFiles(release)]);
  const database = await whenFilesAreFree(() => sqlite.openDatabaseAsync(databaseName(accountId)));
  // Only this tab has the files, so SQLite may keep its cache between statements.
  await database.execAsync(
    'pragma locking_mode = exclusive; pragma secure_delete = on; pragma temp_store = memory',
  );
  return { connection: connectionTo(database), lasting: true };
}

export async function deleteDatabase(accountId: string): Promise<void> {
  if (!(await hasFileStorage())) return;
  const [sqlite] = await Promise.all([import('expo-sqlite'), holdFiles()]);
  const name = databaseName(accountId);
  for (const file of [name, `${name}-journal`])
    await whenFilesAreFree(() => sqlite.deleteDatabaseAsync(file));
}
