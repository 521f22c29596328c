import * as z from 'zod';
import { DAY, type Instant } from './clock.ts';

/** `YYYY-MM-DD`: a day on the calendar, in no time zone. */
export type IsoDate = string;

export const isoDateSchema = z.iso.date();

export const dayNumber = (date: IsoDate): number => Date.parse(`${date}T00:00:00Z`) / DAY;

/** Records come in runs of one day, and writing out a date is slow. */
let lastWritten = { days: NaN, date: '' };

export function fromDayNumber(days: number): IsoDate {
  if (days !== lastWritten.days)
    lastWritten = { days, date: new Date(days * DAY).toISOString().slice(0, 10) };
  return lastWritten.date;
}

export const addDays = (date: IsoDate, days: number): IsoDate => fromDayNumber(dayNumber(date) + days);

export const daysBetween = (from: IsoDate, to: IsoDate): number => dayNumber(to) - dayNumber(from);

export const yearOf = (date: IsoDate): number => Number(date.slice(0, 4));

/** 0 is Monday, 6 is Sunday. */
export const weekdayOf = (date: IsoDate): number => (((dayNumber(date) + 3) % 7) + 7) % 7;

export const weekStartOf = (date: IsoDate): IsoDate => addDays(date, -weekdayOf(date));

/** Every date from `first` to `last`, both included. */
export const eachDay = (first: IsoDate, last: IsoDate): IsoDate[] =>
  Array.from({ length: Math.max(0, daysBetween(first, last) + 1) }, (_, index) => addDays(first, index));

/** The date on this device's own calendar. */
export const localDay = (instant: Instant): IsoDate =>
  fromDayNumber(Math.floor((instant - new Date(instant).getTimezoneOffset() * 60_000) / DAY));

/** The instant at which this device's clock shows `time` (`HH:MM`) on `date`. */
export function localInstant(date: IsoDate, time = '00:00'): Instant {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  return new Date(year, month - 1, day, hour, minute).getTime();
}

/** `HH:MM` on this device's clock. */
export const localTime = (instant: Instant): string =>
  new Date(instant - new Date(instant).getTimezoneOffset() * 60_000).toISOString().slice(11, 16);

export const timeOfDaySchema = z.iso.time({ precision: -1 });
