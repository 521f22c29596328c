import { ApiError, type RouteReply, type RouteRequest } from '@campus/contract';
import { coupons, type listCatalogue, type Offer, type saveStore } from '@campus/contract/coupons';
import type { Localized } from '@campus/domain/text';
import type { Context } from '../../platform/context.ts';
import type { Sql } from '../../platform/database/index.ts';
import { notFound } from '../../platform/http/errors.ts';
import { newId } from '../../platform/secrets.ts';
import { publish } from '../sync/index.ts';

export const itemOf = (row: { item: string }): Localized => JSON.parse(row.item) as Localized;

/** Members see a coupon while both it and its store are published. */
async function publishCoupons(
  context: Context,
  tx: Sql,
  column: 'coupons.id' | 'store_id',
  id: string,
): Promise<void> {
  const query = tx
    .selectFrom('coupons')
    .innerJoin('stores', 'stores.id', 'store_id')
    .selectAll('coupons')
    .select(['name', 'stores.status as store_status'])
    .where(column, '=', id);
  const rows = (await query.execute()).map((row) => ({
    id: row.id,
    data:
      row.status === 'published' && row.store_status === 'published'
        ? {
            storeName: row.name,
            item: itemOf(row),
            cost: row.cost,
            stock: row.stock,
            validDays: row.valid_days,
          }
        : null,
  }));
  await publish(context, tx, coupons, rows);
}

export async function moveStock(context: Context, tx: Sql, couponId: string, delta: number): Promise<void> {
  await tx
    .updateTable('coupons')
    .set((coupon) => ({ stock: coupon('stock', '+', delta) }))
    .where('id', '=', couponId)
    .where('stock', '>=', -delta)
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError(409, 'out_of_stock', 'There is not that much in stock.'));
  await publishCoupons(context, tx, 'coupons.id', couponId);
}

export async function restock(
  context: Context,
  tx: Sql,
  couponId: string,
  { requestId, delta }: { requestId: string; delta: number },
): Promise<void> {
  await tx
    .selectFrom('coupons')
    .select('id')
    .where('id', '=', couponId)
    .executeTakeFirstOrThrow(() => notFound('coupon'));
  const isNew = await tx
    .insertInto('stock_changes')
    .values({ id: requestId, coupon_id: couponId, delta })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (isNew) await moveStock(context, tx, couponId, delta);
}

export async function storeStore(
  context: Context,
  tx: Sql,
  id: string,
  store: RouteRequest<typeof saveStore>['body'],
): Promise<void> {
  await tx
    .insertInto('stores')
    .values({ id, ...store })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(store))
    .execute();
  await publishCoupons(context, tx, 'store_id', id);
}

export async function storeCoupon(
  context: Context,
  tx: Sql,
  id: string,
  offer: Offer,
  firstStock: number,
): Promise<void> {
  await tx
    .selectFrom('stores')
    .select('id')
    .where('id', '=', offer.storeId)
    .executeTakeFirstOrThrow(() => notFound('store'));
  const values = {
    store_id: offer.storeId,
    item: JSON.stringify(offer.item),
    cost: offer.cost,
    cash_cents: offer.cashCents,
    valid_days: offer.validDays,
    status: offer.status,
  };
  const created = await tx
    .insertInto('coupons')
    .values({ id, stock: 0, ...values })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (created) return restock(context, tx, id, { requestId: newId(), delta: firstStock });
  await tx.updateTable('coupons').set(values).where('id', '=', id).execute();
  await publishCoupons(context, tx, 'coupons.id', id);
}

export async function readCatalogue(db: Sql): Promise<RouteReply<typeof listCatalogue>> {
  const offers = await db
    .selectFrom('coupons')
    .selectAll()
    .orderBy('store_id')
    .orderBy('cost')
    .orderBy('id')
    .execute();
  const held = await db
    .selectFrom('redemptions')
    .selectAll()
    .where('status', '=', 'held')
    .orderBy('expires_at')
    .orderBy('id')
    .limit(1000)
    .execute();
  return {
    stores: await db.selectFrom('stores').selectAll().orderBy('name').orderBy('id').execute(),
    coupons: offers.map((row) => ({
      ...row,
      storeId: row.store_id,
      item: itemOf(row),
      cashCents: row.cash_cents,
      validDays: row.valid_days,
    })),
    held: held.map((row) => ({
      id: row.id,
      code: row.code,
      storeName: row.store_name,
      item: itemOf(row),
      issuedAt: row.issued_at,
    })),
  };
}
