import * as z from 'zod';
import { weekdaysSchema } from '../plan/index.ts';
import { eachDay, isoDateSchema, timeOfDaySchema, weekdayOf, type IsoDate } from '../time/index.ts';

/** A change of times or days ends a schedule and begins another, so that past adherence stays true. */
export const scheduleSchema = z.object({
  name: z.string().trim().min(1).max(200),
  dose: z.string().trim().min(1).max(200).optional(),
  times: z.array(timeOfDaySchema).min(1).max(12),
  days: weekdaysSchema,
  startDate: isoDateSchema,
  /** The last day that it applies. */
  endDate: isoDateSchema.optional(),
  /** Shared by the schedules that followed one another for one medication. */
  course: z.string().regex(/^[\w-]{1,60}$/),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const nameWithDose = ({ name, dose }: Pick<Schedule, 'name' | 'dose'>): string =>
  dose ? `${name} ${dose}` : name;

export interface Dose {
  /** The id of the record that a tap makes. It is the same on every device, so two taps make one record. */
  id: string;
  schedule: Schedule;
  date: IsoDate;
  time: string;
}

/** Two devices can each begin a schedule for one medication. The one that began later replaces the other. */
export const latestOfEachCourse = (schedules: readonly Schedule[]): Schedule[] => [
  ...new Map(
    [...schedules].sort((a, b) => a.startDate.localeCompare(b.startDate)).map((one) => [one.course, one]),
  ).values(),
];

export function dosesOn(schedules: readonly Schedule[], date: IsoDate): Dose[] {
  const doses = latestOfEachCourse(schedules.filter(({ startDate }) => startDate <= date))
    .filter(({ days, endDate = date }) => date <= endDate && days.includes(weekdayOf(date)))
    .flatMap((schedule) =>
      schedule.times.map((time) => ({ id: `dose:${schedule.course}:${date}:${time}`, schedule, date, time })),
    );
  return [...new Map(doses.map((dose) => [dose.id, dose])).values()].sort((a, b) =>
    a.time.localeCompare(b.time),
  );
}

export interface Adherence {
  name: string;
  due: number;
  taken: number;
}

/** Doses taken, of those due from `first` until `now` (a date and a time of day), for each medication. */
export function adherenceOf(
  schedules: readonly Schedule[],
  takenIds: ReadonlySet<string>,
  first: IsoDate,
  now: { date: IsoDate; time: string },
): Adherence[] {
  const byCourse = new Map<string, Adherence>();
  for (const { id, schedule, date, time } of eachDay(first, now.date).flatMap((day) =>
    dosesOn(schedules, day),
  )) {
    if (date === now.date && time > now.time && !takenIds.has(id)) continue;
    const { due = 0, taken = 0 } = byCourse.get(schedule.course) ?? {};
    byCourse.set(schedule.course, {
      name: nameWithDose(schedule),
      due: due + 1,
      taken: taken + Number(takenIds.has(id)),
    });
  }
  return [...byCourse.values()];
}
