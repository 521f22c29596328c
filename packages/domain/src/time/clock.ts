import * as z from 'zod';

/** Milliseconds since 1970, UTC. */
export type Instant = number;

export interface Clock {
  now(): Instant;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
/** A duration. To step through dates use `addDays`, since a local day can have 23 or 25 hours. */
export const DAY = 24 * HOUR;

export const instantSchema = z
  .int()
  .min(Date.UTC(1900, 0, 1))
  .max(Date.UTC(9999, 0, 1));
