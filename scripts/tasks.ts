import { build, type Target } from './build.ts';
import { run, TaskFailed } from './shell.ts';

const MOBILE = { cwd: 'apps/mobile' };

async function browserTests(args: string[], env?: Record<string, string>): Promise<void> {
  await build(['app', 'console']);
  await run(['playwright', 'test', '--config', 'e2e', ...args], { env });
}

async function withPostgres(work: (env: { TEST_DATABASE_URL: string }) => Promise<void>): Promise<void> {
  const postgres = await (await import('../apps/server/src/testing/postgres-server.ts')).startPostgres();
  await work({ TEST_DATABASE_URL: postgres.url }).finally(() => postgres.remove());
}

/** What `npm run` offers. Each gets the arguments after its name. */
const tasks: Record<string, (args: string[]) => Promise<void>> = {
  build: (args) => build(args.length > 0 ? (args as Target[]) : undefined),
  async test() {
    await run(['vitest', 'run']);
    await run(['jest'], MOBILE);
  },
  'test:postgres': (args) =>
    withPostgres((env) => run(['vitest', 'run', '--project', 'server', ...args], { env })),
  'test:e2e': browserTests,
  'test:acceptance': (args) => browserTests(['--grep', 'check \\d+:', ...args]),
  'test:install': () => run(['node', 'scripts/check-install.ts']),
  screens: (args) => browserTests(['screens.spec.ts', 'staff-screens.spec.ts', ...args], { SCREENS: 'all' }),
  lint: (args) => run(['eslint', '--max-warnings', '0', ...args]),
  async typecheck() {
    for (const project of ['packages', 'apps/server', 'apps/console', 'apps/mobile', 'scripts'])
      await run(['tsc', '-p', project]);
  },
  format: () => run(['prettier', '--write', '--log-level', 'warn', '.']),
  'format:check': () => run(['prettier', '--check', '.']),
  // Hermes's compiler is not built for every machine, and the bundle alone shows a bad import.
  'export:phones': () =>
    run(
      [
        'expo',
        'export',
        '-p',
        'ios',
        '-p',
        'android',
        '--no-bytecode',
        '--no-minify',
        '--output-dir',
        '../../.cache/phones',
      ],
      MOBILE,
    ),
  bench: (args) => run(['node', 'bench/main.ts', ...args]),
  async soak(args) {
    const soak = (env = {}): Promise<void> =>
      run(
        [
          'vitest',
          'run',
          '--project',
          'server',
          '--testTimeout',
          '0',
          ...(args.length > 0 ? args : ['faults/']),
        ],
        { env: { ...env, SOAK: '1' } },
      );
    await Promise.all([soak(), withPostgres(soak)]);
  },
  'simulator-error': (args) => run(['node', 'scripts/simulator-error.ts', ...args]),
};

export async function runTask([name = '', ...args]: string[]): Promise<void> {
  try {
    await (tasks[name] ?? (() => Promise.reject(new TaskFailed(`There is no task "${name}".`))))(args);
  } catch (error) {
    console.error(error instanceof TaskFailed ? error.message : error);
    process.exitCode = 1;
  }
}
