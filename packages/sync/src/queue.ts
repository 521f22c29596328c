import {
  MAX_CHANGES,
  SYNC_BODY_LIMIT,
  type Change,
  type Outcome,
  type SyncedRow,
  type SyncReply,
} from '@campus/contract/sync';
import type { Query } from './connection.ts';

/** A character takes up to three bytes, and the rest of the request needs room too. */
const BATCH_CHARACTERS = SYNC_BODY_LIMIT / 4;

export async function nextChanges(query: Query): Promise<Change[]> {
  const entries = await query<Change & { data: string | null }>(
    'select * from queue order by entry limit ?',
    MAX_CHANGES,
  );
  let characters = 0;
  return entries
    .filter(({ data }, index) => (characters += data?.length ?? 0) <= BATCH_CHARACTERS || index === 0)
    .map((entry) => ({ ...entry, data: JSON.parse(entry.data ?? 'null') as unknown }));
}

/** A row with an unanswered edit keeps showing that edit; the edit's outcome settles it. */
async function storeRows(query: Query, rows: SyncedRow[]): Promise<void> {
  if (rows.length === 0) return;
  await query(
    `insert into rows (collection, id, stamp, grouping, sort, data)
     select value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5 from json_each(?) as pulled
     where not exists (select 1 from queue where collection = pulled.value ->> 0 and queue.id = pulled.value ->> 1)
     on conflict do update set stamp = excluded.stamp, grouping = excluded.grouping, sort = excluded.sort, data = excluded.data`,
    JSON.stringify(
      rows.map((row) => [row.collection, row.id, row.stamp, row.group ?? '', row.sort ?? 0, row.data]),
    ),
  );
}

async function settle(query: Query, sent: Change[], outcomes: Outcome[]): Promise<void> {
  const byEntry = new Map(outcomes.map((outcome) => [outcome.entry, outcome]));
  const answered = sent.flatMap((change) => {
    const outcome = byEntry.get(change.entry);
    return outcome ? [{ change, outcome }] : [];
  });
  if (answered.length === 0) return;
  await query(
    'delete from queue where entry in (select value from json_each(?))',
    JSON.stringify(answered.map(({ change }) => change.entry)),
  );

  const lastOfRow = new Map(
    answered.map((answer) => [`${answer.change.collection}/${answer.change.id}`, answer]),
  );
  const serverRows: SyncedRow[] = [];
  for (const { change, outcome } of lastOfRow.values()) {
    const { entry, collection, id, stamp, data } = change;
    const thisEdit = [collection, id, stamp];
    if (outcome.refused) {
      await query(
        'insert into attention (collection, id, stamp, entry, data, reason) values (?, ?, ?, ?, ?, ?)',
        ...thisEdit,
        entry,
        data === null ? null : JSON.stringify(data),
        outcome.refused,
      );
    }
    if (outcome.current) serverRows.push(outcome.current);
    else if (outcome.current === null)
      await query('delete from rows where collection = ? and id = ? and stamp = ?', ...thisEdit);
    else if (outcome.stamp !== stamp)
      await query(
        'update rows set stamp = ? where collection = ? and id = ? and stamp = ?',
        outcome.stamp,
        ...thisEdit,
      );
  }
  await storeRows(query, serverRows);
}

/** The server was restored and may lack rows that it once had. Points and coupons are never offered. */
async function offerAgain(query: Query, collections: string[]): Promise<void> {
  await query(
    'delete from rows where collection not in (select value from json_each(?))',
    JSON.stringify(collections),
  );
  await query(
    `insert into queue (collection, id, stamp, data) select collection, id, stamp, data from rows
     where not exists (select 1 from queue where queue.collection = rows.collection and queue.id = rows.id)
     order by stamp`,
  );
}

export async function applyReply(query: Query, sent: Change[], reply: SyncReply): Promise<void> {
  await settle(query, sent, reply.outcomes);
  if (reply.offerAgain) await offerAgain(query, reply.offerAgain);
  await storeRows(query, reply.rows);
}
