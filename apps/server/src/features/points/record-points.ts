import { measurements } from '@campus/contract/records';
import { EARNING_RECORDS_PER_DAY, earningDay, POINTS_PER_RECORD } from '@campus/domain/points';
import type { Measurement } from '@campus/domain/records';
import type { IsoDate } from '@campus/domain/time';
import { sql } from 'kysely';
import type { CreatedRow, MemberChanges } from '../sync/index.ts';
import { postPoints, type Posting } from './ledger.ts';

type Candidate = Posting & { day: IsoDate };

const dayKey = ({ memberId, day }: Candidate): string => `${memberId}/${day}`;

/** A member's row counts the slots of their latest day. Those of earlier days are counted in the ledger. */
async function earlierSlots(changes: MemberChanges, candidates: Candidate[]): Promise<Map<string, number>> {
  const late = candidates.filter(({ memberId, day }) => day < changes.member(memberId).record_day);
  if (late.length === 0) return new Map();
  const days = new Map(late.map((one) => [dayKey(one), { member_id: one.memberId, day: one.day }]));
  const { rows } = await sql<{ key: string; used: number }>`
    select member_id || '/' || day as key, (
      select count(*) from ledger where ledger.member_id = given.member_id and ledger.day = given.day and reason = 'record'
    ) as used from ${changes.context.db.given({ member_id: 'text', day: 'text' }, [...days.values()])}`.execute(
    changes.tx,
  );
  return new Map(rows.map(({ key, used }) => [key, used]));
}

/** A slot is used by a ledger entry, so deleting a record frees none. */
export async function awardRecordPoints(changes: MemberChanges, created: CreatedRow[]): Promise<void> {
  const {
    context: { config },
    now,
  } = changes;
  const candidates = created.flatMap(({ memberId, collection, id, data }): Candidate[] => {
    if (collection.name !== measurements.name) return [];
    const { loggedAt, importId } = data as Measurement;
    if (loggedAt === undefined || importId !== undefined) return [];
    const onboardedAt = changes.member(memberId).onboarded_at ?? now;
    const day = earningDay({ loggedAt, arrivedAt: now, onboardedAt }, config.CAMPUS_TIME_ZONE);
    return [{ memberId, reason: 'record', refId: id, delta: POINTS_PER_RECORD, day }];
  });
  const used = await earlierSlots(changes, candidates);
  const earning = candidates.filter((candidate) => {
    const { record_day, record_slots } = changes.member(candidate.memberId);
    const key = dayKey(candidate);
    const slot = 1 + (used.get(key) ?? (candidate.day === record_day ? record_slots : 0));
    used.set(key, slot);
    return slot <= EARNING_RECORDS_PER_DAY;
  });
  for (const { memberId, day } of await postPoints(changes, earning)) {
    const member = changes.member(memberId);
    if (day > member.record_day) Object.assign(member, { record_day: day, record_slots: 0 });
    if (day === member.record_day) member.record_slots++;
  }
}
