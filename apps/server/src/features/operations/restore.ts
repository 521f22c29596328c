import { createDecipheriv } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { DatabaseSync } from 'node:sqlite';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { CommandError } from '../../platform/command.ts';
import type { Config } from '../../platform/config.ts';
import type { Context } from '../../platform/context.ts';
import { sqliteFile } from '../../platform/database/index.ts';
import { scratchFile } from '../../platform/files/upload.ts';
import { keyFor, keysOf, newId, type Keyed } from '../../platform/secrets.ts';
import { BACKUP_MARK, IV_BYTES, TAG_BYTES } from './backup-format.ts';

declare module '../../platform/context.ts' {
  interface Feature {
    /** Makes up for what happened between the backup and now. It must be safe to repeat. */
    afterRestore?(context: Context): Promise<void>;
  }
}

const SQLITE_BUSY = 5;
/** In place of an epoch while a restore is unfinished, so that no server starts on half of one. */
const RESTORING = 'restoring';

export function requireServerStopped({ DATA_DIR }: Config): void {
  if (!existsSync(sqliteFile(DATA_DIR))) return;
  const database = new DatabaseSync(sqliteFile(DATA_DIR));
  try {
    database.exec('pragma locking_mode = exclusive; begin exclusive; commit');
  } catch (error) {
    // Any other failure is a damaged file, which is what a restore is for.
    if ((error as { errcode?: number }).errcode === SQLITE_BUSY)
      throw new CommandError('The database is in use. Stop the server first.');
  } finally {
    database.close();
  }
}

async function decrypt(keyed: Keyed, path: string, target: string): Promise<void> {
  const file = await open(path).catch(() => Promise.reject(new CommandError(`There is no file at ${path}.`)));
  try {
    const { size } = await file.stat();
    const start = BACKUP_MARK.length + IV_BYTES;
    const bytesAt = async (position: number, length: number): Promise<Buffer> =>
      (await file.read(Buffer.alloc(length), 0, length, position)).buffer;
    if (!BACKUP_MARK.equals(await bytesAt(0, BACKUP_MARK.length)))
      throw new CommandError('That file is not a Campus Health backup.');
    const decipher = createDecipheriv(
      'aes-256-gcm',
      keyFor(keyed, 'backup'),
      await bytesAt(BACKUP_MARK.length, IV_BYTES),
    );
    decipher.setAuthTag(await bytesAt(size - TAG_BYTES, TAG_BYTES));
    await pipeline(
      file.createReadStream({ start, end: size - TAG_BYTES - 1 }),
      decipher,
      createGunzip(),
      createWriteStream(target, { mode: 0o600, flush: true }),
    );
  } catch (error) {
    throw error instanceof CommandError || (error as NodeJS.ErrnoException).syscall
      ? error
      : new CommandError('The backup is damaged, or was made with another SECRET_KEY. Nothing was changed.');
  } finally {
    await file.close();
  }
}

/** Puts a backup in the database's place, only once all of it has been verified. */
export async function replaceDatabase(config: Config, backupPath: string): Promise<void> {
  requireServerStopped(config);
  const unpacked = await scratchFile({ config });
  try {
    const [, old] = keysOf(config);
    await decrypt(config, backupPath, unpacked).catch((error: unknown) => {
      if (old && error instanceof CommandError) return decrypt(old, backupPath, unpacked);
      throw error;
    });
    const restored = new DatabaseSync(unpacked);
    restored.prepare('update campus_state set epoch = ?').run(RESTORING);
    restored.close();
    const database = sqliteFile(config.DATA_DIR);
    for (const suffix of ['-wal', '-shm']) await rm(database + suffix, { force: true });
    await rename(unpacked, database);
  } finally {
    await rm(unpacked, { force: true });
  }
}

/** Sign-ins go too, since one that was ended after the backup would work again. */
export async function finishRestore(context: Context): Promise<void> {
  await context.db.write(async (tx) => {
    await tx.updateTable('campus_state').set({ epoch: RESTORING }).execute();
    for (const table of ['sessions', 'staff_sessions', 'sign_in_challenges', 'mail_queue'] as const)
      await tx.deleteFrom(table).execute();
  });
  for (const feature of context.features) await feature.afterRestore?.(context);
  await context.db.write((tx) => tx.updateTable('campus_state').set({ epoch: newId() }).execute());
}

export async function requireRestoreFinished({ db }: Context): Promise<void> {
  const { epoch } = await db.read.selectFrom('campus_state').select('epoch').executeTakeFirstOrThrow();
  if (epoch === RESTORING) throw new CommandError('A restore was cut short. Run it again.');
}
