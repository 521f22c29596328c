import { giveConsent, OWN_ROW_ID } from '@campus/contract/accounts';
import { adjustPoints } from '@campus/contract/adjustments';
import { changeCampusSettings, getCampusSettings } from '@campus/contract/campus';
import { checkups, getRanges, linkCheckups, saveRanges } from '@campus/contract/checkups';
import {
  checkCode,
  getStoreDay,
  listStatements,
  markUsed,
  redeemCoupon,
  redemptions,
  settleHeld,
} from '@campus/contract/coupons';
import { checkIn, joinMission } from '@campus/contract/missions';
import { responses } from '@campus/contract/questionnaires';
import { getRecommendations, recommendations } from '@campus/contract/recommendations';
import { measurements } from '@campus/contract/records';
import { DAY, HOUR, MINUTE } from '@campus/domain/time';
import { expect, test } from 'vitest';
import { runAllJobs } from './platform/jobs.ts';
import { campusForTest, outcome, publishCoupon, publishMission } from './testing/index.ts';

const redeem = async ({ api }, requestId) =>
  (await api(redeemCoupon, { params: { id: 'cup' }, body: { requestId, cost: 50 } })).redemptionId;

test("points, check-ins, the till's count and statements turn over at the campus's midnight", async () => {
  const campus = await campusForTest();
  campus.clock.time = Date.parse('2027-01-31T23:59+09:00');
  const [{ api }, member] = [await campus.staff(), await campus.member()];
  await publishCoupon(api);
  await publishMission(api, { startDate: '2027-02-01', endDate: '2027-02-10' });
  const [clerk, device] = [await campus.staff('clerk', 'cafe'), await member.device()];
  await member.api(joinMission, { params: { id: 'walk' } });
  await member.grant(100);
  async function liveThrough(day) {
    for (let index = 0; index < 6; index++) {
      const record = { type: 'activity', minutes: 5, takenAt: 0, loggedAt: campus.clock.now() };
      await device.store.put(measurements, `${day}.${index}`, record);
    }
    await device.sync();
    await member.api(markUsed, { params: { id: await redeem(member, day) } });
    return [
      await member.balance(),
      await outcome(member.api(checkIn, { params: { id: 'walk' }, body: { day, total: 1 } })),
      (await clerk.api(getStoreDay)).usedToday,
      (await api(listStatements, { query: { month: day.slice(0, 7) } })).statements[0].used,
    ];
  }
  expect(await liveThrough('2027-01-31')).toEqual([60, 'mission_not_started', 1, 1]);
  campus.clock.advance(MINUTE);
  expect(await liveThrough('2027-02-01')).toEqual([20, 'ok', 1, 1]);
});

test('a late joiner is paid over the whole mission, and joining alone earns nothing', async () => {
  const campus = await campusForTest();
  await publishMission((await campus.staff()).api);
  campus.clock.advance(9 * DAY);
  const member = await campus.member();
  await member.api(joinMission, { params: { id: 'walk' } });
  await member.api(checkIn, { params: { id: 'walk' }, body: { day: '2027-01-13', total: 1 } });
  expect(await member.balance()).toBe(0);
  campus.clock.advance(12 * HOUR);
  await runAllJobs(campus.context);
  expect(await member.balance()).toBe(9);
});

test('a coupon that was open in a backup is neither used nor refunded until the operator says which', async () => {
  const campus = await campusForTest();
  const member = await campus.member();
  await publishCoupon((await campus.staff()).api);
  await member.grant(100);
  const [eaten, unused] = [await redeem(member, 'a'), await redeem(member, 'b')];
  for (const feature of campus.context.features) await feature.afterRestore?.(campus.context);
  const device = await member.device();
  await device.sync();
  const { code } = await device.store.get(redemptions, unused);
  expect(code).toMatch(/^[^\W_a-z01OILUV]{10}$/);

  campus.clock.advance(30 * DAY);
  await runAllJobs(campus.context);
  const [{ api }, clerk] = [await campus.staff(), await campus.staff('clerk', 'cafe')];
  const verdict = async (more) => (await clerk.api(checkCode, { body: { code, ...more } })).verdict;
  expect([await verdict({ confirmation: 'c' }), await member.balance()]).toEqual(['held', 0]);
  await api(settleHeld, { body: { ids: [eaten], wereUsed: true } });
  await api(settleHeld, { body: { ids: [eaten, unused], wereUsed: false } });
  expect(await verdict()).toBe('valid');
  campus.clock.advance(3 * DAY);
  await runAllJobs(campus.context);
  expect(await member.balance()).toBe(50);
});

test("the campus's ranges and coupon limit take effect, and a real campus has no sample provider", async () => {
  const campus = await campusForTest();
  const [{ api }, member] = [await campus.staff(), await campus.member()];
  const device = await member.device();
  await device.store.put(checkups, 'c', { date: '2026-05-01', source: 'manual', values: { GLU: 95 } });
  await device.sync();
  const firstReason = async () => {
    await member.api(getRecommendations, { body: { language: 'en', refresh: false } });
    await device.sync();
    return (await device.store.get(recommendations, OWN_ROW_ID)).items[0].reason.en;
  };
  expect(await firstReason()).not.toContain('glucose');
  await api(saveRanges, { body: { ...(await api(getRanges)), GLU: { male: {}, female: { high: 90 } } } });
  expect(await firstReason()).toContain('Fasting glucose was above range');

  await api(changeCampusSettings, { body: { ...(await api(getCampusSettings)), maxOpenCoupons: 1 } });
  await publishCoupon(api);
  await member.grant(100);
  await member.api(giveConsent, { params: { kind: 'checkupLinking' }, body: { version: 1 } });
  expect([
    await outcome(redeem(member, 'a')),
    await outcome(redeem(member, 'b')),
    await outcome(member.api(linkCheckups, { body: { onPhone: false } })),
  ]).toEqual(['ok', 'too_many_coupons', 'no_provider']);
});

test('a record may lie five minutes ahead, and neither checkups nor answers are taken from the future', async () => {
  const campus = await campusForTest();
  const { store, sync } = await (await campus.member()).device();
  const now = campus.clock.now();
  await store.put(measurements, 'ahead', { type: 'weight', value1: 70, takenAt: now + 5 * MINUTE });
  await store.put(measurements, 'record', { type: 'weight', value1: 70, takenAt: now + 5 * MINUTE + 1 });
  await store.put(checkups, 'checkup', { date: '2027-01-06', source: 'manual', values: { GLU: 95 } });
  const answers = { category: 'diet', version: 1, answers: {}, score: 0, level: 'risk' };
  await store.put(responses, 'answers', { ...answers, submittedAt: now + 2 * DAY });
  await sync();
  expect((await store.needsAttention()).map(({ id }) => id)).toEqual(['record', 'checkup', 'answers']);
});

test('an adjustment that is sent again with another amount is refused, not passed off as made', async () => {
  const campus = await campusForTest();
  const [{ api }, { email, balance }] = [await campus.staff(), await campus.member()];
  const adjust = (delta) =>
    outcome(api(adjustPoints, { body: { requestId: 'r', email, delta, note: 'Prize' } }));
  expect([await adjust(500), await adjust(50), await adjust(500), await balance()]).toEqual([
    'ok',
    'already_adjusted',
    'ok',
    500,
  ]);
});

test('a record with the longest id earns its points, and holds up nobody who syncs at the same moment', async () => {
  const campus = await campusForTest();
  const members = [await campus.member(), await campus.member()];
  const record = { type: 'weight', value1: 70, takenAt: 0, loggedAt: campus.clock.now() };
  const devices = await Promise.all(members.map((member) => member.device()));
  await devices[0].store.put(measurements, 'r'.repeat(160), record);
  await devices[1].store.put(measurements, 'r', record);
  await Promise.all(devices.map(({ sync }) => sync()));
  expect(await Promise.all(members.map(({ balance }) => balance()))).toEqual([2, 2]);
});
