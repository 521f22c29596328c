import { measurements } from '@campus/contract/records';
import { EARNING_RECORDS_PER_DAY, earningDay, POINTS_PER_RECORD } from '@campus/domain/points';
import type { Measurement } from '@campus/domain/records';
import { sql } from 'kysely';
import type { CreatedRow, MemberChanges } from '../sync/index.ts';
import { postPoints, type Posting } from './ledger.ts';

/** Slots are counted in the ledger, so deleting a record frees none. */
export async function awardRecordPoints(changes: MemberChanges, created: CreatedRow[]): Promise<void> {
  const {
    context: { db, config },
    tx,
    now,
  } = changes;
  const candidates = created.flatMap(({ memberId, collection, id, data }): (Posting & { day: string })[] => {
    if (collection.name !== measurements.name) return [];
    const { loggedAt, importId } = data as Measurement;
    if (loggedAt === undefined || importId !== undefined) return [];
    const onboardedAt = changes.member(memberId).onboarded_at ?? now;
    const day = earningDay({ loggedAt, arrivedAt: now, onboardedAt }, config.CAMPUS_TIME_ZONE);
    return [{ memberId, reason: 'record', refId: id, delta: POINTS_PER_RECORD, day }];
  });
  if (candidates.length === 0) return;

  const byDay = Map.groupBy(candidates, ({ memberId, day }) => `${memberId}/${day}`);
  const days = [...byDay.values()].flatMap(([first]) =>
    first ? [{ member_id: first.memberId, day: first.day }] : [],
  );
  const { rows } = await sql<{ key: string; used: number }>`
    select member_id || '/' || day as key, (
      select count(*) from ledger where ledger.member_id = given.member_id and ledger.day = given.day and reason = 'record'
    ) as used from ${db.given({ member_id: 'text', day: 'text' }, days)}`.execute(tx);
  await postPoints(
    changes,
    rows.flatMap(
      ({ key, used }) => byDay.get(key)?.slice(0, Math.max(0, EARNING_RECORDS_PER_DAY - used)) ?? [],
    ),
  );
}
