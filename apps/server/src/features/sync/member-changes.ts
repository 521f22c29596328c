import type { Collection } from '@campus/contract';
import type { Instant } from '@campus/domain/time';
import * as z from 'zod';
import type { Context } from '../../platform/context.ts';
import type { Sql, Statement } from '../../platform/database/index.ts';
import { encodeRow, type RowContent } from './encoding.ts';
import type { MemberRow } from './tables.ts';

export const SERVER_DEVICE = '';

/** Longer than a device's ids, since a ledger row's id holds one of them. */
const serverIdSchema = z.string().regex(/^[\w:.-]{1,400}$/);

export interface MemberState {
  readonly id: string;
  /** Rises with every change to the member's state, rows or receipts. */
  version: number;
  /** Only the ledger changes this. */
  balance: number;
  record_day: string;
  record_slots: number;
  readonly onboarded_at: number | null;
  readonly deletion_requested_at: number | null;
}

export const MEMBER_STATE = [
  'version',
  'balance',
  'record_day',
  'record_slots',
  'onboarded_at',
  'deletion_requested_at',
] as const;

type ChangingMember = MemberState & { readonly read_version: number };

export const rowKey = (memberId: string, collection: string, id: string): string =>
  `${memberId}/${collection}/${id}`;

/** Changes to some members. Their rows, versions and balances are written together as it ends. */
export class MemberChanges {
  readonly context: Context;
  readonly isLocked: boolean;
  /** Only reads, unless the members are locked. */
  readonly tx: Sql;
  readonly now: Instant;
  /** The members that exist, of those asked for. */
  readonly members: ReadonlyMap<string, ChangingMember>;
  readonly rows = new Map<string, MemberRow>();
  /** Further writes, which commit with the rows. */
  readonly statements: Statement[] = [];
  /** False while every row is known to be new, which makes for a cheaper insert. */
  mayReplace = false;
  /** Adding a row for everybody at once would rewrite most of the indexes of `member_rows`, so such rows wait. */
  table: 'member_rows' | 'waiting_rows' = 'member_rows';

  constructor(context: Context, members: readonly MemberState[], lockedIn?: Sql) {
    this.context = context;
    this.isLocked = lockedIn !== undefined;
    this.tx = lockedIn ?? context.db.read;
    this.now = context.clock.now();
    this.members = new Map(members.map((member) => [member.id, { ...member, read_version: member.version }]));
  }

  member(id: string): ChangingMember {
    const member = this.members.get(id);
    if (!member) throw new Error('These changes do not cover that member.');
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
