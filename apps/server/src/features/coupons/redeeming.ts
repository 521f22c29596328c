import { ApiError } from '@campus/contract';
import { redemptions } from '@campus/contract/coupons';
import { DAY } from '@campus/domain/time';
import { notFound } from '../../platform/http/errors.ts';
import { hashToken, newCode } from '../../platform/secrets.ts';
import { readCampusSettings } from '../campus/index.ts';
import { notEnoughPoints, postPoints } from '../points/index.ts';
import type { MemberChanges } from '../sync/index.ts';
import { itemOf, moveStock } from './catalogue.ts';
import type { RedemptionRow } from './tables.ts';

const CODE_LENGTH = 10;

export function showToMember(changes: MemberChanges, row: RedemptionRow): void {
  const { member_id, id, store_name, cost, code, status, issued_at, expires_at, used_at } = row;
  if (member_id)
    changes.put(member_id, redemptions, id, {
      storeName: store_name,
      item: itemOf(row),
      cost,
      code,
      status,
      issuedAt: issued_at,
      expiresAt: expires_at,
      usedAt: used_at ?? undefined,
    });
}

/** Gives the issued coupon's id, which follows from the request's, so that a retry finds the first. */
export async function redeem(
  changes: MemberChanges,
  memberId: string,
  couponId: string,
  { requestId, cost }: { requestId: string; cost: number },
): Promise<string> {
  const { context, tx, now } = changes;
  const id = hashToken(`${memberId}/${couponId}/${requestId}`).slice(0, 22);
  if (await tx.selectFrom('redemptions').select('id').where('id', '=', id).executeTakeFirst()) return id;

  const offered = tx
    .selectFrom('coupons')
    .selectAll()
    .where((coupon) => coupon.and({ id: couponId, status: 'published' }));
  const coupon = await context.db.forUpdate(offered).executeTakeFirstOrThrow(() => notFound('coupon'));
  const store = await tx
    .selectFrom('stores')
    .select('name')
    .where((row) => row.and({ id: coupon.store_id, status: 'published' }))
    .executeTakeFirstOrThrow(() => notFound('coupon'));
  if (coupon.cost !== cost)
    throw new ApiError(409, 'price_changed', 'The price has changed.', { cost: coupon.cost });
  if (changes.member(memberId).balance < cost) throw notEnoughPoints();
  await moveStock(context, tx, couponId, -1);
  const open = await tx
    .selectFrom('redemptions')
    .select('id')
    .where('member_id', '=', memberId)
    .where('status', 'in', ['issued', 'held'])
    .execute();
  if (open.length >= (await readCampusSettings(tx)).maxOpenCoupons)
    throw new ApiError(409, 'too_many_coupons', 'Use one of your open coupons first.');

  const issued = {
    id,
    member_id: memberId,
    coupon_id: couponId,
    store_id: coupon.store_id,
    store_name: store.name,
    item: coupon.item,
    cost,
    cash_cents: coupon.cash_cents,
  };
  const row = await tx
    .insertInto('redemptions')
    .values({
      ...issued,
      code: newCode(CODE_LENGTH),
      status: 'issued',
      issued_at: now,
      expires_at: now + coupon.valid_days * DAY,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await postPoints(changes, [{ memberId, reason: 'redeem', refId: id, delta: -cost, label: itemOf(coupon) }]);
  showToMember(changes, row);
  return id;
}
