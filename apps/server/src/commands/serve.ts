import { parseArgs } from 'node:util';
import { openCampus, runCampus } from '../campus.ts';
import { requireRestoreFinished } from '../features/operations/index.ts';
import { readConfig } from '../platform/config.ts';

export async function run(args: string[]): Promise<void> {
  parseArgs({ args });
  const context = await openCampus({ config: readConfig(process.env, { demo: false }) });
  await requireRestoreFinished(context);
  await runCampus(context);
  console.log(`Ready: ${context.config.PUBLIC_URL}`);
}
