import type { Measurement } from '../records/index.ts';
import { daysBetween, type IsoDate } from '../time/index.ts';
import { missionDays, type Mission } from './mission.ts';

/** Each campus day's total. */
export type CheckIns = Record<IsoDate, number>;

/** Multiplies first, in integers: 90 points at 7 of 10 days is 63, where a rate of 0.7 would give 62. */
export const missionPayout = (maxPoints: number, daysMet: number, missionDays: number): number =>
  missionDays > 0 ? Math.floor((maxPoints * Math.min(daysMet, missionDays)) / missionDays) : 0;

export const countDaysMet = (checkIns: CheckIns, dailyTarget: number): number =>
  Object.values(checkIns).filter((total) => total >= dailyTarget).length;

/** Rounded down, so that 100 means every day. */
export const percentMet = (daysMet: number, possibleDays: number): number =>
  missionPayout(100, daysMet, possibleDays);

export interface OwnProgress {
  days: number;
  daysMet: number;
  percent: number;
  metToday: boolean;
  pointsSoFar: number;
  /** The payout if every day that is still open is met. */
  reachablePoints: number;
}

/** The rate is counted over the whole mission, however late the member joined. */
export function ownProgress(mission: Mission, checkIns: CheckIns, today: IsoDate): OwnProgress {
  const days = missionDays(mission);
  const daysMet = countDaysMet(checkIns, mission.dailyTarget);
  const metToday = (checkIns[today] ?? 0) >= mission.dailyTarget;
  const openDays = Math.max(0, Math.min(days, daysBetween(today, mission.endDate) + 1) - Number(metToday));
  return {
    days,
    daysMet,
    percent: percentMet(daysMet, days),
    metToday,
    pointsSoFar: missionPayout(mission.maxPoints, daysMet, days),
    reachablePoints: missionPayout(mission.maxPoints, daysMet + openDays, days),
  };
}

/** What a day's records add up to as a check-in. A reading counts as one, whatever its value. */
export const totalOfRecords = (records: readonly Measurement[]): number =>
  records.reduce((total, record) => {
    if (record.type === 'activity') return total + record.minutes;
    return total + (record.type === 'medication' && record.status === 'skipped' ? 0 : 1);
  }, 0);
