import * as z from 'zod';
import { measurementTypes } from '../records/index.ts';
import { bilingualSchema } from '../text/index.ts';
import { daysBetween, isoDateSchema, type IsoDate } from '../time/index.ts';

export const missionLimits = { days: 366, dailyTarget: 1_000_000, maxPoints: 100_000 } as const;
export const TEAM_MAX_SIZE = 8;
/** An average of fewer people would tell one of them another's own rate. */
export const SMALLEST_SHOWN_GROUP = 3;

export interface Period {
  startDate: IsoDate;
  endDate: IsoDate;
}

/** Both end dates count. */
export const missionDays = ({ startDate, endDate }: Period): number => daysBetween(startDate, endDate) + 1;

export const missionSchema = z
  .object({
    title: bilingualSchema(120),
    description: bilingualSchema(2000),
    startDate: isoDateSchema,
    endDate: isoDateSchema,
    dailyTarget: z.int().min(1).max(missionLimits.dailyTarget),
    unit: bilingualSchema(30),
    maxPoints: z.int().min(0).max(missionLimits.maxPoints),
    /** Today's records of this type prefill the check-in: minutes for activity, otherwise their number. */
    recordType: z.enum(measurementTypes).optional(),
    teamsAllowed: z.boolean(),
  })
  .refine((mission) => missionDays(mission) >= 1 && missionDays(mission) <= missionLimits.days, {
    path: ['endDate'],
    message: `A mission lasts 1 to ${missionLimits.days} days`,
  });
export type Mission = z.infer<typeof missionSchema>;

/** What members signed up for. These lock at the first join. */
export const hasSameTerms = (one: Mission, other: Mission): boolean =>
  (['startDate', 'endDate', 'dailyTarget', 'maxPoints'] as const).every(
    (term) => one[term] === other[term],
  ) &&
  one.unit.en === other.unit.en &&
  one.unit.ko === other.unit.ko;

export type MissionPhase = 'upcoming' | 'active' | 'closed';

export function missionPhase({ startDate, endDate }: Period, today: IsoDate): MissionPhase {
  if (today < startDate) return 'upcoming';
  return today > endDate ? 'closed' : 'active';
}
