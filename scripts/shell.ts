import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, join } from 'node:path';

export const root = join(import.meta.dirname, '..');

export class TaskFailed extends Error {}

interface Options {
  cwd?: string;
  env?: Record<string, string>;
  /** Sends the output to standard error. */
  aside?: boolean;
}

/** Runs a program, the project's own tools among them, and throws if it fails. */
export async function run(
  [command = '', ...args]: string[],
  { cwd = '.', env, aside }: Options = {},
): Promise<void> {
  const PATH = [join(root, cwd, 'node_modules/.bin'), join(root, 'node_modules/.bin'), process.env.PATH].join(
    delimiter,
  );
  const child = spawn(command, args, {
    cwd: join(root, cwd),
    env: { ...process.env, PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: ['ignore', aside ? 2 : 'inherit', 'inherit'],
    shell: process.platform === 'win32',
  });
  const [code] = (await once(child, 'exit')) as [number | null];
  if (code !== 0) throw new TaskFailed(`Failed: ${[command, ...args].join(' ')}`);
}
