import { idSchema, type Collection, type Row } from '@campus/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import type { Sql } from '../../platform/database/index.ts';
import { encodeRow, ROW_COLUMNS } from './encoding.ts';

/** Sends rows to every member's devices; null takes a row back. Only what the collection's schema names is sent. */
export async function publish<Data>(
  { db, clock }: Context,
  tx: Sql,
  collection: Collection<Data, 'published'>,
  rows: readonly Row<Data | null>[],
): Promise<void> {
  const lastOfEach = [...new Map(rows.map((row) => [row.id, row])).values()];
  if (lastOfEach.length === 0) return;
  const { published_version } = await tx
    .updateTable('campus_state')
    .set((state) => ({ published_version: state('published_version', '+', lastOfEach.length) }))
    .returning('published_version')
    .executeTakeFirstOrThrow();
  const stored = lastOfEach.map(({ id, data }, index) => ({
    ...encodeRow(
      collection,
      idSchema.parse(id),
      data === null ? null : collection.schema.parse(data),
      clock.now(),
    ),
    version: published_version - lastOfEach.length + index + 1,
  }));
  await sql`
    insert into published_rows (${sql.raw(Object.keys(ROW_COLUMNS).join(', '))})
    select * from ${db.given(ROW_COLUMNS, stored)} where true
    on conflict (collection, id) do update set version = excluded.version, stamp = excluded.stamp,
      grouping_key = excluded.grouping_key, sort = excluded.sort, data = excluded.data`.execute(tx);
}

export async function readPublished<Data>(
  db: Sql,
  collection: Collection<Data, 'published'>,
  id: string,
): Promise<Data | undefined> {
  const row = await db
    .selectFrom('published_rows')
    .select('data')
    .where('collection', '=', collection.name)
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.data ? (JSON.parse(row.data) as Data) : undefined;
}

export async function listPublished<Data>(
  db: Sql,
  collection: Collection<Data, 'published'>,
): Promise<Row<Data>[]> {
  const rows = await db
    .selectFrom('published_rows')
    .select(['id', 'data'])
    .where('collection', '=', collection.name)
    .orderBy('id')
    .execute();
  return rows.flatMap(({ id, data }) => (data ? [{ id, data: JSON.parse(data) as Data }] : []));
}
