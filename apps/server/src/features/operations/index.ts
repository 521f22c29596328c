import type { Context, Feature } from '../../platform/context.ts';
import type { Sql } from '../../platform/database/index.ts';
import { keepBackups } from './backups.ts';
import { monitoring } from './monitoring.ts';

export { writeBackup } from './backups.ts';
export { copyDatabase } from './move.ts';
export { finishRestore, replaceDatabase, requireRestoreFinished, requireServerStopped } from './restore.ts';

declare module '../../platform/context.ts' {
  interface Feature {
    /** What does not add up, in sentences. One statement each, so that it holds while the server runs. */
    check?(db: Sql): Promise<string[]>;
  }
}

export async function findProblems({ db, features }: Context): Promise<string[]> {
  const problems: string[] = [];
  for (const feature of features) problems.push(...((await feature.check?.(db.read)) ?? []));
  return problems;
}

export const operationsFeature: Feature = {
  name: 'operations',
  ...monitoring,
  jobs: [
    { name: 'backup', schedule: '7 * * * *', run: keepBackups },
    { name: 'send-mail', schedule: '*/10 * * * * *', run: async ({ mailer }) => mailer.flush?.() },
  ],
};
