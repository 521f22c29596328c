import { ApiError } from '@campus/contract';
import { participations } from '@campus/contract/missions';
import { countDaysMet } from '@campus/domain/missions';
import { dayInZone, type IsoDate } from '@campus/domain/time';
import { readMemberRow, type MemberChanges } from '../sync/index.ts';
import { addToProgress, definitionOf, lockOpenMission, notJoined } from './records.ts';
import { recountTeam } from './teams.ts';

export async function join(changes: MemberChanges, memberId: string, missionId: string): Promise<void> {
  const { tx, now } = changes;
  const mission = await lockOpenMission(changes, missionId);
  if (await readMemberRow(tx, memberId, participations, missionId)) return;
  await tx
    .insertInto('participations')
    .values({ mission_id: missionId, member_id: memberId, joined_at: now, days_met: 0 })
    .execute();
  if (mission.locked_at === null)
    await tx.updateTable('missions').set({ locked_at: now }).where('id', '=', missionId).execute();
  await addToProgress(changes, missionId, 1, 0);
  changes.put(memberId, participations, missionId, { joinedAt: now, checkIns: {} });
}

export async function setTodaysTotal(
  changes: MemberChanges,
  memberId: string,
  missionId: string,
  { day, total }: { day: IsoDate; total: number },
): Promise<void> {
  const { context, tx, now } = changes;
  const mission = definitionOf(await lockOpenMission(changes, missionId));
  const own = await readMemberRow(tx, memberId, participations, missionId);
  if (!own) throw notJoined();
  if (day !== dayInZone(now, context.config.CAMPUS_TIME_ZONE))
    throw new ApiError(409, 'not_today', 'Only today can be checked in.');
  if (day < mission.startDate)
    throw new ApiError(409, 'mission_not_started', 'This mission has not started yet.');

  const checkIns = { ...own.checkIns, [day]: total };
  changes.put(memberId, participations, missionId, { ...own, checkIns });
  const days_met = countDaysMet(checkIns, mission.dailyTarget);
  const gained = days_met - countDaysMet(own.checkIns, mission.dailyTarget);
  if (gained === 0) return;
  const { team_id } = await tx
    .updateTable('participations')
    .set({ days_met })
    .where((row) => row.and({ mission_id: missionId, member_id: memberId }))
    .returning('team_id')
    .executeTakeFirstOrThrow();
  await addToProgress(changes, missionId, 0, gained);
  if (team_id) await recountTeam(tx, team_id);
}

/** Takes a member out of every mission's and team's totals, before their account is purged. */
export async function leaveAll(changes: MemberChanges, memberId: string): Promise<void> {
  const left = await changes.tx
    .deleteFrom('participations')
    .where('member_id', '=', memberId)
    .returningAll()
    .execute();
  for (const { mission_id, days_met, team_id } of left) {
    await addToProgress(changes, mission_id, -1, -days_met);
    if (team_id) await recountTeam(changes.tx, team_id);
  }
}
