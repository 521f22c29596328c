import type { Context } from '../../platform/context.ts';
import { changeMembers } from './member-transactions.ts';

/** The rows get new versions, since a device's cursor may have passed the ones that they were made with. */
export const deliverWaitingRows = (context: Context, memberIds: string[]): Promise<undefined[]> =>
  changeMembers(context, memberIds, async (changes) => {
    const rows = await changes.tx
      .deleteFrom('waiting_rows')
      .where('member_id', 'in', memberIds)
      .returningAll()
      .execute();
    for (const { member_id, device_id, collection, id, stamp, grouping_key, sort, data } of rows)
      changes.stage(member_id, device_id, { collection, id, stamp, grouping_key, sort, data });
    return [];
  });
