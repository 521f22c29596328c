import { ApiError } from '@campus/contract';
import { SMALLEST_REPORTED_GROUP } from '@campus/contract/dashboard';
import { missions, type ManagedMission } from '@campus/contract/missions';
import { hasSameTerms } from '@campus/domain/missions';
import { dayInZone } from '@campus/domain/time';
import type { Context } from '../../platform/context.ts';
import type { Sql } from '../../platform/database/index.ts';
import { publish } from '../sync/index.ts';
import { definitionOf, publishProgress, type MissionRow } from './records.ts';

type MissionEdit = Pick<ManagedMission, 'id' | 'mission' | 'status'>;

const isLocked = (row: MissionRow): boolean => row.locked_at !== null || row.closing_at !== null;

export async function readMissions(db: Sql): Promise<ManagedMission[]> {
  const rows = await db
    .selectFrom('missions')
    .selectAll()
    .orderBy('start_date', 'desc')
    .orderBy('id')
    .execute();
  return rows.map((row) => ({
    id: row.id,
    mission: definitionOf(row),
    status: row.status,
    locked: isLocked(row),
    paid: row.closed_at !== null,
    ...(row.participants >= SMALLEST_REPORTED_GROUP && { participants: row.participants }),
  }));
}

function requireAllowed(
  { clock, config }: Context,
  { mission, status }: MissionEdit,
  current: MissionRow | undefined,
): void {
  if (current && isLocked(current)) {
    if (!hasSameTerms(mission, definitionOf(current))) {
      throw new ApiError(
        409,
        'mission_locked',
        'Dates, target, unit and points are fixed once a member has joined.',
      );
    }
    if (status !== 'published' && current.closed_at === null) {
      throw new ApiError(
        409,
        'mission_running',
        'Members have joined, so this mission stays published until it has paid them.',
      );
    }
  } else if (status === 'published' && mission.endDate < dayInZone(clock.now(), config.CAMPUS_TIME_ZONE)) {
    throw new ApiError(
      409,
      'mission_ended',
      'The end date has passed. Choose a later one before publishing.',
    );
  }
}

export async function storeMission(context: Context, tx: Sql, edit: MissionEdit): Promise<void> {
  const { id, mission, status } = edit;
  const current = await context.db
    .forUpdate(tx.selectFrom('missions').selectAll().where('id', '=', id))
    .executeTakeFirst();
  requireAllowed(context, edit, current);
  const values = {
    definition: JSON.stringify(mission),
    status,
    start_date: mission.startDate,
    end_date: mission.endDate,
  };
  const row = await tx
    .insertInto('missions')
    .values({ id, ...values })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
    .returningAll()
    .executeTakeFirstOrThrow();
  await publish(context, tx, missions, [{ id, data: status === 'published' ? mission : null }]);
  await publishProgress(context, tx, row);
}
