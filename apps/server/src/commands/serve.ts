import { parseArgs } from 'node:util';
import { openCampus, runCampus } from '../campus.ts';
import { requireRestoreFinished } from '../features/operations/index.ts';
import { readConfig } from '../platform/config.ts';
import { findData, placeOfData, requireCertificate, requireFolders } from '../platform/preflight.ts';

export async function run(args: string[]): Promise<void> {
  parseArgs({ args });
  const config = readConfig(process.env, { demo: false });
  await requireCertificate(config);
  await requireFolders(config);
  if (!(await findData(config)).hasCampus)
    console.log(
      `Making a new campus in ${placeOfData(config)}. Give it an admin: campus-health add-admin ADDRESS`,
    );
  const context = await openCampus({ config });
  await requireRestoreFinished(context).catch(async (error: unknown) => {
    await context.db.close();
    throw error;
  });
  await runCampus(context);
  console.log(`Ready: ${config.PUBLIC_URL}`);
}
