import * as z from 'zod';
import { addDays, isoDateSchema, timeOfDaySchema, weekdayOf, type IsoDate } from '../time/index.ts';

/** 0 is Monday. */
export const weekdaysSchema = z.array(z.int().min(0).max(6)).min(1).max(7);

export const planItemSchema = z.object({
  weekStart: isoDateSchema.refine((date) => weekdayOf(date) === 0),
  text: z.string().trim().min(1).max(200),
  days: weekdaysSchema,
  target: z.string().trim().max(60).optional(),
  remindAt: timeOfDaySchema.optional(),
});
export type PlanItem = z.infer<typeof planItemSchema>;

/** A tick is a row of its own, so that two devices can tick different days of one item. Unticking deletes it. */
export const tickId = (itemId: string, day: number): string => `${itemId}.${day}`;

/** The same text in the same week has the same id on every device, so adding or copying twice adds once. */
export function planItemId(weekStart: IsoDate, text: string): string {
  let hash = 0n;
  for (const character of text.trim().toLowerCase())
    hash = (hash * 1_000_003n + BigInt(character.codePointAt(0) ?? 0)) % (2n ** 61n - 1n);
  return `${weekStart}:${hash.toString(36)}`;
}

export interface Completion {
  done: number;
  scheduled: number;
  percent: number;
}

/** Ticks on scheduled days over scheduled days. */
export function completionOf(
  items: readonly { id: string; data: PlanItem }[],
  ticks: ReadonlySet<string>,
): Completion {
  const slots = items.flatMap(({ id, data }) => [...new Set(data.days)].map((day) => tickId(id, day)));
  const done = slots.filter((slot) => ticks.has(slot)).length;
  return {
    done,
    scheduled: slots.length,
    percent: slots.length > 0 ? Math.floor((100 * done) / slots.length) : 0,
  };
}

export const canTick = ({ weekStart, days }: PlanItem, day: number, today: IsoDate): boolean =>
  days.includes(day) && addDays(weekStart, day) <= today;
