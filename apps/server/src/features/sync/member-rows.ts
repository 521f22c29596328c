import { setImmediate } from 'node:timers/promises';
import type { Collection, Row } from '@campus/contract';
import type { Sql } from '../../platform/database/index.ts';
import { groupingKey } from './encoding.ts';

type OwnCollection<Data> = Collection<Data, 'device' | 'server'>;

export interface MemberRowQuery {
  ids?: string[];
  group?: string;
  /** For paging: rows come in the order of their ids. */
  afterId?: string;
  limit?: number;
}

/** One member's live rows. Pass only the caller's own id: no staff role may read these. */
export async function listMemberRows<Data>(
  db: Sql,
  memberId: string,
  collection: OwnCollection<Data>,
  { ids, group, afterId, limit }: MemberRowQuery = {},
): Promise<Row<Data>[]> {
  let query = db
    .selectFrom('member_rows')
    .select(['id', 'data'])
    .where('member_id', '=', memberId)
    .where('collection', '=', collection.name)
    .where('data', 'is not', null)
    .orderBy('id');
  if (ids !== undefined) query = query.where('id', 'in', ids);
  if (group !== undefined) query = query.where('grouping_key', '=', groupingKey(group));
  if (afterId !== undefined) query = query.where('id', '>', afterId);
  if (limit !== undefined) query = query.limit(limit);
  return (await query.execute()).map((row) => ({ id: row.id, data: JSON.parse(row.data ?? 'null') as Data }));
}

export const readMemberRow = async <Data>(
  db: Sql,
  memberId: string,
  collection: OwnCollection<Data>,
  id: string,
): Promise<Data | undefined> => (await listMemberRows(db, memberId, collection, { ids: [id] }))[0]?.data;

const PAGE_ROWS = 2000;

/** All of a member's rows, letting other requests run between pages. */
export async function* pagesOfMemberRows<Data>(
  db: Sql,
  memberId: string,
  collection: OwnCollection<Data>,
): AsyncGenerator<Row<Data>[]> {
  for (let afterId: string | undefined = ''; afterId !== undefined; await setImmediate()) {
    const page: Row<Data>[] = await listMemberRows(db, memberId, collection, { afterId, limit: PAGE_ROWS });
    if (page.length > 0) yield page;
    afterId = page.at(-1)?.id;
  }
}

/** The row of a group with the highest `sort`. */
export async function latestMemberRow<Data>(
  db: Sql,
  memberId: string,
  collection: OwnCollection<Data>,
  group: string,
): Promise<Data | undefined> {
  const row = await db
    .selectFrom('member_rows')
    .select('data')
    .where((stored) =>
      stored.and({ member_id: memberId, collection: collection.name, grouping_key: groupingKey(group) }),
    )
    .orderBy('sort', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.data ? (JSON.parse(row.data) as Data) : undefined;
}
