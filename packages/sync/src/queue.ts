import {
  MAX_CHANGES,
  SYNC_BODY_LIMIT,
  type Change,
  type Outcome,
  type SyncedRow,
  type SyncReply,
} from '@campus/contract/sync';
import { sql } from 'kysely';
import type { DeviceDatabase } from './database.ts';

/** A character takes up to three bytes, and the rest of the request needs room too. */
const BATCH_CHARACTERS = SYNC_BODY_LIMIT / 4;

export async function nextChanges(db: DeviceDatabase): Promise<Change[]> {
  const entries = await db.selectFrom('queue').selectAll().orderBy('entry').limit(MAX_CHANGES).execute();
  let characters = 0;
  return entries
    .filter(({ data }, index) => (characters += data?.length ?? 0) <= BATCH_CHARACTERS || index === 0)
    .map((entry) => ({ ...entry, data: JSON.parse(entry.data ?? 'null') as unknown }));
}

/** A row with an unanswered edit keeps showing that edit; the edit's outcome settles it. */
async function storeRows(tx: DeviceDatabase, rows: SyncedRow[]): Promise<void> {
  if (rows.length === 0) return;
  const values = rows.map((row) => [
    row.collection,
    row.id,
    row.stamp,
    row.group ?? '',
    row.sort ?? 0,
    row.data,
  ]);
  await sql`
    insert into rows (collection, id, stamp, grouping, sort, data)
    select value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
    from json_each(${JSON.stringify(values)}) as pulled
    where not exists (select 1 from queue where collection = pulled.value ->> 0 and queue.id = pulled.value ->> 1)
    on conflict do update set stamp = excluded.stamp, grouping = excluded.grouping, sort = excluded.sort,
      data = excluded.data`.execute(tx);
}

async function settle(tx: DeviceDatabase, sent: Change[], outcomes: Outcome[]): Promise<void> {
  const byEntry = new Map(outcomes.map((outcome) => [outcome.entry, outcome]));
  const answered = sent.flatMap((change) => {
    const outcome = byEntry.get(change.entry);
    return outcome ? [{ change, outcome }] : [];
  });
  if (answered.length === 0) return;
  await tx
    .deleteFrom('queue')
    .where(
      'entry',
      'in',
      answered.map(({ change }) => change.entry),
    )
    .execute();

  const lastOfRow = new Map(
    answered.map((answer) => [`${answer.change.collection}/${answer.change.id}`, answer]),
  );
  const serverRows: SyncedRow[] = [];
  for (const { change, outcome } of lastOfRow.values()) {
    const { entry, collection, id, stamp, data } = change;
    const thisEdit = { collection, id, stamp };
    if (outcome.refused) {
      const refused = { ...thisEdit, entry, data: data === null ? null : JSON.stringify(data) };
      await tx
        .insertInto('attention')
        .values({ ...refused, reason: outcome.refused })
        .execute();
    }
    if (outcome.current) serverRows.push(outcome.current);
    else if (outcome.current === null)
      await tx
        .deleteFrom('rows')
        .where((row) => row.and(thisEdit))
        .execute();
    else if (outcome.stamp !== stamp) {
      await tx
        .updateTable('rows')
        .set({ stamp: outcome.stamp })
        .where((row) => row.and(thisEdit))
        .execute();
    }
  }
  await storeRows(tx, serverRows);
}

/** The server was restored and may lack rows that it once had. Points and coupons are never offered. */
async function offerAgain(tx: DeviceDatabase, collections: string[]): Promise<void> {
  await tx.deleteFrom('rows').where('collection', 'not in', collections).execute();
  await sql`
    insert into queue (collection, id, stamp, data)
    select collection, id, stamp, data from rows
    where not exists (select 1 from queue where queue.collection = rows.collection and queue.id = rows.id)
    order by stamp`.execute(tx);
}

export async function applyReply(tx: DeviceDatabase, sent: Change[], reply: SyncReply): Promise<void> {
  await settle(tx, sent, reply.outcomes);
  if (reply.offerAgain) await offerAgain(tx, reply.offerAgain);
  await storeRows(tx, reply.rows);
}
