import { execFileSync } from 'node:child_process';
import { chmodSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from './server-process.ts';

export interface PostgresServer {
  url: string;
  /** `immediate` is a crash: the next start has to recover from the log. */
  stop(mode: 'fast' | 'immediate'): void;
  start(): void;
  remove(): void;
}

/** A PostgreSQL of our own on loopback, with its default settings, so with full durability. */
export async function startPostgres(parent = tmpdir()): Promise<PostgresServer> {
  const binaries = execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim();
  const folder = mkdtempSync(join(parent, 'campus-postgres-'));
  chmodSync(folder, 0o777);
  const port = await freePort();
  const run = (program: string, ...args: string[]): void => {
    // PostgreSQL refuses to run as root.
    const asUser = process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
    const [command = '', ...rest] = [...asUser, join(binaries, program), '-D', join(folder, 'data'), ...args];
    execFileSync(command, rest, { cwd: folder, stdio: 'ignore' });
  };
  const server: PostgresServer = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start: () =>
      run('pg_ctl', 'start', '-w', '-l', join(folder, 'log'), '-o', `-p ${port} -h 127.0.0.1 -k ${folder}`),
    stop: (mode) => run('pg_ctl', 'stop', '-w', '-m', mode),
    remove() {
      server.stop('immediate');
      rmSync(folder, { recursive: true, force: true });
    },
  };
  run('initdb', '-A', 'trust', '-U', 'postgres', '-E', 'UTF8', '--no-sync');
  server.start();
  return server;
}
