import type { Collection } from '@campus/contract';
import type { SyncedRow } from '@campus/contract/sync';
import { sql } from 'kysely';
import type { StoredRow } from './tables.ts';

export type RowContent = Omit<StoredRow, 'version'>;

export const ROW_COLUMNS = {
  collection: 'text',
  id: 'text',
  version: 'bigint',
  stamp: 'bigint',
  grouping_key: 'text',
  sort: 'bigint',
  data: 'text',
} as const;

export const groupingKey = (group: string): string => JSON.stringify(group).slice(1, -1);

/** `data` has passed the collection's schema, or is null for a delete. */
export function encodeRow<Data>(
  collection: Collection<Data>,
  id: string,
  data: Data | null,
  stamp: number,
): RowContent {
  const isLive = data !== null;
  return {
    collection: collection.name,
    id,
    stamp,
    grouping_key: isLive && collection.group ? groupingKey(collection.group(data)) : '',
    sort: isLive && collection.sort ? collection.sort(data) : 0,
    data: isLive ? JSON.stringify(data) : null,
  };
}

export const decodeRow = ({ collection, id, stamp, grouping_key, sort, data }: RowContent): SyncedRow => ({
  collection,
  id,
  stamp,
  group: JSON.parse(`"${grouping_key}"`) as string,
  sort,
  data: JSON.parse(data ?? 'null') as unknown,
});

/** `decodeRow` as JSON text, so that a page of rows leaves the database as one string. Ids need no escaping. */
export const rowAsJson = sql<string>`concat('{"collection":"', collection, '","id":"', id, '","stamp":', stamp,
  ',"group":"', grouping_key, '","sort":', sort, ',"data":', coalesce(data, 'null'), '}')`;
