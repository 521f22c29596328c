import type { Collection } from '@campus/contract';
import type { Instant } from '@campus/domain/time';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Context } from '../../platform/context.ts';
import { send, type Sql } from '../../platform/database/index.ts';
import { encodeRow, ROW_COLUMNS, type RowContent } from './encoding.ts';
import type { MemberRow } from './tables.ts';

export const SERVER_DEVICE = '';
const MEMBER_ROW_COLUMNS = { member_id: 'text', device_id: 'text', ...ROW_COLUMNS } as const;

/** Longer than a device's ids, since a ledger row's id holds one of them. */
const serverIdSchema = z.string().regex(/^[\w:.-]{1,400}$/);

export interface LockedMember {
  readonly id: string;
  version: number;
  /** Only the ledger changes this. */
  balance: number;
  readonly onboarded_at: number | null;
  readonly deletion_requested_at: number | null;
}

export const rowKey = (memberId: string, collection: string, id: string): string =>
  `${memberId}/${collection}/${id}`;

/** A transaction that holds some members' locks. Their rows, versions and balances are written as it ends. */
export class MemberChanges {
  readonly context: Context;
  readonly tx: Sql;
  readonly now: Instant;
  /** The members that exist, of those asked for. */
  readonly members: ReadonlyMap<string, LockedMember>;
  readonly rows = new Map<string, MemberRow>();
  /** False while every row is known to be new, which makes for a cheaper insert. */
  mayReplace = false;

  constructor(context: Context, tx: Sql, members: LockedMember[]) {
    this.context = context;
    this.tx = tx;
    this.now = context.clock.now();
    this.members = new Map(members.map((member) => [member.id, member]));
  }

  member(id: string): LockedMember {
    const member = this.members.get(id);
    if (!member) throw new Error('This transaction has not locked that member.');
    return member;
  }

  /** Sends a row to the member's devices. Reads in this transaction do not see it yet. */
  put<Data>(
    memberId: string,
    collection: Collection<Data, 'device' | 'server'>,
    id: string,
    data: Data,
  ): void {
    this.stage(
      memberId,
      SERVER_DEVICE,
      encodeRow(collection, serverIdSchema.parse(id), collection.schema.parse(data), this.now),
    );
  }

  /** `put`, for a row that is known not to exist. */
  add<Data>(memberId: string, collection: Collection<Data, 'server'>, id: string, data: Data): void {
    const { mayReplace } = this;
    this.put(memberId, collection, id, data);
    this.mayReplace = mayReplace;
  }

  remove<Data>(memberId: string, collection: Collection<Data, 'device' | 'server'>, id: string): void {
    this.stage(memberId, SERVER_DEVICE, encodeRow(collection, serverIdSchema.parse(id), null, this.now));
  }

  stage(memberId: string, deviceId: string, content: RowContent, mayReplace = true): MemberRow {
    this.mayReplace ||= mayReplace;
    const row = {
      member_id: memberId,
      device_id: deviceId,
      version: ++this.member(memberId).version,
      ...content,
    };
    this.rows.set(rowKey(memberId, row.collection, row.id), row);
    return row;
  }
}

/** The server's own edit is always later than the version that it replaces. */
const REPLACING = sql`on conflict (member_id, collection, id) do update set
      device_id = excluded.device_id, version = excluded.version, grouping_key = excluded.grouping_key,
      sort = excluded.sort, data = excluded.data,
      stamp = case when excluded.device_id = '' and excluded.stamp <= member_rows.stamp
        then member_rows.stamp + 1 else excluded.stamp end`;

function flush({ context: { db }, tx, rows, members, mayReplace }: MemberChanges): void {
  if (rows.size === 0) return;
  const staged = [...rows.values()];
  void send(
    tx,
    sql`
    insert into member_rows (${sql.raw(Object.keys(MEMBER_ROW_COLUMNS).join(', '))})
    select * from ${db.given(MEMBER_ROW_COLUMNS, staged)} where true
    ${mayReplace ? REPLACING : sql``}`,
  );
  const changedIds = new Set(staged.map((row) => row.member_id));
  const changed = [...members.values()].filter((member) => changedIds.has(member.id));
  void send(
    tx,
    sql`
    update members set version = given.version, balance = given.balance
    from ${db.given<Pick<LockedMember, 'id' | 'version' | 'balance'>>({ id: 'text', version: 'bigint', balance: 'bigint' }, changed)}
    where members.id = given.id`,
  );
}

/**
 * The way to change anything that belongs to members, inside a transaction that is already open. The lock on
 * a member's row makes their versions rise in commit order, which is what lets a version be a pull cursor.
 */
export async function withMembers<Result>(
  context: Context,
  tx: Sql,
  memberIds: readonly string[],
  work: (changes: MemberChanges) => Promise<Result> | Result,
): Promise<Result> {
  const { db } = context;
  const members = tx
    .selectFrom('members')
    .select(['id', 'version', 'balance', 'onboarded_at', 'deletion_requested_at'])
    .where(
      'id',
      'in',
      tx
        .selectFrom(
          db.given(
            { id: 'text' },
            memberIds.map((id) => ({ id })),
          ),
        )
        .select('given.id'),
    )
    .orderBy('id');
  const changes = new MemberChanges(context, tx, (await send(tx, db.forUpdate(members))).rows);
  const result = await work(changes);
  flush(changes);
  return result;
}

/** `withMembers` in a transaction of its own. */
export const changeMembers = <Result>(
  context: Context,
  memberIds: readonly string[],
  work: (changes: MemberChanges) => Promise<Result> | Result,
): Promise<Result> => context.db.write((tx) => withMembers(context, tx, memberIds, work));
