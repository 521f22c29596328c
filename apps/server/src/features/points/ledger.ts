import { ApiError } from '@campus/contract';
import { ledger } from '@campus/contract/points';
import { ledgerEntryId, type LedgerEntry, type LedgerReason } from '@campus/domain/points';
import { dayInZone, type IsoDate } from '@campus/domain/time';
import { sql } from 'kysely';
import { insertion } from '../../platform/database/index.ts';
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

/** Gives the keys of the rows that the ledger did not have. */
async function insertNew(changes: MemberChanges, rows: LedgerRow[]): Promise<string[]> {
  const insert = insertion(changes.context.db, 'ledger', COLUMNS, rows);
  if (!changes.isLocked) {
    // A repeat fails the commit, and the work then runs again under locks.
    changes.statements.push(insert);
    return rows.map(({ member_id, reason, ref_id }) => `${member_id}/${reason}:${ref_id}`);
  }
  const inserted = await sql<{ key: string }>`
    ${insert} on conflict do nothing returning member_id || '/' || reason || ':' || ref_id as key`.execute(
    changes.tx,
  );
  return inserted.rows.map(({ key }) => key);
}

/**
 * The only way to change a balance. A posting of zero, or one whose member, reason and reference are in the
 * ledger already, does nothing. Gives the postings that were made; throws if one would overdraw its member.
 */
export async function postPoints<Made extends Posting>(
  changes: MemberChanges,
  postings: readonly Made[],
): Promise<Made[]> {
  const { context, now } = changes;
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
  const fresh = new Set(await insertNew(changes, rows));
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
