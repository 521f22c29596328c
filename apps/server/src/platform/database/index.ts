import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Migrator } from 'kysely/migration';
import type { Engine } from './engine.ts';
import { openSqlite } from './sqlite.ts';
import type { Sql } from './tables.ts';

export { insertion, type Engine as Database, type Statement } from './engine.ts';
export type { Sql, Tables } from './tables.ts';
export { send } from './transaction.ts';

export type Migration = (db: Sql, engine: Engine) => Promise<void>;

export const sqliteFile = (dataDir: string): string => join(dataDir, 'campus.sqlite');

export async function openDatabase({
  dataDir,
  databaseUrl,
}: {
  dataDir: string;
  databaseUrl?: string;
}): Promise<Engine> {
  if (databaseUrl) return (await import('./postgres.ts')).openPostgres(databaseUrl);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return openSqlite(sqliteFile(dataDir));
}

/** Runs the migrations that the database lacks, in the order of their names. Safe on several servers at once. */
export async function migrate(engine: Engine, migrations: Record<string, Migration>): Promise<void> {
  const steps = Object.entries(migrations).map(
    ([name, up]) => [name, { up: (db: Sql) => up(db, engine) }] as const,
  );
  const provider = { getMigrations: () => Promise.resolve(Object.fromEntries(steps)) };
  const { error } = await new Migrator({
    db: engine.writer,
    provider,
  }).migrateToLatest();
  if (error) throw new Error('The database could not be migrated.', { cause: error });
  await engine.createRegister();
}
