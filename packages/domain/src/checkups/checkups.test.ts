import { expect, test } from 'vitest';
import {
  defaultRanges,
  driftsOf,
  estimatedGfr,
  flaggedIndicators,
  flagOf,
  metabolicSigns,
  rangeTableSchema,
  trendOf,
  withoutKnown,
} from './index.ts';

const lens = (more = {}) => ({ ranges: defaultRanges, sex: 'female', glucoseUnit: 'mg/dL', ...more });
const series = (code, values) =>
  values.map((value, index) => ({ date: `${2020 + index}-05-01`, values: { [code]: value } }));

test('a flag follows the value as it is shown', () => {
  expect([99.4, 99.5, 125.5, 69.4].map((value) => flagOf(lens(), 'GLU', value))).toEqual([
    undefined,
    { direction: 'high', seeClinician: false },
    { direction: 'high', seeClinician: true },
    { direction: 'low', seeClinician: false },
  ]);
  expect(flagOf(lens({ glucoseUnit: 'mmol/L' }), 'GLU', 99.6)).toBeUndefined();
  expect(rangeTableSchema.safeParse(defaultRanges).success).toBe(true);
});

test('ranges can be one-sided and depend on sex', () => {
  expect([flagOf(lens(), 'HDL', 120), flagOf(lens(), 'HDL', 39)]).toEqual([
    undefined,
    { direction: 'low', seeClinician: true },
  ]);
  expect(
    ['female', 'male', 'unspecified'].map((sex) => flagOf(lens({ sex }), 'WAIST', 87)?.direction),
  ).toEqual(['high', undefined, undefined]);
});

test("a trend has ten years at most, ends at the latest checkup, and takes each year's latest value", () => {
  const checkups = [
    ['2024-01-01', { SBP: 120 }],
    ['2020-11-01', { GLU: 95 }],
    ['2020-02-01', { GLU: 90 }],
    ['2014-12-31', { GLU: 80 }],
  ].map(([date, values]) => ({ date, values }));
  expect(trendOf(checkups, 'GLU')).toMatchObject({
    firstYear: 2015,
    lastYear: 2024,
    points: [{ date: '2020-11-01', value: 95 }],
  });
});

test('glucose that may not be fasting stays out of facts and findings', () => {
  const checkup = { date: '2024-01-01', values: { GLU: 140, TG: 160, SBP: 131, HDL: 70, WAIST: 70 } };
  expect(flaggedIndicators([{ ...checkup, fastingUnknown: true }], lens()).map(({ code }) => code)).toEqual([
    'SBP',
    'TG',
  ]);
  expect(
    [checkup, { ...checkup, fastingUnknown: true }, { values: { TG: 90, HDL: 70, GLU: 90 } }].map(
      (one) => metabolicSigns(one, 'female').verdict,
    ),
  ).toEqual(['met', 'unknown', 'notMet']);
});

test('a drift is three or more checkups towards the nearer limit', () => {
  const drift = (code, values) => driftsOf(series(code, values), lens());
  expect(drift('GLU', [95, 88, 92, 97])).toEqual([{ code: 'GLU', rising: true, checkups: 3 }]);
  expect(drift('HDL', [80, 72, 66, 61])).toEqual([{ code: 'HDL', rising: false, checkups: 4 }]);
  expect(
    [
      drift('GLU', [92, 97]),
      drift('GLU', [98, 94, 90]),
      drift('HDL', [61, 66, 72]),
      drift('SBP', [110, 110, 110]),
    ].flat(),
  ).toEqual([]);
});

test('eGFR matches the published examples', () => {
  expect([
    Math.round(estimatedGfr(1, 50, 'female')),
    Math.round(estimatedGfr(1.5, 43, 'female')),
    estimatedGfr(1, 17, 'male'),
  ]).toEqual([69, 44, undefined]);
});

test('known values are not taken twice', () => {
  expect(
    withoutKnown(
      [{ date: '2024-01-01', values: { GLU: 90, TG: 100 } }],
      [{ date: '2024-01-01', values: { GLU: 90 } }],
    ),
  ).toEqual([{ date: '2024-01-01', values: { TG: 100 } }]);
});
