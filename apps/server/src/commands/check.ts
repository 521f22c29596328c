import { parseArgs } from 'node:util';
import { withCampus } from '../campus.ts';
import { findProblems } from '../features/operations/index.ts';
import { CommandError } from '../platform/command.ts';
import { readConfig } from '../platform/config.ts';

export async function run(args: string[]): Promise<void> {
  parseArgs({ args });
  const problems = await withCampus(readConfig(process.env, { demo: false }), findProblems);
  if (problems.length > 0) throw new CommandError(problems.join('\n'));
  console.log('Every balance equals its ledger, and all stock adds up.');
}
