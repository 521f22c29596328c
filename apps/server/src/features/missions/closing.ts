import { setImmediate } from 'node:timers/promises';
import { missionDays, missionPayout } from '@campus/domain/missions';
import { dayInZone } from '@campus/domain/time';
import type { Context } from '../../platform/context.ts';
import { postPoints, type Posting } from '../points/index.ts';
import { changeMembers } from '../sync/index.ts';
import { definitionOf, publishProgress, type MissionRow } from './records.ts';

/** Small enough that other requests get their turn between commits. */
const MEMBERS_PER_COMMIT = 400;

/** The ledger takes one payout per member and mission, so a close that repeats or overlaps pays once. */
async function payEveryone(context: Context, row: MissionRow): Promise<void> {
  const mission = definitionOf(row);
  for (let after: string | undefined = ''; after !== undefined; await setImmediate()) {
    const batch: { member_id: string; days_met: number }[] = await context.db.read
      .selectFrom('participations')
      .select(['member_id', 'days_met'])
      .where('mission_id', '=', row.id)
      .where('member_id', '>', after)
      .orderBy('member_id')
      .limit(MEMBERS_PER_COMMIT)
      .execute();
    const postings = batch.map(({ member_id, days_met }): Posting => ({
      memberId: member_id,
      reason: 'mission',
      refId: row.id,
      delta: missionPayout(mission.maxPoints, days_met, missionDays(mission)),
      label: mission.title,
    }));
    await changeMembers(
      context,
      postings.map(({ memberId }) => memberId),
      (changes) =>
        postPoints(
          changes,
          postings.filter(({ memberId }) => changes.members.has(memberId)),
        ),
    );
    after = batch.at(-1)?.member_id;
  }
}

export async function closeDueMissions(context: Context): Promise<void> {
  const { db, clock, config } = context;
  const due = await db.write((tx) =>
    tx
      .updateTable('missions')
      .set({ closing_at: clock.now() })
      .where('status', '=', 'published')
      .where('closed_at', 'is', null)
      .where('end_date', '<', dayInZone(clock.now(), config.CAMPUS_TIME_ZONE))
      .returningAll()
      .execute(),
  );
  for (const mission of due) {
    await payEveryone(context, mission);
    await db.write(async (tx) => {
      const closed = tx
        .updateTable('missions')
        .set({ closed_at: clock.now() })
        .where('id', '=', mission.id)
        .returningAll();
      await publishProgress(context, tx, await closed.executeTakeFirstOrThrow());
    });
  }
}
