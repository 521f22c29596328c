import { planItemSchema } from '@campus/domain/plan';
import { dayNumber, isoDateSchema } from '@campus/domain/time';
import * as z from 'zod';
import { defineCollection } from '../collection.ts';

export const planItems = defineCollection({
  name: 'planItems',
  kind: 'device',
  schema: planItemSchema,
  sort: ({ weekStart }) => dayNumber(weekStart),
});

/** Row ids come from `tickId`. */
export const planTicks = defineCollection({
  name: 'planTicks',
  kind: 'device',
  schema: z.object({ date: isoDateSchema }),
  sort: ({ date }) => dayNumber(date),
});
