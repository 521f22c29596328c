import { accessSync, constants, existsSync, mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createSecureContext } from 'node:tls';
import { sql } from 'kysely';
import { CommandError } from './command.ts';
import type { Config } from './config.ts';
import { openDatabase, sqliteFile } from './database/index.ts';

// Settings that are well formed can still name something that does not work. These say which one it is.

async function naming<Result>(problem: string, attempt: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await attempt();
  } catch (error) {
    // A host with several addresses fails with a code and no message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new CommandError(`${problem} (${message || code}).`);
  }
}

export async function requireCertificate({ TLS_CERT, TLS_KEY }: Config): Promise<void> {
  if (!TLS_CERT || !TLS_KEY) return;
  await naming('TLS_CERT and TLS_KEY must be a readable PEM certificate and its key', () =>
    createSecureContext({ cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY) }),
  );
}

export async function requireFolders({ DATA_DIR, BACKUP_DIR }: Config): Promise<void> {
  for (const [setting, folder] of Object.entries({ DATA_DIR, BACKUP_DIR })) {
    if (!folder) continue;
    await naming(`${setting} must be a folder that this user can write to`, () => {
      mkdirSync(folder, { recursive: true, mode: 0o700 });
      accessSync(folder, constants.W_OK);
    });
  }
}

/** Looks without making anything, as opening a campus would. */
export async function findData({
  DATA_DIR,
  DATABASE_URL,
}: Config): Promise<{ hasCampus: boolean; hasRegister: boolean }> {
  if (!DATABASE_URL)
    return {
      hasCampus: existsSync(sqliteFile(DATA_DIR)),
      hasRegister: existsSync(join(DATA_DIR, 'register.sqlite')),
    };
  const db = await openDatabase({ dataDir: DATA_DIR, databaseUrl: DATABASE_URL });
  const has = async (table: string): Promise<boolean> =>
    (await sql`select 1 where to_regclass(${table}) is not null`.execute(db.read)).rows.length > 0;
  return naming('The PostgreSQL database of DATABASE_URL cannot be opened', async () => ({
    hasCampus: await has('campus_state'),
    hasRegister: await has('register.deletions'),
  })).finally(() => db.close());
}

export const placeOfData = ({ DATA_DIR, DATABASE_URL }: Config): string =>
  DATABASE_URL ? 'the database of DATABASE_URL' : `DATA_DIR (${DATA_DIR})`;

/** Otherwise a mistyped setting would make an empty campus, and check it or back it up. */
export async function requireCampus(config: Config): Promise<void> {
  if (!(await findData(config)).hasCampus)
    throw new CommandError(`There is no campus in ${placeOfData(config)}.`);
}
