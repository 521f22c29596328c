import { sql, type Kysely } from 'kysely';
import { CommandError } from '../../platform/command.ts';
import type { Database } from '../../platform/database/index.ts';

const ROWS_PER_STATEMENT = 500;

type AnyTables = Kysely<Record<string, Record<string, unknown>>>;

/** Tables are copied in the order that they were made, so that each row's parents are there before it. */
async function copyTables(from: AnyTables, to: AnyTables): Promise<number> {
  const { rows: tables } = await sql<{
    name: string;
  }>`select name from sqlite_master where type = 'table' and name not like 'kysely%' and name not like 'sqlite%' order by rowid`.execute(
    from,
  );
  let copied = 0;
  for (const { name } of tables) {
    for (let after = 0; ;) {
      const { rows } = await sql<{
        place: number;
      }>`select rowid as place, * from ${sql.table(name)} where rowid > ${after} order by rowid limit ${ROWS_PER_STATEMENT}`.execute(
        from,
      );
      if (rows.length === 0) break;
      after = rows.at(-1)?.place ?? after;
      await to
        .insertInto(name)
        .values(rows.map(({ place: _, ...row }) => row))
        .execute();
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
