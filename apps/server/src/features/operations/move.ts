import { sql, type Kysely } from 'kysely';
import { CommandError } from '../../platform/command.ts';
import type { Database } from '../../platform/database/index.ts';

const ROWS_PER_STATEMENT = 500;

type AnyRow = Record<string, unknown>;
type AnyTables = Kysely<Record<string, AnyRow>>;

async function* pagesOf(from: AnyTables, table: string): AsyncGenerator<AnyRow[]> {
  const { rows: primaryKey } = await sql<{ name: string }>`
    select name from pragma_table_info(${table}) where pk > 0 order by pk`.execute(from);
  const key = sql.join(primaryKey.map(({ name }) => sql.ref(name)));
  for (let isUnread = sql`true`; ;) {
    const { rows } = await sql<AnyRow>`
      select * from ${sql.table(table)} where ${isUnread} order by ${key} limit ${ROWS_PER_STATEMENT}`.execute(
      from,
    );
    const last = rows.at(-1);
    if (!last) return;
    yield rows;
    isUnread = sql`(${key}) > (${sql.join(primaryKey.map(({ name }) => last[name]))})`;
  }
}

/** Tables are copied in the order that they were made, so that each row's parents are there before it. */
async function copyTables(from: AnyTables, to: AnyTables): Promise<number> {
  const { rows: tables } = await sql<{
    name: string;
  }>`select name from sqlite_master where type = 'table' and name not like 'kysely%' and name not like 'sqlite%' order by rowid`.execute(
    from,
  );
  let copied = 0;
  for (const { name } of tables) {
    for await (const rows of pagesOf(from, name)) {
      await to.insertInto(name).values(rows).execute();
      copied += rows.length;
    }
  }
  return copied;
}

/** All or nothing, into a database that is migrated and empty. Gives the number of rows. */
export async function copyDatabase(from: Database, to: Database): Promise<number> {
  if (await to.read.selectFrom('campus_state').select('id').executeTakeFirst())
    throw new CommandError('That PostgreSQL database already holds a campus.');
  return to.write(async (tx) => {
    const target = tx as unknown as AnyTables;
    return (
      (await copyTables(from.read as unknown as AnyTables, target)) +
      (await copyTables(from.register as unknown as AnyTables, target.withSchema('register')))
    );
  });
}
