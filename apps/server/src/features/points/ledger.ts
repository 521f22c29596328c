import { ApiError } from '@campus/contract';
import { ledger } from '@campus/contract/points';
import { ledgerEntryId, type LedgerEntry, type LedgerReason } from '@campus/domain/points';
import { dayInZone, type IsoDate } from '@campus/domain/time';
import { sql } from 'kysely';
import type { MemberChanges } from '../sync/index.ts';

interface LedgerRow {
  member_id: string;
  reason: LedgerReason;
  ref_id: string;
  delta: number;
  day: IsoDate;
  created_at: number;
}

declare module '../../platform/database/tables.ts' {
  interface Tables {
    ledger: LedgerRow;
  }
}

const COLUMNS = {
  member_id: 'text',
  reason: 'text',
  ref_id: 'text',
  delta: 'bigint',
  day: 'text',
  created_at: 'bigint',
} as const;

export interface Posting {
  memberId: string;
  reason: LedgerReason;
  refId: string;
  delta: number;
  /** Today on campus, if absent. */
  day?: IsoDate;
  /** What the member reads in their ledger. */
  label?: LedgerEntry['label'];
}

export const notEnoughPoints = (): ApiError => new ApiError(409, 'not_enough_points', 'Not enough points.');

/**
 * The only way to change a balance. A posting of zero, or one whose member, reason and reference are in the
 * ledger already, does nothing. Gives the postings that were made; throws if one would overdraw its member.
 */
export async function postPoints(changes: MemberChanges, postings: readonly Posting[]): Promise<Posting[]> {
  const { context, tx, now } = changes;
  const today = dayInZone(now, context.config.CAMPUS_TIME_ZONE);
  const rows = postings
    .filter(({ delta }) => delta !== 0)
    .map(({ memberId, reason, refId, delta, day = today }): LedgerRow => ({
      member_id: memberId,
      reason,
      ref_id: refId,
      delta,
      day,
      created_at: now,
    }));
  if (rows.length === 0) return [];
  const inserted = await sql<{ key: string }>`
    insert into ledger (${sql.raw(Object.keys(COLUMNS).join(', '))})
    select * from ${context.db.given(COLUMNS, rows)} where true
    on conflict do nothing returning member_id || '/' || reason || ':' || ref_id as key`.execute(tx);

  const fresh = new Set(inserted.rows.map(({ key }) => key));
  const made = postings.filter(
    ({ memberId, reason, refId, delta }) => delta !== 0 && fresh.delete(`${memberId}/${reason}:${refId}`),
  );
  for (const { memberId, reason, refId, delta, day = today, label } of made) {
    const member = changes.member(memberId);
    member.balance += delta;
    if (member.balance < 0) throw notEnoughPoints();
    changes.add(memberId, ledger, ledgerEntryId(reason, refId), {
      delta,
      reason,
      refId,
      day,
      createdAt: now,
      label,
    });
  }
  return made;
}
