import { parseArgs } from 'node:util';
import { withCampus } from '../campus.ts';
import { copyDatabase, requireServerStopped } from '../features/operations/index.ts';
import * as migrations from '../migrations/index.ts';
import { CommandError } from '../platform/command.ts';
import { readConfig } from '../platform/config.ts';
import { migrate, openDatabase } from '../platform/database/index.ts';
import { findData, requireCampus } from '../platform/preflight.ts';

export async function run(args: string[]): Promise<void> {
  const [url = process.env.DATABASE_URL] = parseArgs({ args, allowPositionals: true }).positionals;
  const config = readConfig({ ...process.env, DATABASE_URL: url }, { demo: false });
  if (!url) throw new CommandError('Name the empty database: campus-health move-database postgres://…');
  const source = { ...config, DATABASE_URL: undefined };
  await Promise.all([requireCampus(source), findData(config)]);
  requireServerStopped(config);
  const target = await openDatabase({ dataDir: config.DATA_DIR, databaseUrl: url });
  try {
    await migrate(target, { ...migrations });
    const rows = await withCampus(source, ({ db }) => copyDatabase(db, target));
    console.log(
      `Copied ${rows} rows. Set DATABASE_URL and start the server; then delete DATA_DIR's SQLite files and backups.`,
    );
  } finally {
    await target.close();
  }
}
