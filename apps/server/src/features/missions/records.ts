import { ApiError } from '@campus/contract';
import { missionProgress } from '@campus/contract/missions';
import { missionPhase, SMALLEST_SHOWN_GROUP, type Mission } from '@campus/domain/missions';
import { dayInZone } from '@campus/domain/time';
import type { Selectable } from 'kysely';
import type { Context } from '../../platform/context.ts';
import type { Sql, Tables } from '../../platform/database/index.ts';
import { notFound } from '../../platform/http/errors.ts';
import { publish, type MemberChanges } from '../sync/index.ts';

export type MissionRow = Selectable<Tables['missions']>;

export const definitionOf = (row: Pick<MissionRow, 'definition'>): Mission =>
  JSON.parse(row.definition) as Mission;

/** Locks a published mission that has not ended. Its teams and participations change only under this lock. */
export async function lockOpenMission({ context, tx, now }: MemberChanges, id: string): Promise<MissionRow> {
  const query = tx.selectFrom('missions').selectAll().where('id', '=', id).where('status', '=', 'published');
  const row = await context.db.forUpdate(query).executeTakeFirstOrThrow(() => notFound('mission'));
  const today = dayInZone(now, context.config.CAMPUS_TIME_ZONE);
  if (row.closing_at !== null || missionPhase(definitionOf(row), today) === 'closed') {
    throw new ApiError(409, 'mission_ended', 'This mission has ended.');
  }
  return row;
}

export function publishProgress(context: Context, tx: Sql, row: MissionRow): Promise<void> {
  const { id, participants, days_met, closed_at, status } = row;
  const progress = {
    participants,
    ...(participants >= SMALLEST_SHOWN_GROUP && { daysMet: days_met }),
    paid: closed_at !== null,
  };
  return publish(context, tx, missionProgress, [{ id, data: status === 'published' ? progress : null }]);
}

export async function addToProgress(
  { context, tx }: MemberChanges,
  id: string,
  participants: number,
  daysMet: number,
): Promise<void> {
  const row = await tx
    .updateTable('missions')
    .set((mission) => ({
      participants: mission('participants', '+', participants),
      days_met: mission('days_met', '+', daysMet),
    }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await publishProgress(context, tx, row);
}

export const notJoined = (): ApiError => new ApiError(409, 'not_joined', 'Join the mission first.');
