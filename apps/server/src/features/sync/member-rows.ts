import type { Collection, Row } from '@campus/contract';
import type { Sql } from '../../platform/database/index.ts';
import { groupingKey } from './encoding.ts';

type OwnCollection<Data> = Collection<Data, 'device' | 'server'>;

export interface MemberRowQuery {
  id?: string;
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
  { id, group, afterId, limit }: MemberRowQuery = {},
): Promise<Row<Data>[]> {
  let query = db
    .selectFrom('member_rows')
    .select(['id', 'data'])
    .where('member_id', '=', memberId)
    .where('collection', '=', collection.name)
    .where('data', 'is not', null)
    .orderBy('id');
  if (id !== undefined) query = query.where('id', '=', id);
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
): Promise<Data | undefined> => (await listMemberRows(db, memberId, collection, { id }))[0]?.data;
