import {
  changeStock,
  checkCode,
  downloadStatement,
  listCatalogue,
  markUsed,
  redeemCoupon,
  saveCoupon,
  saveStore,
} from '@campus/contract/coupons';
import { DAY } from '@campus/domain/time';
import { expect, test } from 'vitest';
import { campusForTest, english, offer, outcome, publishCoupon } from '../../testing/index.ts';
import { findProblems } from '../operations/index.ts';
import { expireDue } from './index.ts';

async function setUp(stock, more) {
  const campus = await campusForTest();
  const operator = await campus.staff();
  await publishCoupon(operator.api, stock, more);
  const rich = async (points) => {
    const member = await campus.member();
    await member.grant(points);
    return member;
  };
  return {
    campus,
    operator,
    rich,
    clerk: await campus.staff('clerk', 'cafe'),
    issued: () => campus.context.db.read.selectFrom('redemptions').selectAll().execute(),
  };
}
const redeem = (member, requestId, cost = 50) =>
  member.api(redeemCoupon, { params: { id: 'cup' }, body: { requestId, cost } });

test('200 simultaneous redemptions of a stock of 10 issue exactly 10', async () => {
  const { campus, rich, issued } = await setUp(10);
  const members = await Promise.all(Array.from({ length: 100 }, () => rich(100)));
  const results = await Promise.all(
    members.flatMap((member) => ['a', 'b'].map((id) => outcome(redeem(member, id)))),
  );
  expect([
    results.filter((result) => result === 'ok').length,
    results.filter((result) => result === 'out_of_stock').length,
    (await issued()).length,
  ]).toEqual([10, 190, 10]);
  expect(await findProblems(campus.context)).toEqual([]);
});

test('balance comes before stock, a changed price asks again, a retry gives the first coupon, and ten may be open', async () => {
  const { operator, rich } = await setUp(0);
  const [poor, member] = [await rich(40), await rich(1000)];
  expect([
    await outcome(redeem(poor, 'a')),
    await outcome(redeem(member, 'a')),
    await outcome(redeem(member, 'a', 45)),
  ]).toEqual(['not_enough_points', 'out_of_stock', 'price_changed']);
  for (const requestId of ['more', 'more'])
    await operator.api(changeStock, { params: { id: 'cup' }, body: { requestId, delta: 20 } });
  expect(await redeem(member, 'a')).toEqual(await redeem(member, 'a'));
  for (let count = 1; count < 10; count++) await redeem(member, `n${count}`);
  expect([
    await outcome(redeem(member, 'z')),
    await member.balance(),
    (await operator.api(listCatalogue)).coupons[0].stock,
  ]).toEqual(['too_many_coupons', 500, 10]);
});

test("a clerk's confirmation racing expiry never both serves and refunds", async () => {
  const { campus, clerk, rich, issued } = await setUp(40);
  for (const member of await Promise.all(Array.from({ length: 40 }, () => rich(50))))
    await redeem(member, 'a');
  campus.clock.advance(7 * DAY - 1);
  // Another server, whose clock is already past the expiry.
  const ahead = { ...campus.context, clock: { now: () => campus.clock.now() + 2 } };
  const rows = await issued();
  const confirm = ({ code }) => clerk.api(checkCode, { body: { code, confirmation: 'c' } });
  const early = await Promise.all(rows.slice(0, 5).map(confirm));
  const [raced] = await Promise.all([
    Promise.all(rows.slice(5).map(confirm)),
    expireDue(ahead),
    expireDue(ahead),
  ]);
  const refunded = new Set(
    (
      await campus.context.db.read
        .selectFrom('ledger')
        .select('ref_id')
        .where('reason', '=', 'refund')
        .execute()
    ).map(({ ref_id }) => ref_id),
  );
  expect([...early, ...raced].map(({ verdict }) => verdict)).toEqual(
    rows.map(({ id }) => (refunded.has(id) ? 'expired' : 'confirmed')),
  );
  expect(await findProblems(campus.context)).toEqual([]);
});

test("the store's verdicts, and a statement at the issued price whose text cannot run", async () => {
  const { campus, operator, clerk, rich, issued } = await setUp(5, { item: english('=SUM(A1)') });
  const member = await rich(100);
  const { redemptionId } = await redeem(member, 'a');
  const [{ code }] = await issued();
  await operator.api(saveCoupon, { params: { id: 'cup' }, body: { ...offer, cashCents: 1 } });
  await operator.api(saveStore, { params: { id: 'other' }, body: { name: 'Other', status: 'published' } });
  const ask = async ({ api }, typed, confirmation) =>
    (await api(checkCode, { body: { code: typed, confirmation } })).verdict;
  expect([
    await ask(await campus.staff('clerk', 'other'), code, 'x'),
    await ask(clerk, 'nonsense'),
    await ask(clerk, [...code.toLowerCase()].join(' ')),
    await ask(clerk, code, 'one'),
    await ask(clerk, code, 'one'),
    await ask(clerk, code, 'two'),
  ]).toEqual(['otherStore', 'unknown', 'valid', 'confirmed', 'confirmed', 'used']);
  const csv = await operator.api(downloadStatement, { params: { id: 'cafe' }, query: { month: '2027-01' } });
  expect(csv.split('\r\n').slice(1)).toEqual([
    "카페,2027-01-04,'=SUM(A1),,1,2500,2500",
    '카페,Total 합계,,,1,,2500',
    '',
  ]);
  expect(csv[0]).toBe('\uFEFF');

  const late = (await redeem(member, 'b')).redemptionId;
  campus.clock.advance(7 * DAY);
  expect(
    await Promise.all([redemptionId, late].map((id) => outcome(member.api(markUsed, { params: { id } })))),
  ).toEqual(['ok', 'coupon_expired']);
});
