import { sql } from 'kysely';
import type { Sql } from '../../platform/database/index.ts';
import type { RedemptionRow } from './tables.ts';

/** Call once, in the transaction that settles the coupon. One that was not used counts for nothing. */
export async function countSale(
  tx: Sql,
  { store_id, used_day, item, cash_cents }: RedemptionRow,
): Promise<void> {
  if (used_day === null) return;
  await tx
    .insertInto('store_sales')
    .values({ store_id, day: used_day, item, cash_cents, used: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['store_id', 'day', 'item', 'cash_cents'])
        .doUpdateSet((sale) => ({ used: sale('store_sales.used', '+', 1) })),
    )
    .execute();
}

export const salesBetween = (db: Sql, storeId: string, first: string, last: string) =>
  db
    .selectFrom('store_sales')
    .selectAll()
    .where('store_id', '=', storeId)
    .where('day', '>=', first)
    .where('day', '<=', last)
    .orderBy('day')
    .orderBy('item')
    .orderBy('cash_cents')
    .execute();

export const totalOf = (
  sales: { used: number; cash_cents: number }[],
): { used: number; cashCents: number } => ({
  used: sales.reduce((sum, { used }) => sum + used, 0),
  cashCents: sales.reduce((sum, { used, cash_cents }) => sum + used * cash_cents, 0),
});

export async function salesProblems(db: Sql): Promise<string[]> {
  const { rows } = await sql<{ store_id: string; day: string }>`
    select store_id, day from (
      select store_id, day, used, used * cash_cents as cents from store_sales
      union all select store_id, used_day, -1, -cash_cents from redemptions where used_day is not null
    ) as both_sides group by store_id, day having sum(used) <> 0 or sum(cents) <> 0`.execute(db);
  return rows.map(
    ({ store_id, day }) => `The sales of store ${store_id} on ${day} differ from its used coupons.`,
  );
}
