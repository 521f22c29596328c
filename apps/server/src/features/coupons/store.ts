import { checkCode, getStoreDay, type Verdict } from '@campus/contract/coupons';
import { plainCode } from '@campus/domain/codes';
import { dayInZone } from '@campus/domain/time';
import type { Context } from '../../platform/context.ts';
import { endpoint, type Endpoint } from '../../platform/http/endpoint.ts';
import { audit } from '../staff/index.ts';
import { itemOf } from './catalogue.ts';
import { salesBetween, totalOf } from './sales.ts';
import { useUp, withOwners } from './settling.ts';
import type { RedemptionRow } from './tables.ts';

function verdictOn(
  row: RedemptionRow | undefined,
  storeId: string,
  now: number,
  confirmation?: string,
): Verdict {
  if (!row) return { verdict: 'unknown' };
  const about = { item: itemOf(row), storeName: row.store_name };
  if (row.store_id !== storeId) return { verdict: 'otherStore', ...about };
  if (row.status === 'used')
    return {
      verdict: row.confirmation === confirmation ? 'confirmed' : 'used',
      ...about,
      usedAt: row.used_at ?? undefined,
    };
  return {
    verdict: row.status === 'issued' ? (row.expires_at > now ? 'valid' : 'expired') : row.status,
    ...about,
  };
}

export function storeEndpoints(context: Context): Endpoint[] {
  const { db, clock, config } = context;
  return [
    endpoint(getStoreDay, async ({ caller: { store_id } }) => {
      const today = dayInZone(clock.now(), config.CAMPUS_TIME_ZONE);
      return {
        ...(await db.read
          .selectFrom('stores')
          .select('name')
          .where('id', '=', store_id)
          .executeTakeFirstOrThrow()),
        usedToday: totalOf(await salesBetween(db.read, store_id ?? '', today, today)).used,
      };
    }),
    endpoint(checkCode, async ({ body: { code, confirmation }, caller }) => {
      const find = (): Promise<RedemptionRow | undefined> =>
        db.read.selectFrom('redemptions').selectAll().where('code', '=', plainCode(code)).executeTakeFirst();
      const row = await find();
      if (!confirmation || row?.store_id !== caller.store_id)
        return verdictOn(row, caller.store_id, clock.now());
      await withOwners(context, [row], async (changes) => {
        if (await useUp(changes, row.id, confirmation))
          await audit(context, changes.tx, caller, { action: 'coupon.confirm', subject: row.id });
      });
      return verdictOn(await find(), caller.store_id, clock.now(), confirmation);
    }),
  ];
}
