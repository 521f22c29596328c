import type { Api } from '@campus/contract';
import { measurements } from '@campus/contract/records';
import { sync, SYNC_PROTOCOL } from '@campus/contract/sync';
import { EARNING_RECORDS_PER_DAY } from '@campus/domain/points';
import type { Context } from '../../platform/context.ts';

let entry = 0;

export const weight = (note = '', loggedAt = Date.now()) =>
  ({ type: 'weight', value1: 70, takenAt: 0, loggedAt, note }) as const;

/** Sends records that earn points, as a device would. Each one's note is its id. */
export const save = (api: Api, accountId: string, ids: string[], loggedAt?: number) =>
  api(sync, {
    body: {
      protocol: SYNC_PROTOCOL,
      accountId,
      deviceId: 'd',
      cursor: null,
      limit: 1,
      changes: ids.map((id) => ({
        entry: ++entry,
        collection: measurements.name,
        id,
        stamp: 1,
        data: weight(id, loggedAt),
      })),
    },
  });

export async function hasOverpaidDay({ db }: Context): Promise<boolean> {
  const paid = await db.read.selectFrom('ledger').selectAll().where('reason', '=', 'record').execute();
  return Map.groupBy(paid, ({ member_id, day }) => member_id + day)
    .values()
    .some(({ length }) => length > EARNING_RECORDS_PER_DAY);
}
