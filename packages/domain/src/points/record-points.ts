import { DAY, dayInZone, type Instant, type IsoDate } from '../time/index.ts';

export const POINTS_PER_RECORD = 2;
export const EARNING_RECORDS_PER_DAY = 5;
const LONGEST_DELAY = 7 * DAY;

export interface RecordTimes {
  loggedAt: Instant;
  arrivedAt: Instant;
  onboardedAt: Instant;
}

/** The campus day whose slots a record uses. A device's clock cannot reach days outside these bounds. */
export function earningDay({ loggedAt, arrivedAt, onboardedAt }: RecordTimes, timeZone: string): IsoDate {
  return dayInZone(Math.min(arrivedAt, Math.max(loggedAt, onboardedAt, arrivedAt - LONGEST_DELAY)), timeZone);
}
