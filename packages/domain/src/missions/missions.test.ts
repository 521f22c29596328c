import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { missionDays, missionPayout, missionPhase, ownProgress, totalOfRecords } from './index.ts';

const mission = { startDate: '2026-03-01', endDate: '2026-03-10', dailyTarget: 30, maxPoints: 100 };

test('payouts are exact', () => {
  expect([missionPayout(100, 7, 10), missionPayout(90, 7, 10), missionPayout(100, 29, 50)]).toEqual([
    70, 63, 58,
  ]);
  const upTo = (max) => fc.integer({ min: 1, max });
  fc.assert(
    fc.property(upTo(100_000), upTo(366), upTo(366), (points, a, b) => {
      const [met, days] = [Math.min(a, b), Math.max(a, b)];
      expect(missionPayout(points, met, days)).toBe(Number((BigInt(points) * BigInt(met)) / BigInt(days)));
    }),
  );
});

test('both end dates count, across a daylight-saving change too', () => {
  expect(missionDays(mission)).toBe(10);
  expect(
    ['2026-02-28', '2026-03-01', '2026-03-10', '2026-03-11'].map((day) => missionPhase(mission, day)),
  ).toEqual(['upcoming', 'active', 'active', 'closed']);
});

test('what can still be reached counts only the days that are open', () => {
  const reachable = (checkIns, today) => ownProgress(mission, checkIns, today).reachablePoints;
  expect([reachable({}, '2026-02-01'), reachable({}, '2026-03-07'), reachable({}, '2026-03-11')]).toEqual([
    100, 40, 0,
  ]);
  expect(ownProgress(mission, { '2026-03-06': 29, '2026-03-07': 30 }, '2026-03-07')).toMatchObject({
    daysMet: 1,
    pointsSoFar: 10,
    reachablePoints: 40,
  });
});

test('records prefill minutes or a count, never a reading', () => {
  expect(
    totalOfRecords([
      { type: 'activity', minutes: 20 },
      { type: 'activity', minutes: 15 },
    ]),
  ).toBe(35);
  expect(totalOfRecords([{ type: 'weight', value1: 70 }])).toBe(1);
  expect(totalOfRecords([{ type: 'medication', status: 'skipped' }])).toBe(0);
});
