import type { Sql } from '../../platform/database/index.ts';

/** What was put in stock is either still there, or in a coupon that has not come back. */
export async function stockProblems(db: Sql): Promise<string[]> {
  const rows = await db
    .selectFrom('coupons')
    .select((coupon) => [
      'id',
      'stock',
      coupon
        .selectFrom('stock_changes')
        .select(({ fn }) => fn.sum<number>('delta').as('sum'))
        .whereRef('coupon_id', '=', 'coupons.id')
        .as('supplied'),
      coupon
        .selectFrom('redemptions')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .whereRef('coupon_id', '=', 'coupons.id')
        .where('redemptions.status', '<>', 'expired')
        .as('taken'),
    ])
    .execute();
  return rows.flatMap(({ id, stock, supplied, taken }) =>
    stock + (taken ?? 0) === (supplied ?? 0)
      ? []
      : [`Coupon ${id} has ${stock} in stock and ${taken} issued, of ${supplied} supplied.`],
  );
}
