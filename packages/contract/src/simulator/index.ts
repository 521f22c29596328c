import { eatenFoodSchema } from '@campus/domain/records';
import { instantSchema } from '@campus/domain/time';
import * as z from 'zod';
import { defineCollection } from '../collection.ts';

const meal = z.array(eatenFoodSchema).min(1).max(30);

/** The curves follow from the nutrients that the run keeps, so they are not stored. */
export const simulatorRuns = defineCollection({
  name: 'simulatorRuns',
  kind: 'device',
  schema: z.object({ items: meal, comparedWith: meal.optional(), createdAt: instantSchema }),
  sort: ({ createdAt }) => createdAt,
});
