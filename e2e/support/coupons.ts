import type { Api } from '@campus/contract';
import { listCatalogue, redeemCoupon } from '@campus/contract/coupons';
import { setDemoBalance } from '@campus/contract/demo';
import { sync, SYNC_PROTOCOL } from '@campus/contract/sync';
import type { Demo } from './campus.ts';

/** The code of a coupon that a new member has just bought. */
export async function issueCoupon(campus: Demo, operator: Api, name: string): Promise<string> {
  const { id, cost } = (await operator(listCatalogue)).coupons.find(({ item }) => item.en === name);
  const member = await campus.member('buyer@example.edu');
  await campus.api(setDemoBalance, { body: { email: 'buyer@example.edu', balance: cost } });
  await member.api(redeemCoupon, { params: { id }, body: { requestId: 'once', cost } });
  const pulled = await member.api(sync, {
    body: { protocol: SYNC_PROTOCOL, accountId: member.id, deviceId: 'phone', cursor: null, changes: [] },
  });
  return /"code":"(\w+)"/.exec(JSON.stringify(pulled))[1];
}
