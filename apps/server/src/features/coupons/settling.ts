import { setImmediate } from 'node:timers/promises';
import { DAY, dayInZone } from '@campus/domain/time';
import type { Context } from '../../platform/context.ts';
import { postPoints } from '../points/index.ts';
import { changeMembers, type MemberChanges } from '../sync/index.ts';
import { itemOf, moveStock } from './catalogue.ts';
import { showToMember } from './redeeming.ts';
import { countSale } from './sales.ts';
import type { RedemptionRow } from './tables.ts';

const PER_COMMIT = 100;
/** Time that a released coupon has left at least, since it could not be used while it was held. */
const AFTER_RELEASE = 3 * DAY;

type Owned = Pick<RedemptionRow, 'id' | 'member_id'>;

export const withOwners = <Result>(
  context: Context,
  rows: Owned[],
  work: (changes: MemberChanges) => Promise<Result>,
): Promise<Result> =>
  changeMembers(
    context,
    rows.flatMap(({ member_id }) => member_id ?? []),
    work,
  );

const usedNow = ({ now, context }: MemberChanges) =>
  ({ status: 'used', used_at: now, used_day: dayInZone(now, context.config.CAMPUS_TIME_ZONE) }) as const;

/** The clerk, the member and the expiry all race for the one change from `issued`. Tells whether this call won. */
export async function useUp(
  changes: MemberChanges,
  id: string,
  confirmation: string | null,
): Promise<boolean> {
  const row = await changes.tx
    .updateTable('redemptions')
    .set({ ...usedNow(changes), confirmation })
    .where('id', '=', id)
    .where('status', '=', 'issued')
    .where('expires_at', '>', changes.now)
    .returningAll()
    .executeTakeFirst();
  if (!row) return false;
  showToMember(changes, row);
  await countSale(changes.tx, row);
  return true;
}

async function returnToStock({ context, tx }: MemberChanges, rows: RedemptionRow[]): Promise<void> {
  const byCoupon = [...Map.groupBy(rows, (row) => row.coupon_id)].sort(([a], [b]) => (a < b ? -1 : 1));
  // All are locked before the first is published, in the order that a redemption takes its locks.
  if (byCoupon.length > 1)
    await context.db
      .forUpdate(
        tx
          .selectFrom('coupons')
          .select('id')
          .where(
            'id',
            'in',
            byCoupon.map(([id]) => id),
          )
          .orderBy('id'),
      )
      .execute();
  for (const [couponId, returned] of byCoupon) await moveStock(context, tx, couponId, returned.length);
}

/** Works through the coupons that `next` finds, a few to a commit, until it finds none. */
async function inBatches(
  context: Context,
  next: () => Promise<Owned[]>,
  work: (changes: MemberChanges, ids: string[]) => Promise<void>,
): Promise<void> {
  for (let batch = await next(); batch.length > 0; batch = await next()) {
    await withOwners(context, batch, (changes) =>
      work(
        changes,
        batch.map(({ id }) => id),
      ),
    );
    await setImmediate();
  }
}

const issued = ({ db }: Context) =>
  db.read
    .selectFrom('redemptions')
    .select(['id', 'member_id'])
    .where('status', '=', 'issued')
    .limit(PER_COMMIT);

export const expireDue = (context: Context): Promise<void> =>
  inBatches(
    context,
    () => issued(context).where('expires_at', '<=', context.clock.now()).execute(),
    async (changes, ids) => {
      const expired = await changes.tx
        .updateTable('redemptions')
        .set({ status: 'expired' })
        .where('id', 'in', ids)
        .where('status', '=', 'issued')
        .returningAll()
        .execute();
      await postPoints(
        changes,
        expired.flatMap((row) =>
          row.member_id
            ? [
                {
                  memberId: row.member_id,
                  reason: 'refund',
                  refId: row.id,
                  delta: row.cost,
                  label: itemOf(row),
                } as const,
              ]
            : [],
        ),
      );
      await returnToStock(changes, expired);
      for (const row of expired) showToMember(changes, row);
    },
  );

/** A coupon that was open in a backup may have been used since. */
export const holdOpen = (context: Context): Promise<void> =>
  inBatches(
    context,
    () => issued(context).execute(),
    async (changes, ids) => {
      for (const row of await changes.tx
        .updateTable('redemptions')
        .set({ status: 'held' })
        .where('id', 'in', ids)
        .returningAll()
        .execute())
        showToMember(changes, row);
    },
  );

export async function settle(
  changes: MemberChanges,
  held: RedemptionRow[],
  wereUsed: boolean,
): Promise<void> {
  for (const { id, expires_at } of held) {
    const outcome = wereUsed
      ? usedNow(changes)
      : ({ status: 'issued', expires_at: Math.max(expires_at, changes.now + AFTER_RELEASE) } as const);
    const row = await changes.tx
      .updateTable('redemptions')
      .set(outcome)
      .where('id', '=', id)
      .where('status', '=', 'held')
      .returningAll()
      .executeTakeFirst();
    if (!row) continue;
    showToMember(changes, row);
    await countSale(changes.tx, row);
  }
}

/** Before a purge: open coupons go back to stock, and only used ones stay, for the statements. */
export async function giveBack(changes: MemberChanges, memberId: string): Promise<void> {
  const unused = await changes.tx
    .deleteFrom('redemptions')
    .where('member_id', '=', memberId)
    .where('status', '<>', 'used')
    .returningAll()
    .execute();
  await returnToStock(
    changes,
    unused.filter(({ status }) => status !== 'expired'),
  );
}
