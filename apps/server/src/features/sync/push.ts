import type { Collection } from '@campus/contract';
import * as allCollections from '@campus/contract/collections';
import type { Change, Outcome } from '@campus/contract/sync';
import { beats, clampStamp, type Edit } from '@campus/sync';
import { sql } from 'kysely';
import { insertion } from '../../platform/database/index.ts';
import { decodeRow, encodeRow } from './encoding.ts';
import { rowKey, SERVER_DEVICE, type MemberChanges } from './member-changes.ts';
import type { MemberRow, Receipt } from './tables.ts';

export interface CreatedRow {
  memberId: string;
  collection: Collection;
  id: string;
  data: unknown;
}

declare module '../../platform/context.ts' {
  interface Feature {
    /** Runs in the transaction that stores rows which devices sent for the first time, in their order. */
    onRowsCreated?(changes: MemberChanges, created: CreatedRow[]): Promise<void>;
  }
}

export const deviceCollections = new Map(
  Object.values<Collection>(allCollections)
    .filter((collection) => collection.kind === 'device')
    .map((collection) => [collection.name, collection]),
);

export interface Push {
  memberId: string;
  deviceId: string;
  changes: Change[];
  /** The account is over its storage limit, so only deletes are taken. */
  isFull?: boolean;
}

export interface PushResult {
  outcomes: Outcome[];
  balance: number;
  version: number;
  /** If this push was the member's only one in its transaction: all else that changed since `version` was `since`. */
  news?: { since: number; rows: MemberRow[] };
}

interface Merge {
  changes: MemberChanges;
  stored: Map<string, MemberRow>;
  receipts: Map<string, Receipt>;
  newReceipts: Receipt[];
  created: CreatedRow[];
}

const RECEIPT_COLUMNS = {
  member_id: 'text',
  device_id: 'text',
  entry: 'bigint',
  stamp: 'bigint',
  refused: 'text',
} as const;

const receiptKey = (memberId: string, deviceId: string, entry: number): string =>
  `${memberId}/${deviceId}/${entry}`;

const asEdit = (row: MemberRow): Edit => ({
  stamp: row.stamp,
  deleted: row.data === null,
  deviceId: row.device_id,
});

/** A receipt has an entry, and a row has none. */
type Earlier = (MemberRow & { entry: null }) | Receipt;

/** Reads the rows that the pushes would replace, and the receipts of entries that they may repeat. */
async function beginMerge(changes: MemberChanges, pushes: Push[]): Promise<Merge> {
  const { db } = changes.context;
  const keys = pushes.flatMap(({ memberId, changes: sent }) =>
    sent
      .filter(({ collection }) => deviceCollections.has(collection))
      .map(({ collection, id }) => ({ member_id: memberId, collection, id })),
  );
  const senders = pushes.map(({ memberId, deviceId, changes: sent }) => ({
    member_id: memberId,
    device_id: deviceId,
    entry: Math.min(...sent.map(({ entry }) => entry)),
  }));
  const { rows } = await sql<Earlier>`
    select r.member_id, r.device_id, stamp, r.collection, r.id, version, grouping_key, sort, data, null as entry, null as refused
    from ${db.given({ member_id: 'text', collection: 'text', id: 'text' }, keys)} cross join member_rows as r
    where r.member_id = given.member_id and r.collection = given.collection and r.id = given.id
    union all
    select r.member_id, r.device_id, stamp, null, null, null, null, null, null, r.entry, refused
    from ${db.given({ member_id: 'text', device_id: 'text', entry: 'bigint' }, senders)} cross join sync_receipts as r
    where r.member_id = given.member_id and r.device_id = given.device_id and r.entry >= given.entry`.execute(
    changes.tx,
  );
  const merge: Merge = { changes, stored: new Map(), receipts: new Map(), newReceipts: [], created: [] };
  for (const row of rows) {
    if (row.entry === null) merge.stored.set(rowKey(row.member_id, row.collection, row.id), row);
    else merge.receipts.set(receiptKey(row.member_id, row.device_id, row.entry), row);
  }
  return merge;
}

function mergeChange(merge: Merge, { memberId, deviceId, isFull }: Push, change: Change): Outcome {
  const { entry, id } = change;
  const key = rowKey(memberId, change.collection, id);
  const current = merge.stored.get(key);
  const notStored = (stamp: number, refused?: string | null): Outcome => ({
    entry,
    stamp,
    ...(refused && { refused }),
    current: current ? decodeRow(current) : null,
  });

  const receipt = merge.receipts.get(receiptKey(memberId, deviceId, entry));
  if (receipt) return notStored(receipt.stamp, receipt.refused);
  const collection = deviceCollections.get(change.collection);
  if (!collection) return notStored(change.stamp, 'not_writable');
  const data = change.data === null ? null : collection.schema.safeParse(change.data).data;
  if (data === undefined) return notStored(change.stamp, 'invalid');
  if (isFull && data !== null) return notStored(change.stamp, 'account_full');
  if (isFull && !current?.data) return notStored(change.stamp);

  const { now } = merge.changes;
  const stamp = clampStamp(change.stamp, now, current?.stamp);
  const refused = (data === null ? undefined : collection.refuse?.(data, now)) ?? null;
  const isStored =
    !refused && (!current || beats({ stamp, deleted: data === null, deviceId }, asEdit(current)));
  if (refused || stamp !== change.stamp) {
    const remembered = { member_id: memberId, device_id: deviceId, entry, stamp, refused };
    merge.receipts.set(receiptKey(memberId, deviceId, entry), remembered);
    merge.newReceipts.push(remembered);
    if (!isStored) merge.changes.member(memberId).version++;
  }
  if (!isStored) return notStored(stamp, refused);

  merge.stored.set(
    key,
    merge.changes.stage(memberId, deviceId, encodeRow(collection, id, data, stamp), current !== undefined),
  );
  if (!current && data !== null) merge.created.push({ memberId, collection, id, data });
  return { entry, stamp };
}

/** Stages many devices' edits after one query. Undefined for a member who has left. */
export async function applyPushes(
  changes: MemberChanges,
  pushes: Push[],
): Promise<(PushResult | undefined)[]> {
  const { db, features } = changes.context;
  const merge = await beginMerge(changes, pushes);
  const merged = pushes.map((push) => {
    const member = changes.members.get(push.memberId);
    if (!member || member.deletion_requested_at !== null) return undefined;
    return { member, outcomes: push.changes.map((change) => mergeChange(merge, push, change)) };
  });
  if (merge.newReceipts.length > 0)
    changes.statements.push(insertion(db, 'sync_receipts', RECEIPT_COLUMNS, merge.newReceipts));
  for (const feature of features)
    if (feature.onRowsCreated) await feature.onRowsCreated(changes, merge.created);

  const pushesOf = Map.groupBy(pushes, (push) => push.memberId);
  const serverRows = [...changes.rows.values()].filter((row) => row.device_id === SERVER_DEVICE);
  const newsOf = Map.groupBy(serverRows, (row) => row.member_id);
  return merged.map((result) => {
    if (!result) return undefined;
    const { id, balance, version, read_version: since } = result.member;
    const news = pushesOf.get(id)?.length === 1 ? { since, rows: newsOf.get(id) ?? [] } : undefined;
    return { outcomes: result.outcomes, balance, version, news };
  });
}
