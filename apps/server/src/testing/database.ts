import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

async function administer(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export interface ScratchStorage {
  env: { DATA_DIR: string; DATABASE_URL?: string };
  remove(): Promise<void>;
}

/** A new data folder and, where a PostgreSQL server is named, a new database on it. */
export async function scratchStorage(
  server = process.env.TEST_DATABASE_URL,
  options = '',
): Promise<ScratchStorage> {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'campus-test-'));
  const name = `campus_test_${randomUUID().replaceAll('-', '')}`;
  if (server) await administer(server, `create database ${name} ${options}`);
  return {
    env: {
      DATA_DIR,
      ...(server && { DATABASE_URL: Object.assign(new URL(server), { pathname: name }).href }),
    },
    async remove() {
      if (server) await administer(server, `drop database ${name} with (force)`);
      rmSync(DATA_DIR, { recursive: true, force: true });
    },
  };
}
