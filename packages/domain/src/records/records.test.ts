import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { joinedRuns, roundTicks } from '../charts/index.ts';
import {
  meanOf,
  measurementLimits,
  measurementSchema,
  safetyAdvice,
  shownLimits,
  toShown,
  toStored,
  totalsOf,
} from './index.ts';

const accepts = (record) => measurementSchema.safeParse({ takenAt: 0, context: 'none', ...record }).success;

test('limits are inclusive', () => {
  expect([19.9, 20, 300, 300.1].map((value1) => accepts({ type: 'weight', value1 }))).toEqual([
    false,
    true,
    true,
    false,
  ]);
  expect([19, 20, 600, 650].map((value1) => accepts({ type: 'glucose', value1 }))).toEqual([
    false,
    true,
    true,
    false,
  ]);
  expect(
    [
      [260, 160],
      [60, 30],
      [80, 80],
      [261, 80],
    ].map(([value1, value2]) => accepts({ type: 'bp', value1, value2 })),
  ).toEqual([true, true, false, false]);
  expect([0, 1, 600, 601].map((minutes) => accepts({ type: 'activity', minutes }))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test('a value reads back as it was typed, and the stated limits can be typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 12, max: 6600 }), fc.constantFrom('lb', 'mmol/L'), (tenths, unit) => {
      expect(toShown(toStored(tenths / 10, unit), unit)).toBe(tenths / 10);
    }),
  );
  expect(shownLimits(measurementLimits.weight, 'lb')).toEqual({ min: 44.1, max: 661.3 });
  expect(shownLimits(measurementLimits.glucose, 'mmol/L')).toEqual({ min: 1.2, max: 33.3 });
});

test('advice begins at its thresholds', () => {
  expect(
    [
      [179, 119],
      [180, 80],
      [150, 120],
      [90, 60],
      [89, 60],
    ].map(([value1, value2]) => safetyAdvice({ type: 'bp', value1, value2 })),
  ).toEqual([undefined, 'pressureHigh', 'pressureHigh', undefined, 'pressureLow']);
  expect([53, 54, 69, 70, 299, 300].map((value1) => safetyAdvice({ type: 'glucose', value1 }))).toEqual([
    'glucoseUrgentLow',
    'glucoseLow',
    'glucoseLow',
    undefined,
    undefined,
    'glucoseHigh',
  ]);
});

test('fasting and post-meal readings are never averaged together', () => {
  const totals = totalsOf(
    [90, 100]
      .map((value1) => ({ type: 'glucose', context: 'fasting', value1 }))
      .concat({ type: 'glucose', context: 'postMeal', value1: 160 }),
  );
  expect(['fasting', 'postMeal', 'none'].map((context) => meanOf(totals, context))).toEqual([
    95,
    160,
    undefined,
  ]);
});

test('an axis covers its values in a few round steps', () => {
  expect(roundTicks(72, 118)).toEqual([60, 80, 100, 120]);
  fc.assert(
    fc.property(fc.integer({ min: -500, max: 5000 }), fc.nat(5000), (low, span) => {
      const ticks = roundTicks(low / 10, (low + span) / 10);
      expect(
        ticks[0] <= low / 10 && ticks.at(-1) >= (low + span) / 10 && ticks.length >= 2 && ticks.length <= 6,
      ).toBe(true);
    }),
  );
});

test('only neighbouring points are joined', () => {
  const runs = (years) =>
    joinedRuns(
      years.map((x) => ({ x, y: 1 })),
      1,
    ).map((run) => run.map(({ x }) => x));
  expect([runs([2019, 2021, 2024]), runs([2019, 2020, 2022, 2023])]).toEqual([
    [],
    [
      [2019, 2020],
      [2022, 2023],
    ],
  ]);
});
