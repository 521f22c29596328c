import { ApiError } from '@campus/contract';
import type { Teams } from '@campus/contract/missions';
import { plainCode } from '@campus/domain/codes';
import { missionDays, percentMet, SMALLEST_SHOWN_GROUP, TEAM_MAX_SIZE } from '@campus/domain/missions';
import type { Sql } from '../../platform/database/index.ts';
import { notFound } from '../../platform/http/errors.ts';
import { newCode, newId } from '../../platform/secrets.ts';
import type { MemberChanges } from '../sync/index.ts';
import { definitionOf, lockOpenMission, notJoined } from './records.ts';

/** Every team size divides this, so averages compare exactly. */
const SCORE_SCALE = 840;
const RANKED_TEAMS = 20;

export type TeamChoice = { nickname: string } & ({ name: string } | { code: string });

/** A team that nobody is left in is removed. */
export async function recountTeam(tx: Sql, teamId: string): Promise<void> {
  const members = await tx
    .selectFrom('participations')
    .select('days_met')
    .where('team_id', '=', teamId)
    .execute();
  const size = members.length;
  const daysMet = members.reduce((sum, member) => sum + member.days_met, 0);
  const score = size >= SMALLEST_SHOWN_GROUP ? (daysMet * SCORE_SCALE) / size : null;
  if (size === 0) await tx.deleteFrom('teams').where('id', '=', teamId).execute();
  else await tx.updateTable('teams').set({ size, score }).where('id', '=', teamId).execute();
}

async function findOrForm(
  tx: Sql,
  missionId: string,
  choice: TeamChoice,
  currentId: string | null,
): Promise<string> {
  if ('name' in choice) {
    if (currentId) throw new ApiError(409, 'already_in_team', 'Leave your team before forming another.');
    const code = newCode(8);
    const team = { id: newId(), mission_id: missionId, name: choice.name, code, size: 0 };
    await tx.insertInto('teams').values(team).execute();
    return team.id;
  }
  const team = await tx
    .selectFrom('teams')
    .select(['id', 'size'])
    .where((row) => row.and({ mission_id: missionId, code: plainCode(choice.code) }))
    .executeTakeFirstOrThrow(
      () => new ApiError(404, 'unknown_team', 'No team of this mission has that code.'),
    );
  if (team.id !== currentId && team.size >= TEAM_MAX_SIZE)
    throw new ApiError(409, 'team_full', `A team has ${TEAM_MAX_SIZE} places.`);
  return team.id;
}

/** Forms a team by name, joins one by code, or with null leaves. */
export async function chooseTeam(
  changes: MemberChanges,
  memberId: string,
  missionId: string,
  choice: TeamChoice | null,
): Promise<void> {
  const { tx } = changes;
  const mission = definitionOf(await lockOpenMission(changes, missionId));
  if (choice && !mission.teamsAllowed) throw new ApiError(409, 'no_teams', 'This mission has no teams.');
  const own = { mission_id: missionId, member_id: memberId };
  const before = await tx
    .selectFrom('participations')
    .select('team_id')
    .where((row) => row.and(own))
    .executeTakeFirstOrThrow(notJoined);
  const team_id = choice && (await findOrForm(tx, missionId, choice, before.team_id));
  await tx
    .updateTable('participations')
    .set({ team_id, nickname: choice?.nickname ?? null })
    .where((row) => row.and(own))
    .execute();
  for (const id of [before.team_id, team_id]) if (id) await recountTeam(tx, id);
}

/** Teams with the same average share a rank. Nobody's own rate leaves the server. */
export async function readTeams(db: Sql, memberId: string, missionId: string): Promise<Teams> {
  const mission = await db
    .selectFrom('missions')
    .select('definition')
    .where((row) => row.and({ id: missionId, status: 'published' }))
    .executeTakeFirstOrThrow(() => notFound('mission'));
  const percentOf = (score: number): number =>
    percentMet(score, missionDays(definitionOf(mission)) * SCORE_SCALE);
  const teams = db.selectFrom('teams').where('teams.mission_id', '=', missionId);

  const leading = await teams
    .select(['name', 'size', 'score'])
    .where('score', 'is not', null)
    .orderBy('score', 'desc')
    .orderBy('name')
    .orderBy('id')
    .limit(RANKED_TEAMS)
    .execute();
  const ranking = leading.map(({ name, size, score }) => ({
    name,
    size,
    percent: percentOf(score ?? 0),
    rank: leading.findIndex((team) => team.score === score) + 1,
  }));

  const ownTeamId = db
    .selectFrom('participations')
    .select('team_id')
    .where((row) => row.and({ mission_id: missionId, member_id: memberId }));
  const own = await teams.selectAll().where('id', '=', ownTeamId).executeTakeFirst();
  if (!own) return { ranking };
  const members = await db
    .selectFrom('participations')
    .select('nickname')
    .where('team_id', '=', own.id)
    .orderBy('nickname')
    .execute();
  const team = { name: own.name, code: own.code, nicknames: members.map(({ nickname }) => nickname ?? '') };
  if (own.score === null) return { ranking, own: team };
  const { ahead } = await teams
    .select(({ fn }) => fn.countAll<number>().as('ahead'))
    .where('score', '>', own.score)
    .executeTakeFirstOrThrow();
  return { ranking, own: { ...team, standing: { rank: ahead + 1, percent: percentOf(own.score) } } };
}
