import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';

/** Kept in SQLite's `user_version`, so that it outlasts a restart. */
const [CLEAN, PURGED] = [0, 1];

export async function noteForCompaction({ db }: Context): Promise<void> {
  if (db.name === 'sqlite') await sql`pragma user_version = ${sql.lit(PURGED)}`.execute(db.writer);
}

/** SQLite leaves copies of rows in the gaps of pages that it has rebalanced. Only rewriting the file clears them. */
export async function compactAfterPurges({ db }: Context): Promise<void> {
  if (db.name !== 'sqlite') return;
  // Holding the one writing connection makes writes queue, while reads go on.
  await db.writer.connection().execute(async (writer) => {
    const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(writer);
    if (rows[0]?.user_version !== PURGED) return;
    // The copy that a vacuum makes is as large as the database.
    await sql`pragma temp_store = file`.execute(writer);
    await sql`vacuum`.execute(writer).finally(() => sql`pragma temp_store = memory`.execute(writer));
    await sql`pragma user_version = ${sql.lit(CLEAN)}`.execute(writer);
  });
  await db.scrub();
}
