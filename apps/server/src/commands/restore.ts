import { parseArgs } from 'node:util';
import { withCampus } from '../campus.ts';
import { finishRestore, replaceDatabase } from '../features/operations/index.ts';
import { CommandError } from '../platform/command.ts';
import { readConfig } from '../platform/config.ts';

export async function run(args: string[]): Promise<void> {
  const {
    values,
    positionals: [file],
  } = parseArgs({ args, allowPositionals: true, options: { 'after-pg-restore': { type: 'boolean' } } });
  const config = readConfig(process.env, { demo: false });
  if (config.DATABASE_URL) {
    if (!values['after-pg-restore'])
      throw new CommandError(
        'On PostgreSQL, stop the servers, run pg_restore, and then: campus-health restore --after-pg-restore',
      );
  } else if (file) await replaceDatabase(config, file);
  else throw new CommandError('Name the backup: campus-health restore FILE');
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
