import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DAYS_UNTIL_PURGE } from '@campus/domain/accounts';
import { DAY } from '@campus/domain/time';
import type { Context } from '../../platform/context.ts';
import { sqliteFile } from '../../platform/database/index.ts';
import { fillSteadily, removeSteadily } from '../../platform/files/large-files.ts';
import { scratchFile } from '../../platform/files/upload.ts';
import { inWorker } from '../../platform/files/worker.ts';
import { keyFor } from '../../platform/secrets.ts';
import type { BackupJob } from './backup-format.ts';

const KEPT_FOR = DAYS_UNTIL_PURGE * DAY;
const NAME = /^campus-(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d\.\d+Z)\.backup/;

async function folderOf({ config }: Context): Promise<string> {
  const folder = config.BACKUP_DIR ?? join(config.DATA_DIR, 'backups');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return folder;
}

/** Gives the file's path. It gets its name only once it is whole. */
export async function writeBackup(context: Context): Promise<string> {
  const { config, wallClock } = context;
  const path = join(
    await folderOf(context),
    `campus-${new Date(wallClock.now()).toISOString().replaceAll(':', '')}.backup`,
  );
  const job: BackupJob = {
    database: sqliteFile(config.DATA_DIR),
    snapshot: await scratchFile(context),
    target: `${path}.part`,
    key: keyFor(config, 'backup'),
  };
  try {
    await fillSteadily(job.snapshot, () =>
      fillSteadily(job.target, () => inWorker('operations/backup', job)),
    );
    await rename(job.target, path);
  } finally {
    await removeSteadily(job.snapshot);
    await removeSteadily(job.target);
  }
  return path;
}

/** One a day, and none older than 14 days, which is what lets a deletion reach every copy within 30. */
export async function keepBackups(context: Context): Promise<void> {
  if (context.db.name !== 'sqlite' || context.config.demo) return;
  const folder = await folderOf(context);
  let hasRecent = false;
  for (const name of await readdir(folder)) {
    const age = context.wallClock.now() - Date.parse(NAME.exec(name)?.slice(1).join(':') ?? '');
    if (age > KEPT_FOR) await rm(join(folder, name));
    hasRecent ||= age < DAY && name.endsWith('.backup');
  }
  if (!hasRecent) await writeBackup(context);
}
