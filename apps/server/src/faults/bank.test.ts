import { measurements } from '@campus/contract/records';
import { addDays, dayInZone, HOUR } from '@campus/domain/time';
import { expect, onTestFinished, test } from 'vitest';
import { openCampus } from '../campus.ts';
import { expireDue, redeem, useUp } from '../features/coupons/index.ts';
import { closeDueMissions, join, setTodaysTotal, storeMission } from '../features/missions/index.ts';
import { findProblems } from '../features/operations/index.ts';
import { applyPushes, changeMembers } from '../features/sync/index.ts';
import type { Context } from '../platform/context.ts';
import { seededRandom } from '../platform/random.ts';
import { addCrowd } from '../testing/crowd.ts';
import { campusForTest, outcome, publishCoupon, SOAK, walk } from '../testing/index.ts';

const OPERATIONS = SOAK ? 100_000 : 1500;
const AT_ONCE = 16;

/** Earns, redeems, uses, expires and closes at once, on two servers where the database allows. Gives what does not add up. */
async function runBank(operations: number, sabotage = (context: Context) => context): Promise<string[]> {
  const campus = await campusForTest();
  const { context, clock } = campus;
  const second =
    context.db.name === 'postgres'
      ? await openCampus({ config: context.config, clock, mailer: campus.mailbox })
      : context;
  if (second !== context) onTestFinished(() => second.db.close());
  const servers = [context, second].map(sabotage);
  await publishCoupon((await campus.staff()).api, Math.ceil(operations / 30), { cost: 6, validDays: 1 });
  const members = await addCrowd(context, 12);
  const random = seededRandom(8);
  const [issued, served, missions] = [[], new Set(), new Set()];
  let next = 0;

  async function operate(step: number): Promise<unknown> {
    const [server, { id }, roll] = [random.pick(servers), random.pick(members), random.int(100)];
    const today = dayInZone(clock.now(), 'Asia/Seoul');
    if (step % 8 === 0) clock.advance(HOUR);
    if (roll < 35) {
      const data = { type: 'weight', value1: 70, takenAt: 0, loggedAt: clock.now() };
      return applyPushes(server, [
        {
          memberId: id,
          deviceId: 'd',
          changes: [{ entry: step, collection: measurements.name, id: `r${step >> 1}`, stamp: 1, data }],
        },
      ]);
    }
    if (roll < 60)
      return issued.push([
        id,
        await changeMembers(server, [id], (changes) =>
          redeem(changes, id, 'cup', { requestId: `q${step >> 2}`, cost: 6 }),
        ),
      ]);
    if (roll < 72 && issued.length > 0) {
      const [owner, coupon] = random.pick(issued.slice(-40));
      return (
        (await changeMembers(server, [owner], (changes) => useUp(changes, coupon, null))) &&
        served.add(coupon)
      );
    }
    if (roll < 80) return expireDue(server);
    if (roll < 85) return closeDueMissions(server);
    if (!missions.has(today)) {
      missions.add(today);
      return server.db.write((tx) =>
        storeMission(server, tx, {
          id: today,
          status: 'published',
          mission: { ...walk, maxPoints: 8, startDate: today, endDate: addDays(today, 1) },
        }),
      );
    }
    await changeMembers(server, [id], (changes) => join(changes, id, today));
    return changeMembers(server, [id], (changes) =>
      setTodaysTotal(changes, id, today, { day: today, total: 1 }),
    );
  }

  const refusals = new Set();
  await Promise.all(
    Array.from({ length: AT_ONCE }, async () => {
      while (next < operations) refusals.add(await outcome(operate(next++)));
    }),
  );
  clock.advance(100 * HOUR);
  await Promise.all(servers.flatMap((server) => [expireDue(server), closeDueMissions(server)]));

  const ledger = await context.db.read.selectFrom('ledger').selectAll().execute();
  const byReason = Map.groupBy(ledger, ({ reason }) => reason);
  const coupons = new Set(issued.map(([, coupon]) => coupon));
  const earners = await context.db.read
    .selectFrom('participations')
    .select('member_id')
    .where('days_met', '>', 0)
    .execute();
  const expected = [
    'ok',
    'not_enough_points',
    'out_of_stock',
    'too_many_coupons',
    'not_today',
    'not_found',
    'mission_ended',
  ];
  expect(
    ['record', 'redeem', 'refund', 'mission'].map((reason) => byReason.get(reason)?.length > 5),
  ).not.toContain(false);
  return [
    ...(await findProblems(context)),
    ...[...refusals].filter((code) => !expected.includes(code)),
    byReason.get('redeem').length !== coupons.size && 'a coupon was not paid for exactly once',
    (byReason.get('refund').length !== coupons.size - served.size ||
      byReason.get('refund').some(({ ref_id }) => served.has(ref_id))) &&
      'a coupon was not either served or refunded',
    byReason.get('mission').length !== earners.length && 'a mission did not pay exactly once',
    [...Map.groupBy(byReason.get('record'), ({ member_id, day }) => member_id + day).values()].some(
      ({ length }) => length > 5,
    ) && 'a day paid more than five records',
  ].filter(Boolean);
}

test('balances equal the ledger, stock is conserved, and nothing pays twice', async () => {
  expect(await runBank(OPERATIONS)).toEqual([]);
});

test('the bank test fails without transactions', async () => {
  expect(
    await runBank(1500, (context) => ({
      ...context,
      db: { ...context.db, write: (work) => work(context.db.writer) },
    })),
  ).not.toEqual([]);
});
