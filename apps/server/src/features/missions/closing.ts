import { setImmediate } from 'node:timers/promises';
import { missionDays, missionPayout } from '@campus/domain/missions';
import { dayInZone } from '@campus/domain/time';
import type { Context } from '../../platform/context.ts';
import { postPoints, type Posting } from '../points/index.ts';
import { changeMembersAsRead, MEMBER_STATE, type MemberState } from '../sync/index.ts';
import { definitionOf, publishProgress, type MissionRow } from './records.ts';

/** Small enough that other requests get their turn between commits. */
const MEMBERS_PER_COMMIT = 100;

type Participant = MemberState & { days_met: number };

async function* participantsOf({ db }: Context, missionId: string): AsyncGenerator<Participant[]> {
  for (let after: string | undefined = ''; after !== undefined; await setImmediate()) {
    const group: Participant[] = await db.read
      .selectFrom('participations')
      .innerJoin('members', 'members.id', 'member_id')
      .select(['id', 'days_met', ...MEMBER_STATE])
      .where('mission_id', '=', missionId)
      .where('member_id', '>', after)
      .orderBy('member_id')
      .limit(MEMBERS_PER_COMMIT)
      .execute();
    yield group;
    after = group.at(-1)?.id;
  }
}

/** The ledger takes one payout per member and mission, so a close that repeats or overlaps pays once. */
async function payEveryone(context: Context, row: MissionRow): Promise<void> {
  const mission = definitionOf(row);
  const payoutFor = ({ id, days_met }: Participant): Posting => ({
    memberId: id,
    reason: 'mission',
    refId: row.id,
    delta: missionPayout(mission.maxPoints, days_met, missionDays(mission)),
    label: mission.title,
  });
  const groups = participantsOf(context, row.id);
  async function payGroups(): Promise<void> {
    for await (const group of groups) {
      await changeMembersAsRead(context, group, (changes) => {
        changes.table = 'waiting_rows';
        return postPoints(changes, group.filter(({ id }) => changes.members.has(id)).map(payoutFor));
      });
    }
  }
  // One group is prepared while another is in the database.
  await Promise.all([payGroups(), payGroups()]);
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
