import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  dayInZone,
  daysBetween,
  eachDay,
  HOUR,
  instantInZone,
  startOfDayInZone,
  weekdayOf,
  weekStartOf,
} from './index.ts';

const zones = fc.constantFrom(
  'Asia/Seoul',
  'America/New_York',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'UTC',
);
const instants = fc.integer({ min: Date.UTC(2000, 0, 1), max: Date.UTC(2037, 0, 1) });

test('the day in a zone agrees with Intl', () => {
  fc.assert(
    fc.property(instants, zones, (instant, timeZone) => {
      expect(dayInZone(instant, timeZone)).toBe(new Date(instant).toLocaleDateString('sv', { timeZone }));
    }),
  );
});

test.each(['America/New_York', 'America/Santiago', 'Asia/Seoul'])(
  'every day of a year in %s starts where the last ends',
  (zone) => {
    for (const day of eachDay('2026-01-01', '2026-12-31')) {
      const start = startOfDayInZone(day, zone);
      expect([dayInZone(start - 1, zone), dayInZone(start, zone)]).toEqual([addDays(day, -1), day]);
    }
  },
);

test('daylight saving gives days of 23 and 25 hours', () => {
  const hours = (day) =>
    (startOfDayInZone(addDays(day, 1), 'America/New_York') - startOfDayInZone(day, 'America/New_York')) /
    HOUR;
  expect([hours('2026-03-08'), hours('2026-11-01')]).toEqual([23, 25]);
});

test('a repeated time is its first occurrence and a skipped one moves forward', () => {
  expect(instantInZone(Date.UTC(2026, 10, 1, 1, 30), 'America/New_York')).toBe(
    Date.parse('2026-11-01T01:30-04:00'),
  );
  expect(instantInZone(Date.UTC(2026, 2, 8, 2, 30), 'America/New_York')).toBe(
    Date.parse('2026-03-08T03:30-04:00'),
  );
});

test('weeks start on Monday', () => {
  expect([weekdayOf('2027-01-04'), weekdayOf('2027-01-10'), weekdayOf('1961-01-02')]).toEqual([0, 6, 0]);
  expect(weekStartOf('2027-01-03')).toBe('2026-12-28');
  expect(daysBetween('2024-02-28', '2024-03-01')).toBe(2);
});
