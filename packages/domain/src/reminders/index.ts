import * as z from 'zod';
import { dosesOn, type Schedule } from '../medications/index.ts';
import type { Period } from '../missions/index.ts';
import { tickId, type PlanItem } from '../plan/index.ts';
import {
  addDays,
  DAY,
  dayInZone,
  dayNumber,
  eachDay,
  HOUR,
  instantInZone,
  startOfDayInZone,
  timeOfDaySchema,
  type Instant,
  type IsoDate,
} from '../time/index.ts';

/** iOS keeps 64 at most. */
export const MAX_NOTICES = 48;
const DAYS_AHEAD = 48;
const MORNING = 9 * HOUR;

export const reminderSettingsSchema = z.object({
  plan: z.boolean(),
  planTime: timeOfDaySchema,
  doses: z.boolean(),
  campus: z.boolean(),
});
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;
export const defaultReminderSettings: ReminderSettings = {
  plan: false,
  planTime: '20:00',
  doses: false,
  campus: false,
};

/** A notice says only its kind: never a reading, a drug or a condition. */
export interface Notice {
  kind: 'plan' | 'dose' | 'missionStart' | 'missionClose' | 'couponExpiry';
  at: Instant;
}

export interface ReminderSources {
  settings: ReminderSettings;
  items: { id: string; data: PlanItem }[];
  ticks: ReadonlySet<string>;
  schedules: Schedule[];
  answeredDoses: ReadonlySet<string>;
  missions: (Period & { joined: boolean })[];
  couponExpiries: Instant[];
  deviceZone: string;
  campusZone: string;
}

/** Everything that falls after `since`, nearest first, up to the cap. Times of day follow the device's zone. */
export function noticesAfter(sources: ReminderSources, since: Instant): Notice[] {
  const {
    settings,
    items,
    ticks,
    schedules,
    answeredDoses,
    missions,
    couponExpiries,
    deviceZone,
    campusZone,
  } = sources;
  const at = (date: IsoDate, time: string): Instant =>
    instantInZone(dayNumber(date) * DAY + Date.parse(`1970-01-01T${time}:00Z`), deviceZone);
  const today = dayInZone(since, deviceZone);
  const notices: Notice[] = [];
  const add = (kind: Notice['kind'], instant: Instant): unknown =>
    instant > since && notices.push({ kind, at: instant });

  for (const { id, data } of items) {
    const time = data.remindAt ?? (settings.plan ? settings.planTime : undefined);
    for (const day of data.days)
      if (time && !ticks.has(tickId(id, day))) add('plan', at(addDays(data.weekStart, day), time));
  }
  for (const date of settings.doses ? eachDay(today, addDays(today, DAYS_AHEAD)) : []) {
    for (const dose of dosesOn(schedules, date))
      if (!answeredDoses.has(dose.id)) add('dose', at(date, dose.time));
  }
  if (settings.campus) {
    for (const { startDate, endDate, joined } of missions) {
      add('missionStart', startOfDayInZone(startDate, campusZone) + MORNING);
      if (joined) add('missionClose', startOfDayInZone(addDays(endDate, 1), campusZone) + MORNING);
    }
    for (const expiry of couponExpiries) add('couponExpiry', expiry - DAY);
  }
  return [...new Map(notices.map((notice) => [`${notice.kind}${notice.at}`, notice])).values()]
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_NOTICES);
}
