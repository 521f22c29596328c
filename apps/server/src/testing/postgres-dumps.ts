import { execFileSync } from 'node:child_process';

// The commands that docs/administrators.md gives.

export function dumpPostgres(url: string, dump: string): void {
  execFileSync('pg_dump', ['--format=custom', '--exclude-schema=register', '--file', dump, url]);
}

export function restorePostgres(url: string, dump: string): void {
  const [emptying, script] = ['drop schema public cascade; create schema public', `${dump}.sql`];
  execFileSync('pg_restore', ['--file', script, dump]);
  execFileSync('psql', ['--single-transaction', '-v', 'ON_ERROR_STOP=1', '-c', emptying, '-f', script, url], {
    stdio: 'pipe',
  });
}
