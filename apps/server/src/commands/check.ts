import { parseArgs } from 'node:util';
import { withCampus } from '../campus.ts';
import { findProblems } from '../features/operations/index.ts';
import { CommandError } from '../platform/command.ts';
import { readConfig } from '../platform/config.ts';
import { requireCampus } from '../platform/preflight.ts';

export async function run(args: string[]): Promise<void> {
  parseArgs({ args });
  const config = readConfig(process.env, { demo: false });
  await requireCampus(config);
  const problems = await withCampus(config, findProblems);
  if (problems.length > 0) throw new CommandError(problems.join('\n'));
  console.log('Every balance equals its ledger, and all stock adds up.');
}
