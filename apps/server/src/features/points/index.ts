import { sql } from 'kysely';
import type { Feature } from '../../platform/context.ts';
import { awardRecordPoints } from './record-points.ts';

export { notEnoughPoints, postPoints, type Posting } from './ledger.ts';

export const pointsFeature: Feature = {
  name: 'points',
  onRowsCreated: awardRecordPoints,
  async check(db) {
    const { rows } = await sql<{ id: string; balance: number; total: number }>`
      select id, balance, coalesce(total, 0) as total from members
      left join (select member_id, sum(delta) as total from ledger group by member_id) as sums on member_id = id
      where balance <> coalesce(total, 0)`.execute(db);
    return rows.map(
      ({ id, balance, total }) => `Member ${id} has a balance of ${balance} and a ledger of ${total}.`,
    );
  },
};
