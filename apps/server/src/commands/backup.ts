import { parseArgs } from 'node:util';
import { withCampus } from '../campus.ts';
import { writeBackup } from '../features/operations/index.ts';
import { CommandError } from '../platform/command.ts';
import { readConfig } from '../platform/config.ts';
import { requireCampus, requireFolders } from '../platform/preflight.ts';

export async function run(args: string[]): Promise<void> {
  parseArgs({ args });
  const config = readConfig(process.env, { demo: false });
  if (config.DATABASE_URL)
    throw new CommandError(
      'On PostgreSQL, use its own tools: pg_dump --format=custom --exclude-schema=register',
    );
  await requireCampus(config);
  await requireFolders(config);
  console.log(await withCampus(config, writeBackup));
}
