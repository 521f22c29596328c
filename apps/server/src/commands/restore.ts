import { statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { withCampus } from '../campus.ts';
import { finishRestore, replaceDatabase } from '../features/operations/index.ts';
import { CommandError } from '../platform/command.ts';
import { readConfig } from '../platform/config.ts';
import { findData, placeOfData, requireCampus, requireFolders } from '../platform/preflight.ts';

export async function run(args: string[]): Promise<void> {
  const {
    values,
    positionals: [file],
  } = parseArgs({
    args,
    allowPositionals: true,
    options: { 'after-pg-restore': { type: 'boolean' }, 'register-lost': { type: 'boolean' } },
  });
  const config = readConfig(process.env, { demo: false });
  if (config.DATABASE_URL) {
    if (!values['after-pg-restore'])
      throw new CommandError(
        'On PostgreSQL, stop the servers, run pg_restore, and then: campus-health restore --after-pg-restore',
      );
    await requireCampus(config);
  } else if (!file || statSync(file, { throwIfNoEntry: false })?.isDirectory())
    throw new CommandError('Name the backup file: campus-health restore FILE');
  if (!values['register-lost'] && !(await findData(config)).hasRegister)
    throw new CommandError(
      `There is no register in ${placeOfData(config)}, so accounts deleted since the backup would come back. Put its latest copy there first. If there is none, add --register-lost.`,
    );
  await requireFolders(config);
  if (file && !config.DATABASE_URL) await replaceDatabase(config, file);
  await withCampus(config, finishRestore);
  console.log(
    [
      'Restored. Everyone signs in again. Still to do:',
      'Review the staff accounts. Those that were changed after the backup are disabled.',
      'Have an operator settle the coupons that were open in it, under Stores and coupons.',
      'Settle with each store the coupons both issued and used after the backup. No statement has them.',
    ].join('\n  - '),
  );
}
