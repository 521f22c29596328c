import { ApiError } from '@campus/contract';
import {
  changeStock,
  listCatalogue,
  markUsed,
  redeemCoupon,
  saveCoupon,
  saveStore,
  settleHeld,
} from '@campus/contract/coupons';
import type { Feature } from '../../platform/context.ts';
import { endpoint } from '../../platform/http/endpoint.ts';
import { notFound } from '../../platform/http/errors.ts';
import { audit, audited } from '../staff/index.ts';
import { changeMembers } from '../sync/index.ts';
import { readCatalogue, restock, storeCoupon, storeStore } from './catalogue.ts';
import { redeem } from './redeeming.ts';
import { salesProblems } from './sales.ts';
import { expireDue, giveBack, holdOpen, settle, useUp, withOwners } from './settling.ts';
import { statementEndpoints } from './statements.ts';
import { stockProblems } from './stock-check.ts';
import { storeEndpoints } from './store.ts';

export { storeCoupon, storeStore } from './catalogue.ts';
export { redeem } from './redeeming.ts';
export { expireDue, useUp } from './settling.ts';

export const couponsFeature: Feature = {
  name: 'coupons',
  jobs: [{ name: 'expire-coupons', schedule: '* * * * *', run: expireDue }],
  onMemberPurge: giveBack,
  afterRestore: holdOpen,
  check: async (db) => [...(await stockProblems(db)), ...(await salesProblems(db))],
  endpoints: (context) => [
    ...storeEndpoints(context),
    ...statementEndpoints(context),
    endpoint(redeemCoupon, async ({ params, body, caller }) => ({
      redemptionId: await changeMembers(context, [caller.id], (changes) =>
        redeem(changes, caller.id, params.id, body),
      ),
    })),
    endpoint(markUsed, ({ params: { id }, caller }) =>
      changeMembers(context, [caller.id], async (changes) => {
        const { status } = await changes.tx
          .selectFrom('redemptions')
          .select('status')
          .where((row) => row.and({ id, member_id: caller.id }))
          .executeTakeFirstOrThrow(() => notFound('coupon'));
        if (status !== 'used' && !(await useUp(changes, id, null)))
          throw new ApiError(
            409,
            status === 'held' ? 'coupon_held' : 'coupon_expired',
            'This coupon cannot be used now.',
          );
        return {};
      }),
    ),
    endpoint(listCatalogue, () => readCatalogue(context.db.read)),
    endpoint(saveStore, ({ params: { id }, body, caller }) =>
      audited(
        context,
        caller,
        { action: 'store.save', subject: id, detail: `${body.name}, ${body.status}` },
        (tx) => storeStore(context, tx, id, body),
      ),
    ),
    endpoint(saveCoupon, ({ params: { id }, body, caller }) =>
      audited(
        context,
        caller,
        {
          action: 'coupon.save',
          subject: id,
          detail: `${body.item.en || body.item.ko}, ${body.cost} points, price ${body.cashCents / 100}, ${body.status}`,
        },
        (tx) => storeCoupon(context, tx, id, body, body.firstStock),
      ),
    ),
    endpoint(changeStock, ({ params: { id }, body, caller }) =>
      audited(context, caller, { action: 'coupon.stock', subject: id, detail: String(body.delta) }, (tx) =>
        restock(context, tx, id, body),
      ),
    ),
    endpoint(settleHeld, async ({ body: { ids, wereUsed }, caller }) => {
      const held = await context.db.read
        .selectFrom('redemptions')
        .selectAll()
        .where('id', 'in', ['', ...ids])
        .execute();
      await withOwners(context, held, async (changes) => {
        await settle(changes, held, wereUsed);
        await audit(context, changes.tx, caller, {
          action: wereUsed ? 'held.used' : 'held.release',
          detail: String(held.length),
        });
      });
      return {};
    }),
  ],
};
